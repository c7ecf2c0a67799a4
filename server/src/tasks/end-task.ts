import { UNFINISHED_STATUSES } from '@volunteer/core/signups/status';
import type { TaskRow } from '../db/tables/tasks';
import type { Transaction } from '../db/transactions';
import { createNotices, notifyOrganiser } from '../notices/create-notices';
import { endSignups } from '../signups/end-signups';
import { listSignups } from '../signups/list-signups';

/** Cancels a locked task with its signups, pledges and reminders, and notifies each person once. */
export async function endTask(
  tx: Transaction,
  task: TaskRow,
  reason: 'task_cancelled' | 'called_off',
): Promise<void> {
  const cancelledTask = await tx.db
    .updateTable('tasks')
    .set({ status: 'cancelled', version: task.version + 1, updatedAt: tx.now })
    .where('id', '=', task.id)
    .returningAll()
    .executeTakeFirstOrThrow();

  const signups = await listSignups(tx, task.id, UNFINISHED_STATUSES);
  await endSignups(tx, cancelledTask, signups, reason);
  const pledges = await tx.db
    .deleteFrom('pledges')
    .where('taskId', '=', task.id)
    .returning('userId')
    .execute();

  const kind = reason === 'called_off' ? 'task_called_off' : 'task_cancelled';
  const notifiedIds = new Set(signups.map((signup) => signup.userId));
  if (!notifiedIds.has(task.organiserId)) await notifyOrganiser(tx, task, kind);
  notifiedIds.add(task.organiserId);

  const otherIds = new Set([task.leadId, ...pledges.map((pledge) => pledge.userId)]);
  const params = { startsAt: task.startsAt, endsAt: task.endsAt };
  await createNotices(
    tx,
    [...otherIds]
      .filter((userId) => !notifiedIds.has(userId))
      .map((userId) => ({ userId, kind, taskId: task.id, params })),
  );
}
