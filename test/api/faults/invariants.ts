const LIVE = "('pending', 'confirmed', 'started', 'finished')";
const UNFINISHED = "('pending', 'confirmed', 'started')";

const OCCUPIED_COUNT = `(
  select count(*) from signups where task_id = tasks.id and status in ('confirmed', 'started', 'finished'))`;
const PLEDGED_QUANTITY =
  '(select coalesce(sum(quantity), 0) from pledges where item_need_id = item_needs.id)';
const UPCOMING_SIGNUPS = `
  select signups.id from signups join tasks on tasks.id = task_id left join users on users.id = user_id
  where signups.status in ${UNFINISHED} and slot_start > $1`;

/** Each query selects the ids of the rows that violate one invariant. `$1` is the current instant. */
const VIOLATION_QUERIES = {
  'task over capacity': `select id from tasks where ${OCCUPIED_COUNT} > capacity`,
  'occupied_count differs from the signups': `select id from tasks where occupied_count <> ${OCCUPIED_COUNT}`,
  'status differs from the occupied count': `
    select id from tasks
    where status in ('open', 'full') and (status = 'full') <> (capacity > 0 and ${OCCUPIED_COUNT} = capacity)`,
  'item over-pledged': `select id from item_needs where ${PLEDGED_QUANTITY} > quantity_needed`,
  // The totals keep the pledge of a deleted account if its task has ended.
  'quantity_pledged differs from the pledges': `
    select item_needs.id from item_needs join tasks on tasks.id = task_id
    where quantity_pledged < ${PLEDGED_QUANTITY} or (ends_at > $1 and quantity_pledged > ${PLEDGED_QUANTITY})`,
  'items_remaining differs from the item needs': `
    select id from tasks where items_remaining <> (
      select coalesce(sum(quantity_needed - quantity_pledged), 0) from item_needs where task_id = tasks.id)`,
  // Recording attendance after a no-show may create an overlap in the past, but never a double booking.
  'live slots overlap': `
    select first.id from signups first join signups second using (user_id)
    where first.id <> second.id and first.status in ${LIVE} and second.status in ${LIVE}
      and greatest(first.slot_start, second.slot_start, $1) < least(first.slot_end, second.slot_end)`,
  'slot outside its task': `
    select signups.id from signups join tasks on tasks.id = task_id
    where signups.status in ('pending', 'confirmed') and slot_end > $1
      and (slot_start < starts_at or slot_end > ends_at)`,
  'two awards for one person and task': `
    select task_id from date_awards join signups on signups.id = signup_id
    where user_id is not null and amount > 0 group by task_id, user_id having count(*) > 1`,
  'award without feedback, or feedback without award': `
    select signup_id from date_awards full join feedback using (signup_id) where amount is null or rating is null`,
  'award differs from the minutes worked': `
    select id from date_awards join signups on signups.id = signup_id
    where amount <> case when status = 'finished'
      then least(5, 1 + floor(extract(epoch from finished_at - started_at) / 3600)) else 0 end`,
  'dates_awarded differs from the award': `
    select id from signups left join date_awards on signup_id = id where dates_awarded is distinct from amount`,
  'reminder for a signup that is not confirmed': `
    select id from reminders join signups on signups.id = signup_id where status <> 'confirmed'`,
  'reminder missing or at the wrong time': `
    select id from signups, unnest(array[interval '2 hours', interval '24 hours']) as lead_time
    where status = 'confirmed' and user_id is not null and slot_start - lead_time > $1
      and not exists (select from reminders where signup_id = signups.id and send_at = slot_start - lead_time)`,
  // Attendance can still be recorded after a cancellation, so a started signup is allowed.
  'cancelled task has an outstanding signup or pledge': `
    select id from tasks where status = 'cancelled' and id in (
      select task_id from signups where status in ('pending', 'confirmed') union select task_id from pledges)`,
  'upcoming signup of a suspended or deleted account': `
    ${UPCOMING_SIGNUPS} and guest_name is null and suspended is not false`,
  'upcoming signup without a required DBS check': `${UPCOMING_SIGNUPS} and needs_dbs and not dbs_verified`,
  'upcoming pledge of a suspended account': `
    select pledges.id from pledges join tasks on tasks.id = task_id join users on users.id = user_id
    where suspended and not received and starts_at > $1`,
  'upcoming task without an active organiser': `
    select tasks.id from tasks left join users on users.id = organiser_id
    where status in ('open', 'full') and starts_at > $1 and suspended is not false`,
};

const VIOLATIONS_QUERY = Object.entries(VIOLATION_QUERIES)
  .map(([name, query]) => `select '${name}' as name, id from (${query}) as violation (id)`)
  .join(' union all ');

/** Lists `{name, id}` for each row that violates an invariant at `now`. One statement sees one snapshot. */
export async function listViolations(pool, now) {
  return (await pool.query({ name: 'list-violations', text: VIOLATIONS_QUERY, values: [now] })).rows;
}
