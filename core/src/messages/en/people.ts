export const people = {};

export const peopleErrors = {};

export const peopleNotices = {};
