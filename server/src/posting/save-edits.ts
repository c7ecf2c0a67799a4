import { normalizeTaskFields, pickChanges } from '@volunteer/core/tasks/task-fields';
import { sql } from 'kysely';
import { isOneOf } from '../db/is-one-of';
import { getFirstRow } from '../db/json';
import type { TaskRow } from '../db/tables/tasks';
import type { Transaction } from '../db/transactions';
import { updateAndReturnRows, updateRows } from '../db/update-rows';
import type { EditPlan } from './plan-edit';
import { toPrivateValues, toTaskValues } from './task-values';

/** A plan with the task's row before and after it was saved. */
export interface SavedEdit extends EditPlan {
  previous: TaskRow;
  task: TaskRow;
}

function hasNewStart({ stored, next }: EditPlan): boolean {
  return stored.startsAt !== next.startsAt;
}

/** The organiser leads a task that becomes a children's task. */
function getLeadChanges(tx: Transaction, previous: TaskRow, children: boolean) {
  if (children === previous.children) return {};
  return { leadId: children ? (previous.organiserId ?? tx.actorId) : null, leadVacatedAt: null };
}

function getTaskChanges(tx: Transaction, plan: EditPlan) {
  const { stored, next, area, publishes } = plan;
  const previous = stored.row;
  return {
    ...toTaskValues(next),
    ...area,
    ...getLeadChanges(tx, previous, next.children),
    status: publishes ? 'open' : previous.status,
    pairWarnedAt: hasNewStart(plan) ? null : previous.pairWarnedAt,
    version: previous.version + 1,
    updatedAt: tx.now,
  };
}

function saveItems(tx: Transaction, plans: EditPlan[]): void {
  const changedPlans = plans.filter(
    ({ stored, next }) => 'items' in pickChanges(normalizeTaskFields(stored), next),
  );
  if (changedPlans.length === 0) return;

  const taskIds = changedPlans.map(({ stored }) => stored.id);
  const items = changedPlans.flatMap(({ stored, next }) =>
    next.items.map((item, position) => ({ ...item, position, taskId: stored.id })),
  );
  const keptIds = items.flatMap((item) => item.id ?? []);
  tx.deferQuery(sql`delete from item_needs where ${isOneOf('task_id', taskIds)} and id <> all(${keptIds})`);
  tx.deferQuery(sql`
    insert into item_needs (id, task_id, position, name, name_translations, quantity_needed)
    select coalesce(id, gen_random_uuid()), "taskId", position, name, "nameTranslations", "quantityNeeded"
    from jsonb_to_recordset(${JSON.stringify(items)})
      as item (id uuid, "taskId" uuid, position int, name text, "nameTranslations" jsonb, "quantityNeeded" int)
    on conflict (id) do update set position = excluded.position, name = excluded.name,
      name_translations = excluded.name_translations, quantity_needed = excluded.quantity_needed
  `);
}

function savePrivateFields(tx: Transaction, plans: EditPlan[]): void {
  const updates = plans
    .map(({ stored, next }) => ({
      id: stored.id,
      changes: pickChanges(toPrivateValues(stored), toPrivateValues(next)),
    }))
    .filter(({ changes }) => Object.keys(changes).length > 0);
  updateRows(tx, 'taskPrivate', updates);
}

function resetPledgeReminders(tx: Transaction, plans: EditPlan[]): void {
  const taskIds = plans.filter(hasNewStart).map(({ stored }) => stored.id);
  if (taskIds.length === 0) return;
  tx.deferQuery(sql`update pledges set reminded = false where ${isOneOf('task_id', taskIds)}`);
}

/** Stores the new fields of each task. `applyEdits` handles the consequences. */
export async function saveEdits(tx: Transaction, plans: EditPlan[]): Promise<SavedEdit[]> {
  saveItems(tx, plans);
  savePrivateFields(tx, plans);
  resetPledgeReminders(tx, plans);

  const updates = plans.map((plan) => ({ id: plan.stored.id, changes: getTaskChanges(tx, plan) }));
  const tasks = await updateAndReturnRows(tx, 'tasks', updates);
  return plans.map((plan) => ({
    ...plan,
    previous: plan.stored.row,
    task: getFirstRow(tasks.filter(({ id }) => id === plan.stored.id)),
  }));
}
