export const safeguarding = {};

export const safeguardingErrors = {};

export const safeguardingNotices = {};
