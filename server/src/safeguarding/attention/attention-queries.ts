import type { AttentionKind } from '@volunteer/core/safeguarding/attention';
import { FIRST_DBS_WARNING_DAYS } from '@volunteer/core/safeguarding/dbs';
import { CHILDREN_PERIOD_DAYS } from '@volunteer/core/signups/eligibility';
import { addMinutes, DAY } from '@volunteer/core/time/instant';
import { addDays, getLondonDay } from '@volunteer/core/time/london';
import { sql, type RawBuilder } from 'kysely';
import type { ViewerContext } from '../../context';
import { isAfterRecent } from '../../db/is-after-recent';
import { isActiveTask, occupyingStatuses } from '../../tasks/task-columns';
import { isConcernVisibleTo } from '../concern-visibility';
import { concernExcerpt } from '../concerns/read-concerns';
import { selectTaskTitle } from '../../tasks/task-title';
import { isAlertOpen } from '../visits/visit-deadlines';

const PAIR_LOOKAHEAD_DAYS = 7;
const NO_SHOW_LOOKBACK_DAYS = 14;
const RETURNED_CONTACT_LOOKBACK_DAYS = 30;
const EXPIRED_DBS_LOOKBACK_DAYS = 30;

/** The negation of `hasValidDbs` for children, for the row of `users` in scope. */
function lacksChildrenDbs(until: RawBuilder<unknown>) {
  return sql`not (
    users.dbs_verified and users.dbs_covers <> 'adults'
    and ${until} <= get_london_day_end(users.dbs_expiry)
  )`;
}

/** Each query returns `(id, title, at)`, with one row per `id`. */
export function createAttentionQueries({
  viewer,
  locale,
  now,
}: ViewerContext): Record<AttentionKind, RawBuilder<unknown>> {
  const today = getLondonDay(now);
  const addDaysToNow = (dayCount: number) => addMinutes(now, dayCount * DAY);
  const taskTitle = selectTaskTitle(locale);
  const isUpcomingChildrenTask = sql`(${isActiveTask} and tasks.children and tasks.ends_at > ${now})`;

  return {
    visit_alerts: sql`
      select tasks.id, ${taskTitle}, min(visit_alerts.due_at)
      from visit_alerts join tasks on tasks.id = visit_alerts.task_id
      where ${isAlertOpen} group by tasks.id`,

    concerns: sql`
      select id, ${concernExcerpt}, created_at from concerns
      where status <> 'closed' and ${isConcernVisibleTo(viewer.id)}`,

    missing_leads: sql`
      select id, ${taskTitle}, starts_at from tasks where ${isActiveTask} and needs_lead and ends_at > ${now}`,

    incomplete_pairs: sql`
      select id, ${taskTitle}, starts_at from tasks
      where ${isActiveTask} and needs_pair and not going_ahead
        and ends_at > ${now} and starts_at < ${addDaysToNow(PAIR_LOOKAHEAD_DAYS)}`,

    returned_contacts: sql`
      select users.id, users.display_name, max(audit_entries.created_at)
      from audit_entries join users on users.id = audit_entries.subject_id
      where kind = 'suspended_contact_returned' and not users.suspended
        and ${isAfterRecent('audit_entries.created_at', addDaysToNow(-RETURNED_CONTACT_LOOKBACK_DAYS))}
      group by users.id`,

    // The planner expects few tasks, so a plain join would read the lead's row once for each.
    unchecked_leads: sql`
      select users.id, users.display_name, unchecked.starts_at
      from users, lateral (
        select min(starts_at) as starts_at from tasks
        where lead_id = users.id and ${isUpcomingChildrenTask} and ${lacksChildrenDbs(sql`tasks.ends_at`)}
      ) as unchecked
      where users.id = any(array(select distinct lead_id from tasks where ${isUpcomingChildrenTask}))
        and unchecked.starts_at is not null`,

    dbs_requests: sql`
      select users.id, users.display_name, dbs_requests.created_at
      from dbs_requests join users on users.id = dbs_requests.user_id where not users.suspended`,

    children_limit: sql`
      select users.id, users.display_name, max(signups.slot_start)
      from children_limit_warnings
      join signups on signups.id = children_limit_warnings.signup_id
      join users on users.id = signups.user_id
      where signups.status in ${occupyingStatuses}
        and ${isAfterRecent('signups.slot_end', addDaysToNow(-CHILDREN_PERIOD_DAYS))}
        and not users.suspended and ${lacksChildrenDbs(sql`signups.slot_end`)}
      group by users.id`,

    dbs_expiries: sql`
      select id, display_name, dbs_expiry::timestamp at time zone 'Europe/London' from users
      where dbs_verified and not suspended
        and dbs_expiry between ${addDays(today, -EXPIRED_DBS_LOOKBACK_DAYS)} and ${addDays(today, FIRST_DBS_WARNING_DAYS)}`,

    no_shows: sql`
      select users.id, users.display_name, max(signups.slot_start)
      from signups join users on users.id = signups.user_id
      where signups.status = 'no_show'
        and ${isAfterRecent('signups.slot_end', addDaysToNow(-NO_SHOW_LOOKBACK_DAYS))}
      group by users.id`,
  };
}
