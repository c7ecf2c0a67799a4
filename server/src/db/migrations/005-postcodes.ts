export const postcodesMigration = `
-- Holds full postcodes ("LS6 1JD") and the centroids of sectors ("LS6 1") and districts ("LS6").
-- A load replaces this table, so no view or foreign key may depend on it.
create table postcodes (
  area_lat float8 not null,
  area_lng float8 not null,
  area_postcode text collate "C" primary key,
  area_name text not null
);

create table postcode_edition (
  singleton boolean primary key default true check (singleton),
  version text not null,
  postcode_count int not null,
  credits text[] not null,
  loaded_at timestamptz not null
);

-- The neighbour's position is copied, so a row survives an edition that drops the neighbour.
create table added_postcodes (
  area_lat float8 not null,
  area_lng float8 not null,
  area_postcode text collate "C" primary key,
  area_name text not null,
  neighbour_postcode text not null,
  created_at timestamptz not null
);
`;
