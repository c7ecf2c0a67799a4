import type * as en from '../en/people';
import type { Translation } from '../translation';

export const people: Translation<typeof en.people, 'tr'> = {};

export const peopleErrors: Translation<typeof en.peopleErrors, 'tr'> = {};

export const peopleNotices: Translation<typeof en.peopleNotices, 'tr'> = {};
