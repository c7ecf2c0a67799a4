import type { Context } from '../context';

export const retentionSweepSteps: ((context: Context) => Promise<void>)[] = [];
