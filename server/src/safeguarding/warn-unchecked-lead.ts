import { hasValidDbs } from '@volunteer/core/signups/eligibility';
import { isTaskActive } from '@volunteer/core/tasks/status';
import { isOneOf } from '../db/is-one-of';
import type { TaskRow } from '../db/tables/tasks';
import type { Transaction } from '../db/transactions';
import { notifyCoordinators, toTaskNotice } from '../notices/create-notices';

async function listDueWarnings(tx: Transaction, tasks: TaskRow[]) {
  const ledTasks = tasks.filter((task) => task.children && task.leadId !== null && isTaskActive(task));
  if (ledTasks.length === 0) return [];

  const leadIds = ledTasks.flatMap((task) => task.leadId ?? []);
  const leads = await tx.db
    .selectFrom('users')
    .select(['id', 'dbsVerified', 'dbsExpiry', 'dbsCovers'])
    .where(isOneOf('id', leadIds))
    .execute();
  return leads.flatMap((lead) =>
    ledTasks
      .filter((task) => task.leadId === lead.id && !hasValidDbs(lead, 'children', task.endsAt))
      .map((task) => ({ task, key: { leadId: lead.id, seriesOrTaskId: task.seriesId ?? task.id } })),
  );
}

/**
 * Call with the saved rows, earliest first, after tasks are published, moved or given a lead. Notifies
 * coordinators, once per lead and series, if the lead of a children's task has no DBS check that covers children.
 */
export async function warnOfUncheckedLeads(tx: Transaction, tasks: TaskRow[]): Promise<void> {
  const warnings = await listDueWarnings(tx, tasks);
  if (warnings.length === 0) return;

  const newKeys = await tx.db
    .insertInto('leadWarnings')
    .values(warnings.map((warning) => warning.key))
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .execute();
  const newWarnings = newKeys.flatMap(
    ({ leadId, seriesOrTaskId }) =>
      warnings.find(({ key }) => key.leadId === leadId && key.seriesOrTaskId === seriesOrTaskId) ?? [],
  );
  await notifyCoordinators(
    tx,
    newWarnings.map(({ task }) => toTaskNotice(task, 'lead_unchecked')),
  );
}
