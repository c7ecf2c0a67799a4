import type { HandOverRequest, Roster } from '@volunteer/core/schemas/roster';
import { sql } from 'kysely';
import type { ViewerContext } from '../context';
import { getIds, isOneOf } from '../db/is-one-of';
import type { TaskRow } from '../db/tables/tasks';
import { lockTasks, type Transaction } from '../db/transactions';
import { ApiError } from '../http/api-error';
import { createNotices, toOrganiserNotice, type NewNotice } from '../notices/create-notices';
import { withSelectionLock } from '../posting/series';
import { setLead } from '../tasks/lead';
import { assertActiveOrganiser } from './active-organisers';
import { getRoster } from './get-roster';

/** Returns the updated rows, earliest first. */
async function setOrganiser(tx: Transaction, tasks: TaskRow[], organiserId: string): Promise<TaskRow[]> {
  // The previous organiser stops leading, and nobody leads children without having accepted it.
  const ledTasks = tasks.filter((task) => task.leadId !== null && task.leadId === task.organiserId);
  if (ledTasks.length > 0) await setLead(tx, ledTasks, null);

  const taskIds = getIds(tasks);
  await tx.db
    .updateTable('taskPrivate')
    .set({ organiserContact: null })
    .where(isOneOf('task_id', taskIds))
    .execute();
  await tx.db
    .updateTable('tasks')
    .set({ organiserId, version: sql`version + 1`, updatedAt: tx.now })
    .where(isOneOf('id', taskIds))
    .execute();
  return lockTasks(tx, taskIds);
}

/** Keeps each person's first notice of each kind, which counts their others. */
function collapseNotices(notices: NewNotice[]): NewNotice[] {
  return notices.flatMap((notice) => {
    const group = notices.filter(({ userId, kind }) => userId === notice.userId && kind === notice.kind);
    return notice === group[0]
      ? { ...notice, params: { ...notice.params, laterCount: group.length - 1 } }
      : [];
  });
}

export async function handOverTask(
  context: ViewerContext,
  taskId: string,
  { organiserId, includeLater }: HandOverRequest,
): Promise<Roster> {
  await withSelectionLock(context, { taskId, includeLater }, async (tx, selectedTasks) => {
    const tasks = selectedTasks.filter((task) => task.organiserId !== organiserId);
    if (tasks.length === 0) return;
    if (tasks.some(({ status }) => status === 'cancelled' || status === 'done')) {
      throw new ApiError('task_not_active');
    }
    await assertActiveOrganiser(tx, organiserId);

    const updatedTasks = await setOrganiser(tx, tasks, organiserId);
    const notices = [
      // Only the new organiser is reminded to phone the recipient: the previous one has lost the number.
      ...tasks.map((task) => toOrganiserNotice({ ...task, atHome: false }, 'task_unassigned')),
      ...updatedTasks.map((task) =>
        toOrganiserNotice(task, task.needsLead ? 'task_assigned_without_lead' : 'task_assigned'),
      ),
    ];
    createNotices(tx, collapseNotices(notices));
  });
  return getRoster(context, taskId);
}
