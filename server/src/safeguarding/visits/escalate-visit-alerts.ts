import { addMinutes } from '@volunteer/core/time/instant';
import type { Context } from '../../context';
import { withTransaction } from '../../db/transactions';
import { notifyCoordinators, toTaskNotice } from '../../notices/create-notices';
import { isAlertOpen } from './visit-deadlines';

const ESCALATION_DELAY_MINUTES = 30;

/** Marks the alerts that a check-in or check-out has resolved, so that later sweeps skip them. */
export async function closeResolvedAlerts({ db, now }: Context): Promise<void> {
  await db
    .updateTable('visitAlerts')
    .set({ clearedAt: now })
    .where('clearedAt', 'is', null)
    .where((eb) => eb.not(isAlertOpen))
    .execute();
}

/** The delay runs from the missed deadline, so an outage does not postpone the escalation. */
export function escalateVisitAlerts(context: Context): Promise<void> {
  return withTransaction(context, async (tx) => {
    const tasks = await tx.db
      .with('escalated', (db) =>
        db
          .updateTable('visitAlerts')
          .set({ escalatedAt: tx.now })
          .where(isAlertOpen)
          .where('escalatedAt', 'is', null)
          .where('dueAt', '<=', addMinutes(tx.now, -ESCALATION_DELAY_MINUTES))
          .returning('taskId'),
      )
      .selectFrom('escalated')
      .innerJoin('tasks', 'tasks.id', 'escalated.taskId')
      .select(['tasks.id', 'startsAt', 'endsAt'])
      .distinct()
      .execute();

    for (const task of tasks) tx.changedTaskIds.add(task.id);
    await notifyCoordinators(
      tx,
      tasks.map((task) => toTaskNotice(task, 'visit_escalated')),
    );
  });
}
