import type * as en from '../en/outreach';
import type { Translation } from '../translation';

export const outreach: Translation<typeof en.outreach, 'ar'> = {};

export const outreachErrors: Translation<typeof en.outreachErrors, 'ar'> = {};

export const outreachNotices: Translation<typeof en.outreachNotices, 'ar'> = {};
