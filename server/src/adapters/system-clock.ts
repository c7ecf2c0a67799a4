import { toInstant } from '@volunteer/core/time/instant';
import type { Clock } from '../context';

export const systemClock: Clock = { getNow: () => toInstant(Date.now()) };
