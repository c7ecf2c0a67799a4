import { createCandidateFilter, type Candidate } from '@volunteer/core/outreach/needs';
import { WEEKDAYS } from '@volunteer/core/tasks/availability';
import { MAX_TASK_MINUTES } from '@volunteer/core/tasks/limits';
import { addMinutes, DAY, type Instant } from '@volunteer/core/time/instant';
import { addDays, getLondonDay, getLondonTime, getWeekdayIndex, type Day } from '@volunteer/core/time/london';
import { sql } from 'kysely';
import type { Context } from '../context';
import { withTransaction, type Transaction } from '../db/transactions';
import { fitsAvailability, isListed } from '../tasks/matching';
import { candidateColumns, isNewMatch } from './audience';
import { createOptInNotices } from './opt-in-notices';

/** The second day completes a run that an outage delayed. */
const SCHEDULE = { firstWeekday: 'thu', dayCount: 2, startTime: '10:00', endTime: '19:00' } as const;
const LOOKAHEAD_MINUTES = 7 * DAY;
const BATCH_SIZE = 50;
const MAX_BATCHES_PER_SWEEP = 10;

interface Subscriber extends Candidate {
  id: string;
  /** The matching tasks, soonest first. */
  taskIds: string[];
}

/** Returns the first day of the current run, or null if `now` is outside `SCHEDULE`. */
function getRunDay(now: Instant): Day | null {
  const today = getLondonDay(now);
  const time = getLondonTime(now);
  const dayOffset = getWeekdayIndex(today) - WEEKDAYS.indexOf(SCHEDULE.firstWeekday);
  if (dayOffset < 0 || dayOffset >= SCHEDULE.dayCount) return null;
  return time >= SCHEDULE.startTime && time < SCHEDULE.endTime ? addDays(today, -dayOffset) : null;
}

async function listSubscribers({ db, now }: Transaction, afterUserId: string): Promise<Subscriber[]> {
  const latestStartAt = addMinutes(now, LOOKAHEAD_MINUTES);
  // The outer `tasks` is one synthetic row that spans every matching task, so facts load once per user.
  const { rows } = await sql<Subscriber>`
    with upcoming as materialized (
      select * from tasks where ${isListed(now, sql.lit(false))} and tasks.starts_at < ${latestStartAt}
    )
    select ${candidateColumns}, array(
      select tasks.id from upcoming as tasks
      where ${fitsAvailability(sql.ref('users.availability_mask'))} and ${isNewMatch}
      order by tasks.starts_at
    ) as task_ids
    from (
      select * from users where alert_preference = 'digest' and id > ${afterUserId}
      order by id limit ${sql.lit(BATCH_SIZE)}
    ) as users, (
      select gen_random_uuid() as id, true as children, ${now}::timestamptz as starts_at,
        ${addMinutes(latestStartAt, MAX_TASK_MINUTES)}::timestamptz as ends_at
    ) as tasks
    order by users.id
  `.execute(db);
  return rows;
}

async function createDigests(tx: Transaction, subscribers: Subscriber[]): Promise<void> {
  const taskIds = [...new Set(subscribers.flatMap((subscriber) => subscriber.taskIds))];
  const tasks = await tx.db
    .selectFrom('tasks')
    .selectAll()
    .where(sql<boolean>`id = any(${taskIds})`)
    .execute();
  const tasksById = new Map(
    tasks.map((task) => [task.id, { ...task, acceptsCandidate: createCandidateFilter(task, tx.now) }]),
  );

  const digests = subscribers.flatMap((subscriber) => {
    const suitableTasks = subscriber.taskIds
      .flatMap((taskId) => tasksById.get(taskId) ?? [])
      .filter((task) => task.acceptsCandidate(subscriber));
    const [firstTask] = suitableTasks;
    if (!firstTask) return [];
    const params = { total: suitableTasks.length, startsAt: firstTask.startsAt, endsAt: firstTask.endsAt };
    return { userId: subscriber.id, kind: 'weekly_digest' as const, params };
  });
  await createOptInNotices(tx, digests);
}

/** Returns whether more subscribers may remain. */
async function sendDigestBatch(tx: Transaction, firstDay: Day): Promise<boolean> {
  const run = await tx.db
    .selectFrom('digestRuns')
    .select('lastUserId')
    .where('firstDay', '=', firstDay)
    .where('completed', '=', false)
    .forUpdate()
    .skipLocked()
    .executeTakeFirst();
  if (!run) return false;

  const subscribers = await listSubscribers(tx, run.lastUserId);
  await createDigests(tx, subscribers);
  const completed = subscribers.length < BATCH_SIZE;
  await tx.db
    .updateTable('digestRuns')
    .set({ completed, lastUserId: subscribers.at(-1)?.id ?? run.lastUserId })
    .where('firstDay', '=', firstDay)
    .execute();
  return !completed;
}

/** Continues this week's digest. The work per call is bounded, so a large run never delays the next sweep. */
export async function sendDigests(context: Context): Promise<void> {
  const firstDay = getRunDay(context.now);
  if (firstDay === null) return;

  await context.db
    .insertInto('digestRuns')
    .values({ firstDay })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  for (let batchIndex = 0; batchIndex < MAX_BATCHES_PER_SWEEP; batchIndex += 1) {
    const hasMore = await withTransaction(context, (tx) => sendDigestBatch(tx, firstDay));
    if (!hasMore) return;
  }
}
