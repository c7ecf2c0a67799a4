import type { Locale } from '@volunteer/core/locales';
import { CHILDREN_PERIOD_DAYS } from '@volunteer/core/signups/eligibility';
import { sql, type Expression } from 'kysely';
import type { SqlValue } from '../db/precompile';
import { liveStatuses } from '../tasks/task-columns';

/** For a children's task, commitments this far on either side count towards the limit on days. */
const commitmentMargin = sql.raw(
  `(case when tasks.children then interval '${CHILDREN_PERIOD_DAYS + 1} days' else interval '0' end)`,
);

/** `VolunteerFacts` of the row of `users` in scope, with the commitments that matter to the row of `tasks`. */
export function buildVolunteerFacts(locale: SqlValue<Locale>) {
  return sql`json_build_object(
    'suspended', users.suspended,
    'dbsVerified', users.dbs_verified, 'dbsExpiry', users.dbs_expiry, 'dbsCovers', users.dbs_covers,
    'commitments', (
      select coalesce(json_agg(json_build_object(
        'title', localize(other.title, other.title_translations, ${locale}), 'children', other.children,
        'status', signups.status,
        'slotStart', to_instant(signups.slot_start), 'slotEnd', to_instant(signups.slot_end)
      )), '[]')
      from signups join tasks as other on other.id = signups.task_id
      where signups.user_id = users.id and signups.task_id <> tasks.id and signups.status in ${liveStatuses}
        and signups.slot_end > tasks.starts_at - ${commitmentMargin}
        and signups.slot_start < tasks.ends_at + ${commitmentMargin}
    )
  )`;
}

/** `buildVolunteerFacts` for `userId`. */
export function selectVolunteerFacts(userId: SqlValue<string>, locale: SqlValue<Locale>) {
  return sql`(select ${buildVolunteerFacts(locale)} from users where users.id = ${userId})`;
}

/** Selects `expression` from the most recent signup of `userId` for the row of `tasks` in scope. */
export function selectLatestSignup(userId: SqlValue<string>, expression: Expression<unknown>) {
  return sql`(
    select ${expression} from signups where signups.task_id = tasks.id and signups.user_id = ${userId}
    order by signups.sequence desc limit 1
  )`;
}
