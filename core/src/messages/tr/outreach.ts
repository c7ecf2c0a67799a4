import type * as en from '../en/outreach';
import type { Translation } from '../translation';

export const outreach: Translation<typeof en.outreach, 'tr'> = {};

export const outreachErrors: Translation<typeof en.outreachErrors, 'tr'> = {};

export const outreachNotices: Translation<typeof en.outreachNotices, 'tr'> = {};
