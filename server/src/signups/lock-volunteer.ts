import { DEFAULT_LOCALE } from '@volunteer/core/locales';
import type { VolunteerFacts } from '@volunteer/core/signups/eligibility';
import { sql } from 'kysely';
import { precompileQuery } from '../db/precompile';
import type { SignupRow } from '../db/tables/signups';
import type { TaskFacts } from '../db/tables/tasks';
import type { Transaction } from '../db/transactions';
import { ApiError } from '../http/api-error';
import { safeguardingColumns } from '../tasks/task-columns';
import { buildVolunteerFacts, selectLatestSignup } from './volunteer-facts';

interface LockedFacts {
  task: TaskFacts;
  volunteer: VolunteerFacts;
  latestSignup: Pick<SignupRow, 'status' | 'cancelReason'> | null;
}

// The user's row is locked only once `task` has produced its own, which keeps the lock order.
const lockRows = precompileQuery(
  { taskId: 'uuid', userId: 'uuid' },
  ({ taskId, userId }) => sql`
    with task as materialized (select from tasks where id = ${taskId} for no key update)
    select from task, users where users.id = ${userId} for no key update of users`,
);

const selectFacts = precompileQuery(
  { taskId: 'uuid', userId: 'uuid', locale: 'text' },
  ({ taskId, userId, locale }) => sql<LockedFacts>`
    select json_build_object(
      'task', to_json(task),
      'volunteer', ${buildVolunteerFacts(locale)},
      'latestSignup', ${selectLatestSignup(userId, sql`json_build_object('status', status, 'cancelReason', cancel_reason)`)}
    )
    from users, tasks, lateral (
      select
        tasks.id, tasks.status, tasks.flexible, tasks.capacity, tasks.places_left as "placesLeft",
        tasks.organiser_id as "organiserId", tasks.min_minutes as "minMinutes", ${safeguardingColumns},
        tasks.needs_approval as "needsApproval", tasks.needs_pair as "needsPair", tasks.needs_dbs as "needsDbs",
        to_instant(tasks.starts_at) as "startsAt", to_instant(tasks.ends_at) as "endsAt",
        to_instant(tasks.pair_warned_at) as "pairWarnedAt"
    ) as task
    where tasks.id = ${taskId} and users.id = ${userId}`,
);

/**
 * Locks the task, then the user's row, and returns the facts that `decideJoin` needs. The second lock stops
 * concurrent signups on two tasks from each missing the other in the checks on overlaps and days with children.
 */
export async function lockVolunteer(
  tx: Transaction,
  taskId: string,
  userId: string,
  locale = DEFAULT_LOCALE,
): Promise<LockedFacts> {
  tx.changedTaskIds.add(taskId);
  // Two statements, because one that waits for a lock does not see what was committed meanwhile.
  tx.defer(lockRows(tx.client, { taskId, userId }));
  const facts = await selectFacts(tx.client, { taskId, userId, locale });
  if (!facts) throw new ApiError('not_found');
  return facts;
}
