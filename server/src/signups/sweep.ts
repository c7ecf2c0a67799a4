import { CLOSE_AFTER_MINUTES } from '@volunteer/core/signups/attendance';
import { addMinutes, type Instant } from '@volunteer/core/time/instant';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { getIds, isOneOf } from '../db/is-one-of';
import type { SignupRow } from '../db/tables/signups';
import type { Transaction } from '../db/transactions';
import { forEachTaskBatch } from '../tasks/task-batches';
import { wasUnderstaffed } from '../tasks/understaffed';
import { endSignups } from './end-signups';
import { saveAttendanceRecords, type Attendance } from './save-attendance';

/** Runs `work` on the signups that meet `condition`, and still do once their tasks are locked. */
async function sweepSignups(
  context: Context,
  condition: RawBuilder<boolean>,
  work: (tx: Transaction, signups: SignupRow[]) => Promise<void> | void,
): Promise<void> {
  const selectDue = (db: Database) =>
    db.selectFrom('signups').innerJoin('tasks', 'tasks.id', 'signups.taskId').where(condition);

  const dueRows = await selectDue(context.db).select('taskId').distinct().execute();
  const dueTaskIds = dueRows.map((row) => row.taskId);
  await forEachTaskBatch(context, dueTaskIds, async (tx, tasks) => {
    const isInBatch = isOneOf('signups.task_id', getIds(tasks));
    await work(tx, await selectDue(tx.db).selectAll('signups').where(isInBatch).execute());
  });
}

function isDueToClose(now: Instant) {
  const endedBy = addMinutes(now, -CLOSE_AFTER_MINUTES);
  // The condition on slot_start is implied, but lets the index narrow the scan.
  return sql<boolean>`signups.slot_start < ${endedBy} and signups.slot_end <= ${endedBy}`;
}

function lapseRequests(context: Context): Promise<void> {
  const condition = sql<boolean>`signups.status = 'pending' and signups.slot_start <= ${context.now}`;
  return sweepSignups(context, condition, (tx, signups) => endSignups(tx, signups, 'lapsed'));
}

/** A volunteer who lost their partner or lead could not start, so is not a no-show. */
function callOffUnderstaffedSignups(context: Context): Promise<void> {
  const condition = sql<boolean>`
    signups.status = 'confirmed' and ${isDueToClose(context.now)}
    and ${wasUnderstaffed(sql`signups.slot_end`)}`;
  return sweepSignups(context, condition, (tx, signups) => endSignups(tx, signups, 'called_off'));
}

/** A signup that never started is a no-show, and one that never finished gets an estimated finish. */
function getClosingAttendance({ startedAt, slotEnd }: SignupRow): Attendance {
  return startedAt
    ? { status: 'finished', startedAt, finishedAt: slotEnd, finishEstimated: true }
    : { status: 'no_show', startedAt: null, finishedAt: null };
}

function closeSignups(context: Context): Promise<void> {
  const condition = sql<boolean>`signups.status in ('confirmed', 'started') and ${isDueToClose(context.now)}`;
  return sweepSignups(context, condition, (tx, signups) =>
    saveAttendanceRecords(
      tx,
      signups.map((signup) => ({ signup, attendance: getClosingAttendance(signup) })),
    ),
  );
}

export const signupSweepSteps = [lapseRequests, callOffUnderstaffedSignups, closeSignups];
