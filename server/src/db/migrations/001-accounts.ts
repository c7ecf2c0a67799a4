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
  -- The latest refresh token, and the one that was exchanged for it.
  generation int not null default 0,
  exchanged_generation int,
  platform text not null default 'unknown',
  is_browser boolean not null default false,
  created_at timestamptz not null,
  rotated_at timestamptz,
  expires_at timestamptz not null
);
create index sessions_user on sessions (user_id);
create index sessions_expiry on sessions (expires_at);

create table one_time_codes (
  id uuid primary key,
  channel text not null,
  address text not null,
  contact_hash text not null,
  code_hash text not null,
  -- Set if the code adds the contact to this account, and null if it signs in.
  user_id uuid references users on delete cascade,
  locale text not null,
  attempt_count int not null default 0,
  sent_at timestamptz not null
);
create index one_time_codes_contact on one_time_codes (contact_hash);

create table code_counters (
  contact_hash text primary key,
  sent_count int not null default 0,
  failure_count int not null default 0,
  expires_at timestamptz not null
);
create index code_counters_expiry on code_counters (expires_at);

-- The contacts of accounts that were deleted while suspended.
create table suspended_contacts (
  contact_hash text primary key,
  deleted_at timestamptz not null
);

-- The columns are those that rate-limiter-flexible expects. expire is in epoch milliseconds.
create table rate_limits (
  key varchar(255) primary key,
  points int not null default 0,
  expire bigint
);
`;
