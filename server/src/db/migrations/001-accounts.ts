export const accountsMigration = `
create table users (
  id uuid primary key default gen_random_uuid(),
  contact_email text unique,
  contact_phone text unique,
  role text not null default 'volunteer' check (role in ('volunteer', 'organiser', 'coordinator')),
  locale text not null,
  display_name text,
  search_name text,
  postcode text,
  area_name text,
  area_lat float8,
  area_lng float8,
  radius_km int not null default 5,
  languages text[] not null default '{}',
  interests text[] not null default '{}',
  availability jsonb not null default '{}',
  availability_mask int not null default 0,
  alert_preference text not null default 'none',
  profile_complete boolean generated always as (display_name is not null and postcode is not null) stored,
  privacy_agreed_at timestamptz,
  dbs_verified boolean not null default false,
  dbs_expiry date,
  dbs_covers text,
  dbs_verified_by uuid references users on delete set null,
  dbs_verified_at timestamptz,
  suspended boolean not null default false,
  suspension_reason text,
  created_at timestamptz not null,
  constraint has_contact check (contact_email is not null or contact_phone is not null),
  constraint dbs_is_complete check (not dbs_verified or (dbs_expiry is not null and dbs_covers is not null))
);
create index users_staff on users (role) where role <> 'volunteer';
create index users_dbs_verifier on users (dbs_verified_by) where dbs_verified_by is not null;

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  created_at timestamptz not null,
  expires_at timestamptz not null
);
create index sessions_user on sessions (user_id);
`;
