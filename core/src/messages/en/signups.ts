export const signupsErrors = {};

export const signupsNotices = {};
