import { isTaskActive } from '@volunteer/core/tasks/status';
import { isAfter } from '@volunteer/core/time/instant';
import { sql } from 'kysely';
import type { Transaction } from '../db/transactions';
import { createNotices, notifyCoordinators, toTaskNotice } from '../notices/create-notices';
import { endTasks } from '../tasks/end-tasks';
import { setLead } from '../tasks/lead';
import { listCoordinators } from './list-coordinators';

/** Prefers the acting coordinator, who knows the circumstances, and then the longest-standing one. */
async function findSuccessorId(tx: Transaction, userId: string): Promise<string | null> {
  const candidates = (await listCoordinators(tx.db)).filter(({ id }) => id !== userId);
  const successor = candidates.find(({ id }) => id === tx.actorId) ?? candidates[0];
  return successor?.id ?? null;
}

async function reassignOrganiser(tx: Transaction, userId: string): Promise<void> {
  // Volunteers must not be given the contact details of someone who no longer organises.
  await tx.db
    .updateTable('taskPrivate')
    .set({ organiserContact: null })
    .where('taskId', 'in', tx.db.selectFrom('tasks').select('id').where('organiserId', '=', userId))
    .execute();

  const successorId = await findSuccessorId(tx, userId);
  const tasks = await tx.db
    .updateTable('tasks')
    .set({ organiserId: successorId, version: sql`version + 1`, updatedAt: tx.now })
    .where('organiserId', '=', userId)
    .where('status', 'in', ['draft', 'open', 'full'])
    .returningAll()
    .execute();
  if (tasks.length === 0) return;

  for (const task of tasks) tx.changedTaskIds.add(task.id);
  if (successorId === null) {
    const upcomingTasks = tasks.filter((task) => isTaskActive(task) && isAfter(task.endsAt, tx.now));
    await endTasks(tx, upcomingTasks, 'task_cancelled');
  }
  createNotices(tx, [{ userId: successorId, kind: 'tasks_inherited', params: { total: tasks.length } }]);
}

/** Removes `userId` as the lead of every task that they do not organise. Call inside `withGlobalLock`. */
export async function releaseLeads(tx: Transaction, userId: string): Promise<void> {
  const tasks = await tx.db
    .selectFrom('tasks')
    .selectAll()
    .where('leadId', '=', userId)
    .where('organiserId', 'is distinct from', userId)
    .where('status', 'in', ['draft', 'open', 'full'])
    .execute();
  if (tasks.length === 0) return;

  const notices = (await setLead(tx, tasks, null))
    .filter((task) => task.needsLead && isAfter(task.endsAt, tx.now))
    .map((task) => toTaskNotice(task, 'lead_vacant'));
  await notifyCoordinators(tx, notices, [userId]);
}

/**
 * Passes the unfinished tasks of `userId` to a coordinator, or cancels them if there is none, and
 * leaves the children's tasks that they lead without a lead. Call inside `withGlobalLock`.
 */
export async function transferTasks(tx: Transaction, userId: string): Promise<void> {
  await reassignOrganiser(tx, userId);
  await releaseLeads(tx, userId);
}
