import type { Impact, TaskEdit } from '@volunteer/core/schemas/posting';
import type { Task } from '@volunteer/core/schemas/tasks';
import { sql } from 'kysely';
import type { ViewerContext } from '../context';
import type { TaskRow } from '../db/tables/tasks';
import type { Transaction } from '../db/transactions';
import { getTask } from '../tasks/get-task';
import { applyEdits } from './apply-edit';
import { summarizeImpact } from './impact';
import { planEdit } from './plan-edit';
import { withSelectionLock } from './series';

async function editLockedTasks(context: ViewerContext, tx: Transaction, tasks: TaskRow[], edit: TaskEdit) {
  const taskIds = tasks.map((task) => task.id);
  const plans = await planEdit({ ...context, db: tx.db }, taskIds, edit);
  return { taskCount: plans.length, effects: await applyEdits(tx, plans) };
}

export async function editTask(context: ViewerContext, taskId: string, edit: TaskEdit): Promise<Task> {
  const selection = { taskId, includeLater: edit.includeLater };
  await withSelectionLock(context, selection, (tx, tasks) => editLockedTasks(context, tx, tasks, edit));
  return getTask(context, taskId);
}

/** Applies `edit` and rolls it back, so that the preview cannot disagree with the save. */
export function previewEdit(context: ViewerContext, taskId: string, edit: TaskEdit): Promise<Impact> {
  const selection = { taskId, includeLater: edit.includeLater };
  return withSelectionLock(context, selection, async (tx, tasks) => {
    tx.deferQuery(sql`savepoint preview`);
    const { taskCount, effects } = await editLockedTasks(context, tx, tasks, edit);
    tx.deferQuery(sql`rollback to savepoint preview`);
    tx.changedTaskIds.clear();
    return summarizeImpact(taskCount, effects);
  });
}
