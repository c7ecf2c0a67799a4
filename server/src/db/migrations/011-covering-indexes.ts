export const coveringIndexesMigration = `
-- A copy of date_awards.amount, so that one index page holds a person's totals however long their history is.
alter table signups add dates_awarded int;
update signups set dates_awarded = amount from date_awards where date_awards.signup_id = signups.id;
create index signups_attendance on signups (user_id, status, dates_awarded) where status in ('finished', 'no_show');

create function copy_date_award() returns trigger language plpgsql as $$
begin
  update signups set dates_awarded = new.amount where id = coalesce(new.signup_id, old.signup_id);
  return null;
end $$;
create trigger copy_date_award after insert or delete or update of amount on date_awards
  for each row execute function copy_date_award();

-- Finds the subscribers who are within reach of a task, and covers every other condition of an audience.
drop index users_alerts;
create index users_alerts on users (radius_km, area_lat, area_lng) include (
  id, availability_mask, dbs_expiry, dbs_verified, suspended, profile_complete, interests, languages, dbs_covers
) where alert_preference = 'alerts';
`;
