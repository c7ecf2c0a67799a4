import type * as en from '../en/posting';
import type { Translation } from '../translation';

export const posting: Translation<typeof en.posting, 'tr'> = {};

export const postingErrors: Translation<typeof en.postingErrors, 'tr'> = {};

export const postingNotices: Translation<typeof en.postingNotices, 'tr'> = {};
