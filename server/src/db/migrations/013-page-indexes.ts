export const pageIndexesMigration = `
-- With the id, the index is in page order, so a page of an area's visits reads no others.
drop index tasks_at_home_area;
create index tasks_at_home_area on tasks (area_postcode, starts_at, id) where at_home;

-- The condition on organiser_id stops the matching list from choosing this index instead of tasks_active.
create index tasks_organiser_unfinished on tasks (organiser_id, starts_at, id)
  where status in ('draft', 'open', 'full') and organiser_id is not null;
`;
