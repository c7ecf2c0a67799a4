export const safeguardingMigration = `
-- Names are copied in, because deleting an account must not erase a concern.
create table concerns (
  id uuid primary key default gen_random_uuid(),
  -- A hash of the input, by which a retry finds the first attempt.
  request_hash text,
  source text not null check (source in ('app', 'feedback', 'phone')),
  reporter_id uuid references users on delete set null,
  reporter_name text,
  caller text,
  task_id uuid references tasks on delete set null,
  signup_id uuid references signups on delete set null,
  about text,
  about_name text,
  text text not null,
  status text not null default 'open' check (status in ('open', 'in_progress', 'closed')),
  outcome text,
  created_at timestamptz not null,
  closed_at timestamptz,
  constraint closed_has_outcome check ((status = 'closed') = (outcome is not null and closed_at is not null))
);
create index concerns_reporter on concerns (reporter_id, created_at);
create index concerns_created on concerns (created_at, id);
create index concerns_unclosed on concerns (created_at, id) where status <> 'closed';
create index concerns_task on concerns (task_id) where task_id is not null;
create index concerns_signup on concerns (signup_id) where signup_id is not null;

-- Everyone from whom a concern is hidden. name is null for someone who is only a possible subject.
create table concern_subjects (
  concern_id uuid not null references concerns on delete cascade,
  user_id uuid references users on delete set null,
  name text,
  unique (concern_id, user_id)
);
create index concern_subjects_user on concern_subjects (user_id);

-- Everyone who stopped organising or leading a task, because a later concern may be about them.
create table former_organisers (
  task_id uuid not null references tasks on delete cascade,
  user_id uuid references users on delete set null,
  unique (task_id, user_id)
);
create index former_organisers_user on former_organisers (user_id);

create function record_former_organisers() returns trigger language plpgsql as $$
begin
  insert into former_organisers
  select old.id, id from users
  where id in (nullif(old.organiser_id, new.organiser_id), nullif(old.lead_id, new.lead_id))
  on conflict do nothing;
  return null;
end $$;
create trigger record_former_organisers after update of organiser_id, lead_id on tasks for each row
  when (old.status in ('open', 'full')) execute function record_former_organisers();

create table concern_notes (
  id bigint generated always as identity primary key,
  concern_id uuid not null references concerns on delete cascade,
  author_id uuid references users on delete set null,
  author_name text,
  text text not null,
  -- Set when the note records a change of status.
  status text,
  -- Set when the note records that a subject was added.
  subject_name text,
  created_at timestamptz not null
);
create index concern_notes_concern on concern_notes (concern_id, id);
create index concern_notes_author on concern_notes (author_id);

create table visit_alerts (
  id bigint generated always as identity primary key,
  task_id uuid not null references tasks on delete cascade,
  -- Set only for the kind start_rejected.
  signup_id uuid references signups on delete cascade,
  kind text not null,
  due_at timestamptz not null,
  escalated_at timestamptz,
  cleared_at timestamptz
);
create unique index visit_alerts_deadline on visit_alerts (task_id, kind, due_at) where signup_id is null;
create unique index visit_alerts_rejection on visit_alerts (signup_id, due_at);
create unique index visit_alerts_uncleared on visit_alerts (task_id, signup_id) where cleared_at is null;

-- A check-out from a home, kept even when the signup is cancelled or closed and so cannot record it.
create table visit_check_outs (
  signup_id uuid primary key references signups on delete cascade
);

create table dbs_requests (
  user_id uuid primary key references users on delete cascade,
  task_id uuid references tasks on delete set null,
  created_at timestamptz not null
);

-- The next three tables record which warnings have been sent, so that none is sent twice.
create table dbs_expiry_warnings (
  user_id uuid not null references users on delete cascade,
  expiry date not null,
  threshold_days int not null,
  primary key (user_id, expiry, threshold_days)
);

create table children_limit_warnings (
  signup_id uuid primary key references signups on delete cascade
);

create table lead_warnings (
  lead_id uuid not null references users on delete cascade,
  series_or_task_id uuid not null,
  primary key (lead_id, series_or_task_id)
);

create table safeguarding_contacts (
  position int primary key,
  name text not null,
  title text not null,
  phone text not null,
  email text not null
);

create index users_search on users (search_name, id) where search_name is not null;
create index users_dbs_expiry on users (dbs_expiry) where dbs_verified;
create index users_suspended on users (search_name, id) where suspended;
create index tasks_leaderless on tasks (starts_at) where needs_lead;
create index tasks_led on tasks (lead_id) include (starts_at, ends_at) where children and status in ('open', 'full');
create index tasks_at_home on tasks (ends_at) where at_home;
create index tasks_at_home_area on tasks (area_postcode, starts_at) where at_home;
create index feedback_created on feedback (created_at, signup_id);
create index feedback_low on feedback (created_at, signup_id) where rating <= 2;
create index audit_entries_created on audit_entries (created_at);
create index audit_entries_changes on audit_entries (id) where disclosure_day is null;
create index audit_entries_attendance on audit_entries (id) where disclosure_day is null and task_id is not null;
create index audit_entries_returns on audit_entries (created_at) where kind = 'suspended_contact_returned';
create index signups_no_show on signups (slot_end) where status = 'no_show';

-- A home stays findable after an edit moves its task elsewhere, until retention erases the postcode.
alter table task_private add postcode_history text[] not null default '{}';
create index task_private_postcodes on task_private using gin (postcode_history) where not erased;
create function record_postcode() returns trigger language plpgsql as $$
begin
  new.postcode_history := case when new.postcode is null then '{}'
    else array_remove(new.postcode_history, new.postcode) || new.postcode end;
  return new;
end $$;
create trigger record_postcode before insert or update of postcode on task_private
  for each row execute function record_postcode();

-- Neither function discloses a field.
create function find_unerased_tasks(full_postcode text) returns uuid[] language sql stable
  as $$ select array(select task_id from task_private where postcode_history @> array[full_postcode] and not erased) $$;
create function has_private_postcode(target_id uuid) returns boolean language sql stable
  as $$ select postcode is not null from task_private where task_id = target_id $$;

-- A nested trigger is a foreign key action: an id set to null, or a cascade from a deleted concern.
create function enforce_append_only() returns trigger language plpgsql as $$
begin
  if pg_trigger_depth() > 1 or (tg_op = 'DELETE' and current_setting('app.retention', true) = 'on') then
    return coalesce(new, old);
  end if;
  raise exception '% on % is not allowed: the table is append-only', tg_op, tg_table_name;
end $$;
create trigger append_only before update or delete on audit_entries
  for each row execute function enforce_append_only();
create trigger append_only before update or delete on concern_notes
  for each row execute function enforce_append_only();
create trigger no_truncate before truncate on audit_entries execute function enforce_append_only();
create trigger no_truncate before truncate on concern_notes execute function enforce_append_only();
`;
