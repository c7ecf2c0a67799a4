import type * as en from '../en/safeguarding';
import type { Translation } from '../translation';

export const safeguarding: Translation<typeof en.safeguarding, 'tr'> = {};

export const safeguardingErrors: Translation<typeof en.safeguardingErrors, 'tr'> = {};

export const safeguardingNotices: Translation<typeof en.safeguardingNotices, 'tr'> = {};
