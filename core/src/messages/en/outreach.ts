export const outreach = {};

export const outreachErrors = {};

export const outreachNotices = {};
