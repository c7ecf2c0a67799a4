import { sql } from 'kysely';
import { isTaskManagedBy } from '../access/permissions';
import type { Viewer } from '../access/viewer';
import type { ViewerContext } from '../context';
import type { TaskRow } from '../db/tables/tasks';
import { withGlobalLock, withTaskLock, type Transaction } from '../db/transactions';
import { assertCanManage } from './assertions';

/**
 * Selects the later tasks that `viewer` manages in the series of the row of `tasks` in scope. Drafts and
 * published tasks never change together.
 */
export function selectLaterTasks(viewer: Viewer) {
  return sql<{ id: string }>`(
    select later.id from tasks as later
    where later.series_id = tasks.series_id and later.starts_at > tasks.starts_at
      and later.status in ('draft', 'open', 'full') and (later.status = 'draft') = (tasks.status = 'draft')
      and ${isTaskManagedBy(viewer, 'later')}
  )`;
}

/** The task that a request names, and the later tasks that it also applies to. */
export interface TaskSelection {
  taskId: string;
  laterIds: string[];
}

export async function selectTasks(
  { db, viewer }: ViewerContext,
  taskId: string,
  includeLater = false,
): Promise<TaskSelection> {
  if (!includeLater) return { taskId, laterIds: [] };
  const { rows } = await sql<{ id: string }>`
    select later.id from tasks, lateral ${selectLaterTasks(viewer)} as later where tasks.id = ${taskId}
  `.execute(db);
  return { taskId, laterIds: rows.map((row) => row.id) };
}

/** Runs `work` on the locked rows of `selection`, earliest first. */
export function withSelectionLock<Result>(
  context: ViewerContext,
  { taskId, laterIds }: TaskSelection,
  work: (tx: Transaction, tasks: TaskRow[]) => Promise<Result>,
): Promise<Result> {
  async function runAuthorized(tx: Transaction, tasks: TaskRow[]) {
    await assertCanManage(tx, context.viewer, tasks);
    return work(tx, tasks);
  }
  if (laterIds.length === 0) return withTaskLock(context, taskId, (tx, task) => runAuthorized(tx, [task]));

  return withGlobalLock(context, async (tx) => {
    const tasks = await tx.db
      .selectFrom('tasks')
      .selectAll()
      .where(sql<boolean>`id = any(${[taskId, ...laterIds]})`)
      .orderBy('startsAt')
      .execute();
    for (const task of tasks) tx.changedTaskIds.add(task.id);
    return runAuthorized(tx, tasks);
  });
}
