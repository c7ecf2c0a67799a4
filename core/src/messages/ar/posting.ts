import type * as en from '../en/posting';
import type { Translation } from '../translation';

export const posting: Translation<typeof en.posting, 'ar'> = {};

export const postingErrors: Translation<typeof en.postingErrors, 'ar'> = {};

export const postingNotices: Translation<typeof en.postingNotices, 'ar'> = {};
