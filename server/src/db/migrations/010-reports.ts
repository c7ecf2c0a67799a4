export const reportsMigration = `
create index signups_finished on signups (slot_start) include (id, user_id, task_id, started_at, finished_at)
  where status = 'finished';

-- Deleting an account unlinks its signups, so a report would count each as a different person. This tally
-- holds how many unlinked signups on one day followed one on previous_day, for the report to subtract.
-- It refers to no person, signup or task. A null category means that the two may differ in category.
create table repeat_attendance (
  day date not null,
  previous_day date not null,
  category text,
  signup_count int not null
);
create unique index repeat_attendance_key on repeat_attendance (day, previous_day, coalesce(category, ''));

create function tally_repeat_attendance() returns trigger language plpgsql as $$
begin
  insert into repeat_attendance
  with attendance as (
    select get_london_day(signups.slot_start) as day, tasks.category
    from signups join tasks on tasks.id = signups.task_id
    where signups.user_id = old.id and signups.status = 'finished'
  ), repeats as (
    select day, lag(day) over (order by day) as previous_day, null as category from attendance
    union all
    select day, lag(day) over (partition by category order by day), category from attendance
  )
  select day, previous_day, category, count(*) from repeats where previous_day is not null group by 1, 2, 3
  on conflict (day, previous_day, coalesce(category, ''))
    do update set signup_count = repeat_attendance.signup_count + excluded.signup_count;
  return old;
end $$;
create trigger tally_repeat_attendance before delete on users
  for each row execute function tally_repeat_attendance();
`;
