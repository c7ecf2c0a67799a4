export const deliveryMigration = ``;
