import type * as en from '../en/account';
import type { Translation } from '../translation';

export const account: Translation<typeof en.account, 'ar'> = {};

export const accountErrors: Translation<typeof en.accountErrors, 'ar'> = {};
