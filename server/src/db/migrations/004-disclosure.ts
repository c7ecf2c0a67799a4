export const disclosureMigration = `
-- Names are copied in, because an entry must outlive the accounts that it mentions.
create table audit_entries (
  id bigint generated always as identity primary key,
  kind text not null,
  actor_id uuid references users on delete set null,
  actor_name text,
  subject_id uuid references users on delete set null,
  subject_name text,
  task_id uuid references tasks on delete set null,
  details jsonb not null default '{}',
  -- Set on disclosures, which are recorded once per viewer, task, kind and London day.
  disclosure_day date,
  created_at timestamptz not null
);
create unique index audit_entries_task on audit_entries (task_id, actor_id, kind, disclosure_day);
create index audit_entries_actor on audit_entries (actor_id);
create index audit_entries_subject on audit_entries (subject_id) where subject_id is not null;

create function get_london_day(instant timestamptz) returns date language sql immutable
  as $$ select (instant at time zone 'Europe/London')::date $$;

create function get_london_day_end(day date) returns timestamptz language sql immutable
  as $$ select (day + 1)::timestamp at time zone 'Europe/London' $$;

-- The only reader of task_private. Returns the fields that viewer_id may see at now_at, or null,
-- and records each disclosure of a home address or a recipient's phone number.
create function read_task_private(target_id uuid, viewer_id uuid, now_at timestamptz) returns json
language plpgsql as $$
declare
  access record;
  secret task_private;
  today date;
  expires_at timestamptz;
  phone_expires_at timestamptz;
  shows_phone boolean;
begin
  select
    tasks.at_home, tasks.needs_pair, tasks.needs_dbs, users.display_name, users.dbs_expiry,
    signups.slot_start, signups.slot_end,
    users.role = 'coordinator' or (users.role = 'organiser' and tasks.organiser_id = users.id) is true as manages
  into access
  from tasks
  join users on users.id = viewer_id and not users.suspended
  left join signups on signups.task_id = tasks.id and signups.user_id = users.id
    and signups.status in ('confirmed', 'started', 'finished')
    and tasks.status <> 'cancelled'
    and (not tasks.needs_dbs or (
      users.dbs_verified
      and (not tasks.at_home or users.dbs_covers in ('adults', 'both'))
      and (not tasks.children or users.dbs_covers in ('children', 'both'))
    ))
  where tasks.id = target_id;
  if not found or not (access.manages or access.slot_start is not null) then
    return null;
  end if;

  today := get_london_day(now_at);
  if access.manages then
    expires_at := greatest(now_at, access.slot_end) + interval '24 hours';
    phone_expires_at := expires_at;
    shows_phone := true;
  else
    expires_at := least(
      access.slot_end + interval '24 hours',
      case when access.needs_dbs then get_london_day_end(access.dbs_expiry) end
    );
    phone_expires_at := get_london_day_end(get_london_day(access.slot_end - interval '1 millisecond'));
    shows_phone := today >= get_london_day(access.slot_start) and now_at < phone_expires_at;
  end if;
  if now_at >= expires_at then
    return null;
  end if;

  select * into secret from task_private where task_id = target_id;
  if access.at_home or (shows_phone and secret.recipient_phone is not null) then
    insert into audit_entries (kind, actor_id, actor_name, task_id, disclosure_day, created_at)
    select disclosure.kind, viewer_id, access.display_name, target_id, today, now_at
    from (values
      ('address_shown', access.at_home and coalesce(secret.address, secret.postcode) is not null),
      ('phone_shown', shows_phone and secret.recipient_phone is not null)
    ) as disclosure (kind, is_shown)
    where disclosure.is_shown
    on conflict do nothing;
  end if;

  return json_strip_nulls(json_build_object(
    'addressPrivate', secret.address,
    'postcodePrivate', secret.postcode,
    'recipientNamePrivate', secret.recipient_name,
    'visitNotesPrivate', secret.visit_notes,
    'organiserContactPrivate', secret.organiser_contact,
    'recipientPhonePrivate', case when shows_phone then secret.recipient_phone end,
    'phoneExpiresAt', case when shows_phone and secret.recipient_phone is not null
      then to_instant(phone_expires_at) end,
    'privateExpiresAt', to_instant(expires_at),
    'partnerNamesPrivate', case when access.needs_pair and access.slot_start is not null then (
      select json_agg(users.display_name order by signups.sequence)
      from signups join users on users.id = signups.user_id
      where signups.task_id = target_id and signups.user_id <> viewer_id
        and signups.status in ('confirmed', 'started', 'finished')
    ) end
  ));
end $$;

-- For the data export. It returns only what the organiser typed about themselves, so it is not a disclosure.
create function read_organiser_contact(target_id uuid, viewer_id uuid) returns text language sql stable as $$
  select organiser_contact from task_private join tasks on tasks.id = task_private.task_id
  where tasks.id = target_id and tasks.organiser_id = viewer_id
$$;
`;
