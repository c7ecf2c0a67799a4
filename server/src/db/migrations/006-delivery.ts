export const deliveryMigration = `
create table push_devices (
  id uuid primary key default gen_random_uuid(),
  session_id uuid not null unique references sessions on delete cascade,
  channel text not null check (channel in ('expo', 'web')),
  -- An Expo push token, or the endpoint of a Web Push subscription.
  address text not null unique,
  keys jsonb,
  constraint web_push_has_keys check ((channel = 'web') = (keys is not null))
);

create table push_tickets (
  id text primary key,
  notice_id bigint not null,
  device_id uuid not null,
  sent_at timestamptz not null
);
create index push_tickets_sent on push_tickets (sent_at);

-- notice_id and device_id have no foreign keys: a failure outlives an account, and then identifies nobody.
create table delivery_failures (
  id bigint generated always as identity primary key,
  channel text not null,
  reason text not null,
  notice_id bigint,
  device_id uuid,
  failed_at timestamptz not null
);
create index delivery_failures_time on delivery_failures (failed_at);
create index delivery_failures_device on delivery_failures (device_id, notice_id) where device_id is not null;

create table channel_activity (
  channel text primary key,
  last_sent_at timestamptz not null
);

create table sweep_heartbeat (
  singleton boolean primary key default true check (singleton),
  completed_at timestamptz not null
);

create index notices_unread on notices (user_id) where read_at is null;
`;
