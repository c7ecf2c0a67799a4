import { sql } from 'kysely';
import { isTaskManagedBy } from '../access/permissions';
import type { Viewer } from '../access/viewer';
import type { ViewerContext } from '../context';
import type { Database } from '../db/database';
import type { TaskRow } from '../db/tables/tasks';
import { withGlobalLock, withTaskLock, type Transaction } from '../db/transactions';
import { ApiError } from '../http/api-error';
import { assertCanManage } from './assert-can-manage';

/**
 * Selects the later tasks that `viewer` manages in the series of the row of `tasks` in scope. Drafts and
 * published tasks never change together.
 */
export function selectLaterTasks(viewer: Viewer) {
  return sql`(
    select later.id, later.needs_lead from tasks as later
    where later.series_id = tasks.series_id and later.starts_at > tasks.starts_at
      and later.status in ('draft', 'open', 'full') and (later.status = 'draft') = (tasks.status = 'draft')
      and ${isTaskManagedBy(viewer, 'later')}
  )`;
}

/** The task that a request names and, with `includeLater`, the later tasks of its series. */
interface TaskSelection {
  taskId: string;
  includeLater?: boolean;
}

/** Returns the rows of the selected tasks, earliest first. */
export function listSelectedTasks(
  db: Database,
  viewer: Viewer,
  { taskId, includeLater }: TaskSelection,
): Promise<TaskRow[]> {
  const laterIds = sql`array(
    select later.id from tasks, lateral ${selectLaterTasks(viewer)} as later where tasks.id = ${taskId}
  )`;
  return db
    .selectFrom('tasks')
    .selectAll()
    .where('id', '=', includeLater ? sql<string>`any(${taskId}::uuid || ${laterIds})` : taskId)
    .orderBy('startsAt')
    .execute();
}

/** Runs `work` on the locked rows of `selection`, earliest first. */
export function withSelectionLock<Result>(
  context: ViewerContext,
  selection: TaskSelection,
  work: (tx: Transaction, tasks: TaskRow[]) => Promise<Result>,
): Promise<Result> {
  async function runAuthorized(tx: Transaction, tasks: TaskRow[]) {
    await assertCanManage(tx, context.viewer, tasks);
    return work(tx, tasks);
  }
  if (!selection.includeLater) {
    return withTaskLock(context, selection.taskId, (tx, task) => runAuthorized(tx, [task]));
  }

  return withGlobalLock(context, async (tx) => {
    const tasks = await listSelectedTasks(tx.db, context.viewer, selection);
    if (tasks.length === 0) throw new ApiError('not_found');
    for (const task of tasks) tx.changedTaskIds.add(task.id);
    return runAuthorized(tx, tasks);
  });
}
