export const tasksMigration = `
create table tasks (
  id uuid primary key default gen_random_uuid(),
  organiser_id uuid references users on delete set null,
  lead_id uuid references users on delete set null,
  series_id uuid,
  version int not null default 1,
  status text not null check (status in ('draft', 'open', 'full', 'cancelled', 'done')),
  starts_at timestamptz not null,
  ends_at timestamptz not null check (ends_at > starts_at),
  join_deadline_at timestamptz not null,
  capacity int not null,
  occupied_count int not null default 0,
  items_remaining int not null default 0,
  flexible boolean not null,
  needs_approval boolean not null,
  needs_pair boolean not null,
  needs_dbs boolean not null,
  children boolean not null,
  at_home boolean not null,
  area_lat float8 not null,
  area_lng float8 not null,
  area_postcode text not null,
  area_name text not null,
  category text not null,
  languages text[] not null,
  window_mask int not null,
  slot_masks int[],
  min_minutes int,
  title text not null,
  title_translations jsonb not null default '{}',
  description text not null,
  description_translations jsonb not null default '{}',
  drop_off text,
  pair_warned_at timestamptz,
  lead_vacated_at timestamptz,
  created_at timestamptz not null,
  updated_at timestamptz not null,
  listed_until timestamptz generated always as (
    case when status in ('open', 'full') then
      greatest(case when capacity > 0 then join_deadline_at end, case when items_remaining > 0 then ends_at end)
    end
  ) stored,
  places_left int generated always as (capacity - occupied_count) stored,
  needs_lead boolean generated always as (children and lead_id is null and status in ('open', 'full')) stored,
  going_ahead boolean generated always as (
    status not in ('draft', 'cancelled') and (not needs_pair or occupied_count >= 2)
  ) stored,
  constraint within_capacity check (occupied_count between 0 and capacity),
  constraint children_need_approval check (not children or needs_approval),
  constraint home_needs_pair_and_dbs check (not at_home or (needs_pair and needs_dbs)),
  constraint pair_is_fixed_and_for_two check (not needs_pair or (capacity >= 2 and not flexible))
) with (fillfactor = 90);
-- Covers every matching condition and omits the counts, so that a signup does not rewrite its entry.
-- Keep it the only index on all active tasks: with a long history the planner expects few of them to lie in
-- the future, and would prefer any smaller index.
create index tasks_active on tasks (starts_at, id, area_lat, area_lng) include (
  ends_at, listed_until, window_mask, items_remaining, status, category, area_postcode, area_name, languages,
  slot_masks
) where status in ('open', 'full');
create index tasks_listed on tasks (listed_until) where listed_until is not null;
create index tasks_ended on tasks (starts_at, id) where status in ('done', 'cancelled');
create index tasks_drafts on tasks (starts_at, id) where status = 'draft';
create index tasks_organiser on tasks (organiser_id, starts_at);
create index tasks_lead on tasks (lead_id) where lead_id is not null;
create index tasks_series on tasks (series_id, starts_at) where series_id is not null;

-- Read only through read_task_private.
create table task_private (
  task_id uuid primary key references tasks on delete cascade,
  postcode text,
  address text,
  recipient_name text,
  recipient_phone text,
  visit_notes text,
  organiser_contact text,
  -- A copy of tasks.ends_at, so that one index finds the rows that are due for erasure.
  task_ends_at timestamptz not null,
  erased boolean not null default false
);
create index task_private_unerased on task_private (task_ends_at) where not erased;

create function copy_task_end() returns trigger language plpgsql as $$
begin
  update task_private set task_ends_at = new.ends_at where task_id = new.id;
  return null;
end $$;
create trigger copy_task_end after update of ends_at on tasks
  for each row when (new.ends_at <> old.ends_at) execute function copy_task_end();

-- Details entered after an erasure, as when an old draft is reused, must be erased in their turn.
create function clear_erased_flag() returns trigger language plpgsql as $$
begin
  new.erased := false;
  return new;
end $$;
create trigger clear_erased_flag before update on task_private
  for each row when (old.erased) execute function clear_erased_flag();

create table item_needs (
  id uuid primary key default gen_random_uuid(),
  task_id uuid not null references tasks on delete cascade,
  position int not null,
  name text not null,
  name_translations jsonb not null default '{}',
  quantity_needed int not null check (quantity_needed > 0),
  quantity_pledged int not null default 0,
  constraint within_need check (quantity_pledged between 0 and quantity_needed)
);
create index item_needs_task on item_needs (task_id);

create function derive_task_status() returns trigger language plpgsql as $$
begin
  new.status := case when new.capacity > 0 and new.occupied_count >= new.capacity then 'full' else 'open' end;
  return new;
end $$;
create trigger derive_status before insert or update on tasks
  for each row when (new.status in ('open', 'full')) execute function derive_task_status();

create function count_items_remaining() returns trigger language plpgsql as $$
begin
  update tasks set items_remaining = items_remaining
    + coalesce(new.quantity_needed - new.quantity_pledged, 0)
    - coalesce(old.quantity_needed - old.quantity_pledged, 0)
  where id = coalesce(new.task_id, old.task_id);
  return null;
end $$;
create trigger count_remaining after insert or delete or update of quantity_needed, quantity_pledged
  on item_needs for each row execute function count_items_remaining();

create function has_subset_mask(masks int[], superset int) returns boolean language sql immutable cost 5
  as $$ select exists (select from unnest(masks) as mask where mask & superset = mask) $$;

create function localize(original text, translations jsonb, locale text) returns text language sql immutable
  as $$ select coalesce(nullif(translations ->> locale, ''), original) $$;

-- JSON built in SQL must spell an instant as JavaScript's toISOString does.
create function to_instant(value timestamptz) returns text language sql stable
  as $$ select to_char(value at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') $$;
`;
