export const postcodesMigration = ``;
