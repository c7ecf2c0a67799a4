export const roster = {};

export const rosterErrors = {};
