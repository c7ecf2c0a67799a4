import type * as en from '../en/signups';
import type { Translation } from '../translation';

export const signupsErrors: Translation<typeof en.signupsErrors, 'ar'> = {};

export const signupsNotices: Translation<typeof en.signupsNotices, 'ar'> = {};
