import type { NoticeKind } from '@volunteer/core/notices';
import { UNFINISHED_STATUSES } from '@volunteer/core/signups/status';
import { sql } from 'kysely';
import { isOneOf } from '../db/is-one-of';
import type { TaskRow } from '../db/tables/tasks';
import type { Transaction } from '../db/transactions';
import { createNotices, toOrganiserNotice, toTaskNotice, type NewNotice } from '../notices/create-notices';
import { endSignups } from '../signups/end-signups';
import { listSignups } from '../signups/list-signups';

function listUserIds(rows: { taskId: string; userId: string | null }[], task: TaskRow) {
  return rows.filter((row) => row.taskId === task.id).map((row) => row.userId);
}

function toNotice(task: TaskRow, userId: string | null, kind: NoticeKind): NewNotice {
  return userId === task.organiserId
    ? toOrganiserNotice(task, kind)
    : { ...toTaskNotice(task, kind), userId };
}

/** Cancels locked `tasks` with their signups, pledges and reminders, and notifies each person once per task. */
export async function endTasks(
  tx: Transaction,
  tasks: TaskRow[],
  reason: 'task_cancelled' | 'called_off',
): Promise<void> {
  const taskIds = tasks.map((task) => task.id);
  tx.deferQuery(sql`
    update tasks set status = 'cancelled', version = version + 1, updated_at = ${tx.now}
    where ${isOneOf('id', taskIds)}
  `);

  const signups = await listSignups(tx, tasks, UNFINISHED_STATUSES);
  await endSignups(tx, signups, reason);
  const pledges = await tx.db
    .deleteFrom('pledges')
    .where(isOneOf('task_id', taskIds))
    .returning(['taskId', 'userId'])
    .execute();

  const kind = reason === 'called_off' ? 'task_called_off' : 'task_cancelled';
  const notices = tasks.flatMap((task) => {
    const notifiedIds = new Set(listUserIds(signups, task));
    const userIds = new Set([task.organiserId, task.leadId, ...listUserIds(pledges, task)]);
    return [...userIds]
      .filter((userId) => !notifiedIds.has(userId))
      .map((userId) => toNotice(task, userId, kind));
  });
  createNotices(tx, notices);
}
