export const outreachMigration = `
create table announcements (
  id uuid primary key default gen_random_uuid(),
  task_id uuid not null references tasks on delete cascade,
  text text not null,
  created_at timestamptz not null
);
create index announcements_task on announcements (task_id);

create table waitlist_entries (
  task_id uuid not null references tasks on delete cascade,
  user_id uuid not null references users on delete cascade,
  -- Whether the user has been notified since the task was last full.
  notified boolean not null default false,
  primary key (task_id, user_id)
);
create index waitlist_entries_user on waitlist_entries (user_id);

create function reset_waitlist() returns trigger language plpgsql as $$
begin
  if new.status = 'full' then
    update waitlist_entries set notified = false where task_id = new.id and notified;
  else
    delete from waitlist_entries where task_id = new.id;
  end if;
  return null;
end $$;
create trigger reset_waitlist after update on tasks for each row
  when (new.status <> old.status and new.status in ('full', 'cancelled', 'done'))
  execute function reset_waitlist();

create function delete_waitlist_entry() returns trigger language plpgsql as $$
begin
  delete from waitlist_entries where task_id = new.task_id and user_id = new.user_id;
  return null;
end $$;
create trigger delete_waitlist_entry after insert on signups
  for each row execute function delete_waitlist_entry();

-- Everyone who has been sent a help request or a digest.
create table outreach_recipients (
  user_id uuid primary key references users on delete cascade,
  unsubscribe_token uuid not null unique default gen_random_uuid(),
  last_sent_at timestamptz not null
);

-- The progress of each week's digest, which is sent in batches in order of user id.
create table digest_runs (
  first_day date primary key,
  last_user_id uuid not null default '00000000-0000-0000-0000-000000000000',
  completed boolean not null default false
);

create table calendar_feeds (
  user_id uuid primary key references users on delete cascade,
  token text not null unique,
  created_at timestamptz not null
);

-- Covers every matching condition, so that finding an audience reads no other users' rows.
create index users_alerts on users (id) include (
  area_lat, area_lng, radius_km, availability_mask, suspended, profile_complete, interests, languages
) where alert_preference = 'alerts';
create index users_digest on users (id) where alert_preference = 'digest';
`;
