import type { Impact, TaskEdit } from '@volunteer/core/schemas/posting';
import type { Task } from '@volunteer/core/schemas/tasks';
import { hasSameFields } from '@volunteer/core/tasks/task-fields';
import { isAfter } from '@volunteer/core/time/instant';
import { sql } from 'kysely';
import type { ViewerContext } from '../context';
import type { TaskRow } from '../db/tables/tasks';
import type { Transaction } from '../db/transactions';
import { ApiError } from '../http/api-error';
import { getTask } from '../tasks/get-task';
import { applyEdit } from './apply-edit';
import { listEditableTasks } from './editable-tasks';
import { summarizeImpact, type Effect } from './impact';
import { assertEditable, assertValidPlan, planEdit, type EditPlan } from './plan-edit';
import { selectTasks, withSelectionLock } from './series';

/** Validates `plans` again under the lock, since signups and pledges do not change a task's version. */
async function revalidatePlans(context: ViewerContext, tx: Transaction, plans: EditPlan[], rows: TaskRow[]) {
  const currentTasks = await listEditableTasks(
    { ...context, db: tx.db },
    rows.map((row) => row.id),
  );
  return plans.map((plan) => {
    const stored = currentTasks.find(({ id }) => id === plan.stored.id);
    const row = rows.find(({ id }) => id === plan.stored.id);
    if (!stored || !row) throw new ApiError('conflict');
    assertEditable(stored, plan.stored.version);
    assertValidPlan(context, { ...plan, stored });
    return { ...plan, stored, row };
  });
}

async function applyPlans(tx: Transaction, plans: (EditPlan & { row: TaskRow })[]): Promise<Impact> {
  const changedPlans = plans.filter(
    ({ stored, next, publishes }) => publishes || !hasSameFields(stored, next),
  );
  // Postpone the last task first, so that a moved slot cannot overlap one that is about to move.
  if (changedPlans.some(({ stored, next }) => isAfter(next.startsAt, stored.startsAt)))
    changedPlans.reverse();

  const effects: Effect[] = [];
  for (const plan of changedPlans) effects.push(...(await applyEdit(tx, plan.row, plan)));
  return summarizeImpact(changedPlans.length, effects);
}

async function runEdit(context: ViewerContext, taskId: string, edit: TaskEdit, apply: typeof applyPlans) {
  const selection = await selectTasks(context, taskId, edit.includeLater);
  const plans = await planEdit(context, selection, edit);
  return withSelectionLock(context, selection, async (tx, rows) =>
    apply(tx, await revalidatePlans(context, tx, plans, rows)),
  );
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
