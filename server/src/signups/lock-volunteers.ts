import { DEFAULT_LOCALE, type Locale } from '@volunteer/core/locales';
import type { VolunteerFacts } from '@volunteer/core/signups/eligibility';
import { sql } from 'kysely';
import { isOneOf } from '../db/is-one-of';
import { precompileBatchQuery, precompileQuery } from '../db/precompile';
import type { SignupRow } from '../db/tables/signups';
import type { TaskFacts } from '../db/tables/tasks';
import type { Transaction } from '../db/transactions';
import { ApiError } from '../http/api-error';
import { buildVolunteerFacts, selectLatestSignup } from './volunteer-facts';

export interface JoinFacts {
  task: TaskFacts;
  volunteer: VolunteerFacts;
  latestSignup: Pick<SignupRow, 'status' | 'cancelReason'> | null;
}

// Counting `locked_tasks` locks all of them before the first user.
const lockRows = precompileQuery(
  { taskIds: 'uuid[]', userIds: 'uuid[]' },
  ({ taskIds, userIds }) => sql`
    with locked_tasks as materialized (
      select from tasks where ${isOneOf('id', taskIds)} order by id for no key update
    )
    select from users where ${isOneOf('id', userIds)} and (select count(*) from locked_tasks) > 0
    order by id for no key update`,
);

// A record, so that a fact added to `decideJoin` does not compile until it is selected here.
const TASK_FACT_EXPRESSIONS: Record<keyof TaskFacts, string> = {
  id: 'tasks.id',
  organiserId: 'tasks.organiser_id',
  status: 'tasks.status',
  startsAt: 'to_instant(tasks.starts_at)',
  endsAt: 'to_instant(tasks.ends_at)',
  flexible: 'tasks.flexible',
  minMinutes: 'tasks.min_minutes',
  capacity: 'tasks.capacity',
  placesLeft: 'tasks.places_left',
  children: 'tasks.children',
  atHome: 'tasks.at_home',
  needsApproval: 'tasks.needs_approval',
  needsDbs: 'tasks.needs_dbs',
  needsLead: 'tasks.needs_lead',
  needsPair: 'tasks.needs_pair',
  pairWarnedAt: 'to_instant(tasks.pair_warned_at)',
};
const taskFactPairs = Object.entries(TASK_FACT_EXPRESSIONS).map(([name, value]) => `'${name}', ${value}`);

const signupOutcome = sql`json_build_object('status', signups.status, 'cancelReason', signups.cancel_reason)`;

const selectFacts = precompileBatchQuery(
  { taskId: 'uuid', userId: 'uuid', locale: 'text' },
  ({ taskId, userId, locale }) => sql<JoinFacts>`
    select json_build_object(
      'task', json_build_object(${sql.raw(taskFactPairs.join(', '))}),
      'volunteer', ${buildVolunteerFacts(locale)},
      'latestSignup', ${selectLatestSignup(userId, signupOutcome)}
    )
    from users, tasks where tasks.id = ${taskId} and users.id = ${userId}`,
);

/**
 * Locks the tasks, then the users' rows, and returns the facts of each lookup, or null if either row is missing.
 * The user's lock stops concurrent signups on two tasks from each missing the other in the checks on overlaps
 * and days with children.
 */
export function lockVolunteers(
  tx: Transaction,
  lookups: { taskId: string; userId: string; locale: Locale }[],
): Promise<(JoinFacts | null)[]> {
  const taskIds = lookups.map(({ taskId }) => taskId);
  // Two statements, because one that waits for a lock does not see what was committed meanwhile.
  tx.defer(lockRows(tx.client, { taskIds, userIds: lookups.map(({ userId }) => userId) }));
  return selectFacts(tx.client, lookups);
}

/** `lockVolunteers` for one task and user, which must exist. */
export async function lockVolunteer(
  tx: Transaction,
  taskId: string,
  userId: string,
  locale = DEFAULT_LOCALE,
): Promise<JoinFacts> {
  const [facts] = await lockVolunteers(tx, [{ taskId, userId, locale }]);
  if (!facts) throw new ApiError('not_found');
  return facts;
}
