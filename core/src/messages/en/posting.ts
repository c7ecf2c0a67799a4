export const posting = {};

export const postingErrors = {};

export const postingNotices = {};
