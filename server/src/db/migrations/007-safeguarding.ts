export const safeguardingMigration = `
create table concerns (
  id uuid primary key default gen_random_uuid(),
  reporter_id uuid references users on delete set null,
  task_id uuid references tasks on delete set null,
  signup_id uuid references signups on delete set null,
  about text,
  text text not null,
  created_at timestamptz not null
);
`;
