import { isTaskActive } from '@volunteer/core/tasks/status';
import { isAfter } from '@volunteer/core/time/instant';
import { sql } from 'kysely';
import type { TaskRow } from '../db/tables/tasks';
import type { Transaction } from '../db/transactions';
import { createNotices, notifyCoordinators, notifyVolunteers } from '../notices/create-notices';
import { listSignups } from '../signups/list-signups';
import { endTask } from '../tasks/end-task';
import { isActiveTask } from '../tasks/task-columns';
import { listCoordinators } from './list-coordinators';

/** Prefers the acting coordinator, who knows the circumstances, and then the longest-standing one. */
async function findSuccessorId(tx: Transaction, userId: string): Promise<string | null> {
  const candidates = (await listCoordinators(tx.db)).filter(({ id }) => id !== userId);
  const successor = candidates.find(({ id }) => id === tx.actorId) ?? candidates[0];
  return successor?.id ?? null;
}

function updateTasks(tx: Transaction, fields: Partial<Pick<TaskRow, 'organiserId' | 'leadId'>>) {
  return tx.db
    .updateTable('tasks')
    .set({ ...fields, version: sql`version + 1`, updatedAt: tx.now })
    .returningAll();
}

async function reassignOrganiser(tx: Transaction, userId: string): Promise<void> {
  // Volunteers must not be given the contact details of someone who no longer organises.
  await tx.db
    .updateTable('taskPrivate')
    .set({ organiserContact: null })
    .where('taskId', 'in', tx.db.selectFrom('tasks').select('id').where('organiserId', '=', userId))
    .execute();

  const successorId = await findSuccessorId(tx, userId);
  const tasks = await updateTasks(tx, { organiserId: successorId })
    .where('organiserId', '=', userId)
    .where('status', 'in', ['draft', 'open', 'full'])
    .execute();
  if (tasks.length === 0) return;

  for (const task of tasks) {
    tx.changedTaskIds.add(task.id);
    if (successorId === null && isTaskActive(task) && isAfter(task.endsAt, tx.now))
      await endTask(tx, task, 'task_cancelled');
  }
  await createNotices(tx, [
    { userId: successorId, kind: 'tasks_inherited', params: { total: tasks.length } },
  ]);
}

async function clearLead(tx: Transaction, userId: string): Promise<void> {
  const tasks = await updateTasks(tx, { leadId: null })
    .where('leadId', '=', userId)
    .where((eb) => eb.or([eb('status', '=', 'draft'), eb.and([isActiveTask, eb('endsAt', '>', tx.now)])]))
    .execute();

  for (const { id, needsLead, startsAt, endsAt } of tasks) {
    tx.changedTaskIds.add(id);
    if (!needsLead) continue;
    const signups = await listSignups(tx, id, ['confirmed', 'started']);
    const otherSignups = signups.filter((signup) => signup.userId !== userId);
    await notifyVolunteers(tx, otherSignups, 'lead_awaited');
    await notifyCoordinators(tx, { kind: 'lead_vacant', taskId: id, params: { startsAt, endsAt } }, [userId]);
  }
}

/**
 * Passes the unfinished tasks of `userId` to a coordinator, or cancels them if there is none, and
 * leaves the children's tasks that they lead without a lead. Call inside `withGlobalLock`.
 */
export async function transferTasks(tx: Transaction, userId: string): Promise<void> {
  await reassignOrganiser(tx, userId);
  await clearLead(tx, userId);
}
