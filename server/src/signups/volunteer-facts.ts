import { DEFAULT_LOCALE, type Locale } from '@volunteer/core/locales';
import type { Task } from '@volunteer/core/schemas/tasks';
import { CHILDREN_PERIOD_DAYS, type VolunteerFacts } from '@volunteer/core/signups/eligibility';
import { sql } from 'kysely';
import { getFirstRow } from '../db/json';
import { precompileQuery, type SqlValue } from '../db/precompile';
import type { Transaction } from '../db/transactions';
import { ApiError } from '../http/api-error';
import { liveStatuses, signupObject } from '../tasks/task-columns';

/** For a children's task, commitments this far on either side count towards the limit on days. */
const commitmentMargin = sql.raw(
  `(case when tasks.children then interval '${CHILDREN_PERIOD_DAYS + 1} days' else interval '0' end)`,
);

/** `VolunteerFacts` of `userId`, with the commitments that matter to the row of `tasks` in scope. */
export function selectVolunteerFacts(userId: SqlValue<string>, locale: SqlValue<Locale>) {
  return sql`(
    select json_build_object(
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
    )
    from users where users.id = ${userId}
  )`;
}

/** The most recent signup of `userId` for the row of `tasks` in scope. */
export function selectLatestSignup(userId: SqlValue<string>) {
  return sql`(
    select ${signupObject} from signups where signups.task_id = tasks.id and signups.user_id = ${userId}
    order by signups.sequence desc limit 1
  )`;
}

interface LockedVolunteer {
  volunteer: VolunteerFacts;
  latestSignup: Task['mySignup'];
}

const lockUserRow = precompileQuery(
  { userId: 'uuid' },
  ({ userId }) => sql`select id from users where id = ${userId} for no key update`,
);

const selectLockedVolunteer = precompileQuery(
  { taskId: 'uuid', userId: 'uuid', locale: 'text' },
  ({ taskId, userId, locale }) => sql<LockedVolunteer>`
    select ${selectVolunteerFacts(userId, locale)} as volunteer, ${selectLatestSignup(userId)} as latest_signup
    from tasks where tasks.id = ${taskId}`,
);

/**
 * Locks the user's row and returns their facts for `taskId`. The lock stops concurrent signups on two
 * tasks from each missing the other in the checks on overlaps and days with children.
 */
export async function lockVolunteer(
  tx: Transaction,
  taskId: string,
  userId: string,
  locale = DEFAULT_LOCALE,
): Promise<LockedVolunteer> {
  // Two statements, because one that waits for a lock does not see what was committed meanwhile.
  const [lockedUsers, facts] = await Promise.all([
    lockUserRow(tx.db, { userId }),
    selectLockedVolunteer(tx.db, { taskId, userId, locale }),
  ]);
  if (lockedUsers.length === 0) throw new ApiError('not_found');
  return getFirstRow(facts);
}
