export const venueIndexMigration = `
-- Covers the scan for recent venues, which otherwise reads a page of the table for each task.
create index tasks_venues on tasks (organiser_id, starts_at) include (id, updated_at, area_postcode) where not at_home;
`;
