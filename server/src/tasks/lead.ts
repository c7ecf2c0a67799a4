import { isAfter, type Instant } from '@volunteer/core/time/instant';
import { sql } from 'kysely';
import { getIds, isOneOf } from '../db/is-one-of';
import type { SqlValue } from '../db/precompile';
import type { TaskRow } from '../db/tables/tasks';
import { lockTasks, type Transaction } from '../db/transactions';
import { notifyVolunteers } from '../notices/create-notices';
import { listSignups } from '../signups/list-signups';

/** Whether the row of `tasks` in scope lost its lead by `instant`, and has had none since. */
export function wasLeadMissing(instant: SqlValue<Instant>) {
  return sql<boolean>`(tasks.lead_vacated_at <= ${instant}) is true`;
}

/**
 * The one way to fill or vacate the lead of locked children's `tasks`. Notifies their volunteers, and returns
 * the updated rows, earliest first.
 */
export async function setLead(tx: Transaction, tasks: TaskRow[], leadId: string | null): Promise<TaskRow[]> {
  await tx.db
    .updateTable('tasks')
    .set({ leadId, leadVacatedAt: leadId === null ? tx.now : null })
    .where(isOneOf('id', getIds(tasks)))
    .execute();

  const previousLeadIds = new Map(tasks.map((task) => [task.id, task.leadId]));
  const signups = await listSignups(tx, tasks, ['confirmed', 'started']);
  notifyVolunteers(
    tx,
    signups.filter(
      ({ userId, taskId, slotEnd }) => userId !== previousLeadIds.get(taskId) && isAfter(slotEnd, tx.now),
    ),
    leadId === null ? 'lead_awaited' : 'lead_accepted',
  );
  return lockTasks(tx, getIds(tasks));
}
