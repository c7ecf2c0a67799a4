export const workCategoryMigration = `
-- A copy of tasks.category on each finished signup, so that a report reads one index and joins nothing.
drop index signups_finished;
alter table signups add task_category text;
update signups set task_category = tasks.category
  from tasks where tasks.id = signups.task_id and signups.status = 'finished';
create index signups_finished on signups (slot_start)
  include (id, user_id, task_id, started_at, finished_at, task_category) where status = 'finished';

create function set_task_category() returns trigger language plpgsql as $$
begin
  select category into new.task_category from tasks where id = new.task_id;
  return new;
end $$;
create trigger set_task_category before insert or update of status on signups
  for each row when (new.status = 'finished') execute function set_task_category();

create function copy_task_category() returns trigger language plpgsql as $$
begin
  update signups set task_category = new.category where task_id = new.id and status = 'finished';
  return null;
end $$;
create trigger copy_task_category after update of category on tasks
  for each row when (new.category <> old.category) execute function copy_task_category();
`;
