import type { Roster } from '@volunteer/core/schemas/roster';
import type { ViewerContext } from '../context';
import { withTaskLock } from '../db/transactions';
import { ApiError } from '../http/api-error';
import { notifyOrganiser } from '../notices/create-notices';
import { setLead } from '../tasks/lead';
import { assertActiveOrganiser } from './active-organisers';
import { getRoster } from './get-roster';

export async function handOverTask(
  context: ViewerContext,
  taskId: string,
  organiserId: string,
): Promise<Roster> {
  await withTaskLock(context, taskId, async (tx, task) => {
    if (task.organiserId === organiserId) return;
    if (task.status === 'cancelled' || task.status === 'done') throw new ApiError('task_not_active');
    await assertActiveOrganiser(tx, organiserId);

    // The previous organiser stops leading, and nobody leads children without having accepted it.
    if (task.leadId !== null && task.leadId === task.organiserId) await setLead(tx, [task], null);
    const updatedTask = await tx.db
      .updateTable('tasks')
      .set({ organiserId, version: task.version + 1, updatedAt: tx.now })
      .where('id', '=', taskId)
      .returningAll()
      .executeTakeFirstOrThrow();
    await tx.db
      .updateTable('taskPrivate')
      .set({ organiserContact: null })
      .where('taskId', '=', taskId)
      .execute();

    // Only the new organiser is reminded to phone the recipient: the previous one has lost the number.
    await notifyOrganiser(tx, { ...task, atHome: false }, 'task_unassigned');
    await notifyOrganiser(
      tx,
      updatedTask,
      updatedTask.needsLead ? 'task_assigned_without_lead' : 'task_assigned',
    );
  });
  return getRoster(context, taskId);
}
