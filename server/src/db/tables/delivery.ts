export type DeliveryTables = object;
