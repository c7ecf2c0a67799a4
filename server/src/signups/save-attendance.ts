import { calculateDates } from '@volunteer/core/signups/dates';
import { LIVE_STATUSES } from '@volunteer/core/signups/status';
import type { SignupRow } from '../db/tables/signups';
import type { TaskRow } from '../db/tables/tasks';
import type { Transaction } from '../db/transactions';
import { updateRows } from '../db/update-rows';
import { ApiError } from '../http/api-error';
import { deleteReminders } from '../reminders/schedule-reminders';
import { listSignups } from './list-signups';

export interface Attendance extends Pick<SignupRow, 'startedAt' | 'finishedAt'> {
  status: 'started' | 'finished' | 'no_show';
  finishEstimated?: boolean;
}

/** A no-show frees capacity that may since have been taken. The work was done, so the task grows to fit. */
async function restoreCapacity(tx: Transaction, task: TaskRow, signup: SignupRow): Promise<void> {
  const liveSignups = await listSignups(tx, [task], LIVE_STATUSES);
  if (liveSignups.some(({ userId }) => userId !== null && userId === signup.userId))
    throw new ApiError('already_joined');
  if (task.placesLeft > 0) return;
  await tx.db
    .updateTable('tasks')
    .set({ capacity: task.capacity + 1, version: task.version + 1 })
    .where('id', '=', task.id)
    .execute();
}

/** The one way to record attendance, for the volunteer, the organiser and the sweep. Amends any awards. */
export function saveAttendanceRecords(
  tx: Transaction,
  records: { signup: SignupRow; attendance: Attendance }[],
): void {
  deleteReminders(
    tx,
    records.map(({ signup }) => signup),
  );

  const signupUpdates = records.map(({ signup, attendance }) => {
    const { status, startedAt, finishedAt, finishEstimated = false } = attendance;
    // `cancelledAt` marks when a signup stopped counting towards a pair.
    const cancelledAt = status === 'no_show' ? (signup.cancelledAt ?? tx.now) : null;
    return { id: signup.id, changes: { status, startedAt, finishedAt, finishEstimated, cancelledAt } };
  });
  updateRows(tx, 'signups', signupUpdates);

  const awardUpdates = records.map(({ signup, attendance: { startedAt, finishedAt } }) => ({
    id: signup.id,
    changes: { amount: startedAt && finishedAt ? calculateDates(startedAt, finishedAt) : 0 },
  }));
  updateRows(tx, 'dateAwards', awardUpdates);
}

/** Records the attendance of one signup, which may reverse a no-show. */
export async function saveAttendance(
  tx: Transaction,
  task: TaskRow,
  signup: SignupRow,
  attendance: Attendance,
): Promise<void> {
  if (signup.status === 'no_show' && attendance.status !== 'no_show') await restoreCapacity(tx, task, signup);
  saveAttendanceRecords(tx, [{ signup, attendance }]);
}
