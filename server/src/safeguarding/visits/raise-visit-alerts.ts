import type { VisitAlertKind } from '@volunteer/core/safeguarding/visit-alerts';
import { addMinutes, DAY, type Instant } from '@volunteer/core/time/instant';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { isOneOf } from '../../db/is-one-of';
import type { TaskRow } from '../../db/tables/tasks';
import type { Transaction } from '../../db/transactions';
import { createNotices, notifyOrganisers, toVolunteerNotice } from '../../notices/create-notices';
import { forEachTaskBatch } from '../../tasks/task-batches';
import { isVisitor, visitDeadlines } from './visit-deadlines';

/** After an outage, visits that ended up to this long ago still raise their alerts. */
const LOOKBACK_MINUTES = 7 * DAY;

function selectUnraisedAlerts(now: Instant) {
  return sql<{ taskId: string }>`
    select tasks.id as task_id, deadline.kind, deadline.due_at
    from tasks, lateral ${visitDeadlines} as deadline
    where tasks.at_home and tasks.ends_at > ${addMinutes(now, -LOOKBACK_MINUTES)} and tasks.starts_at <= ${now}
      and deadline.due_at <= ${now}
      and not exists (
        select from visit_alerts
        where visit_alerts.task_id = tasks.id and visit_alerts.signup_id is null
          and visit_alerts.kind = deadline.kind and visit_alerts.due_at = deadline.due_at
      )`;
}

async function raiseTaskAlerts(tx: Transaction, tasks: TaskRow[]): Promise<void> {
  const taskIds = tasks.map((task) => task.id);
  const { rows: newAlerts } = await sql<{ taskId: string; kind: Exclude<VisitAlertKind, 'start_rejected'> }>`
    insert into visit_alerts (task_id, kind, due_at)
    select * from (${selectUnraisedAlerts(tx.now)}) as alert where ${isOneOf('alert.task_id', taskIds)}
    returning task_id, kind
  `.execute(tx.db);

  const visitors = await tx.db
    .selectFrom('signups')
    .innerJoin('tasks', 'tasks.id', 'signups.taskId')
    .selectAll('signups')
    .where(isOneOf('tasks.id', taskIds))
    .where(isVisitor)
    .execute();
  const visitorNotices = newAlerts.flatMap(({ taskId, kind }) =>
    visitors
      .filter((visitor) => visitor.taskId === taskId)
      .map((visitor) => toVolunteerNotice(visitor, `visit_${kind}`)),
  );
  const overdueTasks = tasks.filter((task) => newAlerts.some((alert) => alert.taskId === task.id));
  createNotices(tx, visitorNotices);
  notifyOrganisers(tx, overdueTasks, 'visit_overdue');
}

export async function raiseVisitAlerts(context: Context): Promise<void> {
  const { rows } = await selectUnraisedAlerts(context.now).execute(context.db);
  await forEachTaskBatch(context, [...new Set(rows.map((row) => row.taskId))], raiseTaskAlerts);
}
