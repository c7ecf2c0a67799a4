import type * as en from '../en/people';
import type { Translation } from '../translation';

export const people: Translation<typeof en.people, 'ar'> = {};

export const peopleErrors: Translation<typeof en.peopleErrors, 'ar'> = {};

export const peopleNotices: Translation<typeof en.peopleNotices, 'ar'> = {};
