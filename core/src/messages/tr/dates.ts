import type * as en from '../en/dates';
import type { Translation } from '../translation';

export const dates: Translation<typeof en.dates, 'tr'> = {};
