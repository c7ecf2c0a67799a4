import type * as en from '../en/community';
import type { Translation } from '../translation';

export const community: Translation<typeof en.community, 'ar'> = {};

export const communityErrors: Translation<typeof en.communityErrors, 'ar'> = {};
