import { hasValidDbs } from '@volunteer/core/signups/eligibility';
import { isTaskActive } from '@volunteer/core/tasks/status';
import type { TaskRow } from '../db/tables/tasks';
import type { Transaction } from '../db/transactions';
import { notifyCoordinators } from '../notices/create-notices';

type LedTask = Pick<TaskRow, 'id' | 'seriesId' | 'status' | 'children' | 'leadId' | 'startsAt' | 'endsAt'>;

/**
 * Call with the saved row after a task is published, moved or given a lead. Notifies coordinators, once
 * per lead and series, if the lead of a children's task has no DBS check that covers children.
 */
export async function warnIfLeadUnchecked(tx: Transaction, task: LedTask): Promise<void> {
  const { id, leadId, startsAt, endsAt } = task;
  if (!task.children || leadId === null || !isTaskActive(task)) return;

  const lead = await tx.db
    .selectFrom('users')
    .select(['dbsVerified', 'dbsExpiry', 'dbsCovers'])
    .where('id', '=', leadId)
    .executeTakeFirstOrThrow();
  if (hasValidDbs(lead, 'children', endsAt)) return;

  const newWarning = await tx.db
    .insertInto('leadWarnings')
    .values({ leadId, seriesOrTaskId: task.seriesId ?? id })
    .onConflict((conflict) => conflict.doNothing())
    .returning('leadId')
    .executeTakeFirst();
  if (newWarning)
    await notifyCoordinators(tx, { kind: 'lead_unchecked', taskId: id, params: { startsAt, endsAt } });
}
