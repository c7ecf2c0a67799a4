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
  primary key (task_id, user_id)
);
create index waitlist_entries_user on waitlist_entries (user_id);
`;
