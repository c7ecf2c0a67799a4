export const communityMigration = `
create table installation (
  singleton boolean primary key default true check (singleton),
  purpose text not null
);

create table community (
  singleton boolean primary key default true check (singleton),
  name text not null,
  contact_email text,
  contact_phone text
);
`;
