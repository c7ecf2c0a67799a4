import type * as en from '../en/safeguarding';
import type { Translation } from '../translation';

export const safeguarding: Translation<typeof en.safeguarding, 'ar'> = {};

export const safeguardingErrors: Translation<typeof en.safeguardingErrors, 'ar'> = {};

export const safeguardingNotices: Translation<typeof en.safeguardingNotices, 'ar'> = {};
