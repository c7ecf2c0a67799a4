import type { Instant } from '@volunteer/core/time/instant';
import type { SignupRow } from '../../db/tables/signups';
import type { TaskRow } from '../../db/tables/tasks';
import type { Transaction } from '../../db/transactions';
import { notifyCoordinators, notifyOrganiser, toTaskNotice } from '../../notices/create-notices';

/** Called, and committed, when a queued start with device time `at` is rejected on a home task. */
export async function alertRejectedStart(
  tx: Transaction,
  task: TaskRow,
  signup: SignupRow,
  at: Instant,
): Promise<void> {
  const newAlert = await tx.db
    .insertInto('visitAlerts')
    .values({ taskId: task.id, signupId: signup.id, kind: 'start_rejected', dueAt: at, escalatedAt: tx.now })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!newAlert) return;

  notifyOrganiser(tx, task, 'visit_start_rejected');
  await notifyCoordinators(tx, [toTaskNotice(task, 'visit_start_rejected')], [task.organiserId]);
}
