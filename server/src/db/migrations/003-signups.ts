export const signupsMigration = `
create table signups (
  id uuid primary key default gen_random_uuid(),
  sequence bigint generated always as identity,
  task_id uuid not null references tasks on delete cascade,
  -- Null for a guest, and once the account is deleted.
  user_id uuid references users on delete set null,
  guest_name text,
  slot_start timestamptz not null,
  slot_end timestamptz not null check (slot_end > slot_start),
  status text not null
    check (status in ('pending', 'confirmed', 'declined', 'cancelled', 'started', 'finished', 'no_show')),
  cancel_reason text,
  confirmed_at timestamptz,
  cancelled_at timestamptz,
  started_at timestamptz,
  finished_at timestamptz check (finished_at >= started_at),
  finish_estimated boolean not null default false,
  created_at timestamptz not null
);
create unique index signups_live on signups (user_id, task_id)
  where status in ('pending', 'confirmed', 'started', 'finished');
create index signups_task on signups (task_id, user_id);
create index signups_user on signups (user_id, slot_end);
create index signups_pending on signups (slot_start, id, task_id) where status = 'pending';
create index signups_guest on signups (slot_end) where guest_name is not null;
create index signups_unfinished on signups (slot_start) where status in ('pending', 'confirmed', 'started');

create function count_occupied() returns trigger language plpgsql as $$
declare
  occupying constant text[] := '{confirmed,started,finished}';
  change constant int :=
    (new.status = any(occupying) is true)::int - (old.status = any(occupying) is true)::int;
begin
  if change <> 0 then
    update tasks set occupied_count = occupied_count + change where id = coalesce(new.task_id, old.task_id);
  end if;
  return null;
end $$;
create trigger count_occupied after insert or delete or update of status on signups
  for each row execute function count_occupied();

create table pledges (
  id uuid primary key default gen_random_uuid(),
  task_id uuid not null references tasks on delete cascade,
  item_need_id uuid not null references item_needs on delete cascade,
  user_id uuid not null references users on delete cascade,
  quantity int not null check (quantity > 0),
  received boolean not null default false,
  reminded boolean not null default false,
  created_at timestamptz not null,
  unique (item_need_id, user_id)
);
create index pledges_task on pledges (task_id);
create index pledges_user on pledges (user_id, task_id);

-- Deleting an account first withdraws its outstanding pledges. The rest cascade, and stay in the totals.
create function count_pledged() returns trigger language plpgsql as $$
begin
  update item_needs set quantity_pledged = quantity_pledged + coalesce(new.quantity, 0) - coalesce(old.quantity, 0)
  where id = coalesce(new.item_need_id, old.item_need_id)
    and exists (select from users where users.id = coalesce(new.user_id, old.user_id));
  return null;
end $$;
create trigger count_pledged after insert or delete or update of quantity on pledges
  for each row execute function count_pledged();

create table reminders (
  signup_id uuid not null references signups on delete cascade,
  kind text not null,
  send_at timestamptz not null,
  primary key (signup_id, kind)
);
create index reminders_due on reminders (send_at);

create table feedback (
  signup_id uuid primary key references signups on delete cascade,
  rating int not null check (rating between 1 and 5),
  text text,
  issue boolean not null,
  created_at timestamptz not null
);

create table date_awards (
  signup_id uuid primary key references signups on delete cascade,
  amount int not null check (amount between 0 and 5),
  awarded_at timestamptz not null
);

create table notices (
  id bigint generated always as identity primary key,
  user_id uuid not null references users on delete cascade,
  kind text not null,
  params jsonb not null,
  task_id uuid references tasks on delete cascade,
  signup_id uuid,
  created_at timestamptz not null,
  read_at timestamptz,
  dispatched boolean not null default false
);
create index notices_user on notices (user_id, id);
create index notices_task on notices (task_id);
create index notices_created on notices (created_at);
create index notices_outbox on notices (id) where not dispatched;
`;
