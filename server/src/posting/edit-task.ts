import type { Impact, TaskEdit } from '@volunteer/core/schemas/posting';
import type { Task } from '@volunteer/core/schemas/tasks';
import { hasSameFields } from '@volunteer/core/tasks/task-fields';
import { sql } from 'kysely';
import type { ViewerContext } from '../context';
import type { Transaction } from '../db/transactions';
import { getTask } from '../tasks/get-task';
import { applyEdits } from './apply-edit';
import { summarizeImpact } from './impact';
import { planEdit, type EditPlan } from './plan-edit';
import { withSelectionLock } from './series';

async function applyPlans(tx: Transaction, plans: EditPlan[]): Promise<Impact> {
  const changedPlans = plans.filter(
    ({ stored, next, publishes }) => publishes || !hasSameFields(stored, next),
  );
  return summarizeImpact(changedPlans.length, await applyEdits(tx, changedPlans));
}

function runEdit(context: ViewerContext, taskId: string, edit: TaskEdit, apply: typeof applyPlans) {
  return withSelectionLock(context, { taskId, includeLater: edit.includeLater }, async (tx, tasks) => {
    const taskIds = tasks.map((task) => task.id);
    return apply(tx, await planEdit({ ...context, db: tx.db }, taskIds, edit));
  });
}

export async function editTask(context: ViewerContext, taskId: string, edit: TaskEdit): Promise<Task> {
  await runEdit(context, taskId, edit, applyPlans);
  return getTask(context, taskId);
}

/** Applies `edit` and rolls it back, so that the preview cannot disagree with the save. */
export function previewEdit(context: ViewerContext, taskId: string, edit: TaskEdit): Promise<Impact> {
  return runEdit(context, taskId, edit, async (tx, plans) => {
    await sql`savepoint preview`.execute(tx.db);
    const impact = await applyPlans(tx, plans);
    await sql`rollback to savepoint preview`.execute(tx.db);
    tx.changedTaskIds.clear();
    return impact;
  });
}
