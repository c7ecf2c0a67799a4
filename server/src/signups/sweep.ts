import { CLOSE_AFTER_MINUTES } from '@volunteer/core/signups/attendance';
import { addMinutes, type Instant } from '@volunteer/core/time/instant';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../context';
import type { Database } from '../db/database';
import type { SignupRow } from '../db/tables/signups';
import type { TaskRow } from '../db/tables/tasks';
import { withTaskLock, type Transaction } from '../db/transactions';
import { runEach } from '../run-each';
import { wasUnderstaffed } from '../tasks/understaffed';
import { endSignups } from './end-signups';
import { saveAttendance } from './save-attendance';

/** Runs `work` once per task, on those of its signups that still meet `condition` under its lock. */
async function forEachTaskWithSignups(
  context: Context,
  condition: RawBuilder<boolean>,
  work: (tx: Transaction, task: TaskRow, signups: SignupRow[]) => Promise<void>,
): Promise<void> {
  const selectDue = (db: Database) =>
    db.selectFrom('signups').innerJoin('tasks', 'tasks.id', 'signups.taskId').where(condition);

  await runEach(await selectDue(context.db).select('taskId').distinct().execute(), ({ taskId }) =>
    withTaskLock(context, taskId, async (tx, task) => {
      const signups = await selectDue(tx.db).selectAll('signups').where('taskId', '=', taskId).execute();
      await work(tx, task, signups);
    }),
  );
}

function isDueToClose(now: Instant) {
  const endedBy = addMinutes(now, -CLOSE_AFTER_MINUTES);
  // The condition on slot_start is implied, but lets the index narrow the scan.
  return sql<boolean>`signups.slot_start < ${endedBy} and signups.slot_end <= ${endedBy}`;
}

function lapseRequests(context: Context): Promise<void> {
  const condition = sql<boolean>`signups.status = 'pending' and signups.slot_start <= ${context.now}`;
  return forEachTaskWithSignups(context, condition, (tx, task, signups) =>
    endSignups(tx, task, signups, 'lapsed'),
  );
}

/** A volunteer who lost their partner or lead could not start, so is not a no-show. */
function callOffUnderstaffedSignups(context: Context): Promise<void> {
  const condition = sql<boolean>`
    signups.status = 'confirmed' and ${isDueToClose(context.now)}
    and ${wasUnderstaffed(sql`signups.slot_end`)}`;
  return forEachTaskWithSignups(context, condition, (tx, task, signups) =>
    endSignups(tx, task, signups, 'called_off'),
  );
}

/** Records a no-show for a signup that never started, and an estimated finish for one that never finished. */
function closeSignups(context: Context): Promise<void> {
  const condition = sql<boolean>`signups.status in ('confirmed', 'started') and ${isDueToClose(context.now)}`;
  return forEachTaskWithSignups(context, condition, async (tx, task, signups) => {
    for (const signup of signups) {
      const { startedAt, slotEnd } = signup;
      const attendance = startedAt
        ? ({ status: 'finished', startedAt, finishedAt: slotEnd, finishEstimated: true } as const)
        : ({ status: 'no_show', startedAt: null, finishedAt: null } as const);
      await saveAttendance(tx, task, signup, attendance);
    }
  });
}

export const signupSweepSteps = [lapseRequests, callOffUnderstaffedSignups, closeSignups];
