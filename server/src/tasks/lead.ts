import { isAfter, type Instant } from '@volunteer/core/time/instant';
import { sql } from 'kysely';
import type { SqlValue } from '../db/precompile';
import type { TaskRow } from '../db/tables/tasks';
import type { Transaction } from '../db/transactions';
import { notifyVolunteers } from '../notices/create-notices';
import { listSignups } from '../signups/list-signups';

/** Whether the row of `tasks` in scope lost its lead by `instant`, and has had none since. */
export function wasLeadMissing(instant: SqlValue<Instant>) {
  return sql<boolean>`(tasks.lead_vacated_at <= ${instant}) is true`;
}

/** The one way to fill or vacate the lead of a locked children's task. Notifies its volunteers. */
export async function setLead(tx: Transaction, task: TaskRow, leadId: string | null): Promise<TaskRow> {
  const updatedTask = await tx.db
    .updateTable('tasks')
    .set({ leadId, leadVacatedAt: leadId === null ? tx.now : null })
    .where('id', '=', task.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  tx.changedTaskIds.add(task.id);

  const signups = await listSignups(tx, task.id, ['confirmed', 'started']);
  await notifyVolunteers(
    tx,
    signups.filter((signup) => signup.userId !== task.leadId && isAfter(signup.slotEnd, tx.now)),
    leadId === null ? 'lead_awaited' : 'lead_accepted',
  );
  return updatedTask;
}
