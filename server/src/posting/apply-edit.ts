import type { ItemFields } from '@volunteer/core/schemas/posting';
import { hasChangedTerms } from '@volunteer/core/tasks/recheck-signup';
import { normalizeTaskFields, pickChanges } from '@volunteer/core/tasks/task-fields';
import { sql } from 'kysely';
import type { TaskRow } from '../db/tables/tasks';
import type { Transaction } from '../db/transactions';
import { notifyWaitlist } from '../outreach/notify-waitlist';
import { warnIfLeadUnchecked } from '../safeguarding/warn-unchecked-lead';
import { listParticipants, type Effect } from './impact';
import { notifyOfEdit } from './notify-of-edit';
import type { EditPlan } from './plan-edit';
import { recheckSignups } from './recheck-signups';
import { toPrivateValues, toTaskValues } from './task-values';

/** The organiser leads a task that becomes a children's task. */
function getLeadChanges(tx: Transaction, previous: TaskRow, children: boolean) {
  if (children === previous.children) return {};
  return { leadId: children ? (previous.organiserId ?? tx.actorId) : null, leadVacatedAt: null };
}

async function saveItems(tx: Transaction, taskId: string, items: ItemFields[]): Promise<void> {
  const keptIds = items.flatMap((item) => item.id ?? []);
  await sql`delete from item_needs where task_id = ${taskId} and id <> all(${keptIds})`.execute(tx.db);
  if (items.length === 0) return;
  await tx.db
    .insertInto('itemNeeds')
    .values(items.map((item, position) => ({ ...item, position, taskId })))
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet((eb) => ({
        position: eb.ref('excluded.position'),
        name: eb.ref('excluded.name'),
        nameTranslations: eb.ref('excluded.nameTranslations'),
        quantityNeeded: eb.ref('excluded.quantityNeeded'),
      })),
    )
    .execute();
}

async function saveTask(tx: Transaction, previous: TaskRow, { stored, next, area, publishes }: EditPlan) {
  const { id } = previous;
  const hasNewStart = previous.startsAt !== next.startsAt;
  if ('items' in pickChanges(normalizeTaskFields(stored), next)) await saveItems(tx, id, next.items);

  const privateChanges = pickChanges(toPrivateValues(stored), toPrivateValues(next));
  if (Object.keys(privateChanges).length > 0) {
    await tx.db.updateTable('taskPrivate').set(privateChanges).where('taskId', '=', id).execute();
  }
  if (hasNewStart)
    await tx.db.updateTable('pledges').set({ reminded: false }).where('taskId', '=', id).execute();

  return tx.db
    .updateTable('tasks')
    .set({
      ...toTaskValues(next),
      ...area,
      ...getLeadChanges(tx, previous, next.children),
      status: publishes ? 'open' : previous.status,
      pairWarnedAt: hasNewStart ? null : previous.pairWarnedAt,
      version: previous.version + 1,
      updatedAt: tx.now,
    })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Applies a validated `plan` to the locked row `previous`, with all of its consequences. */
export async function applyEdit(tx: Transaction, previous: TaskRow, plan: EditPlan): Promise<Effect[]> {
  const participants = await listParticipants(tx.db, [previous.id]);
  const task = await saveTask(tx, previous, plan);
  await warnIfLeadUnchecked(tx, task);

  const cancelledIds = hasChangedTerms(previous, task) ? await recheckSignups(tx, previous, task) : [];
  const cancelled = participants.filter(({ signupId }) => signupId && cancelledIds.includes(signupId));
  const remaining = participants.filter((participant) => !cancelled.includes(participant));
  const notified = await notifyOfEdit(tx, { previous, task, plan, participants: remaining });
  await notifyWaitlist(tx, task.id);

  return [
    ...cancelled.map((participant) => ({ participant, outcome: 'cancelled' as const })),
    ...notified.map((participant) => ({ participant, outcome: 'notified' as const })),
  ];
}
