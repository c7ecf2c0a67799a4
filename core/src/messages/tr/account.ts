import type * as en from '../en/account';
import type { Translation } from '../translation';

export const account: Translation<typeof en.account, 'tr'> = {};

export const accountErrors: Translation<typeof en.accountErrors, 'tr'> = {};
