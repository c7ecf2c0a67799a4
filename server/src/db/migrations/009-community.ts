export const communityMigration = `
create table installation (
  singleton boolean primary key default true check (singleton),
  purpose text not null
);
`;
