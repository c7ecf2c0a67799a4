import type * as en from '../en/roster';
import type { Translation } from '../translation';

export const roster: Translation<typeof en.roster, 'ar'> = {};

export const rosterErrors: Translation<typeof en.rosterErrors, 'ar'> = {};
