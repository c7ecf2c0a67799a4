import { sql } from 'kysely';
import type { ViewerContext } from '../context';
import { ApiError } from '../http/api-error';
import { withSelectionLock } from './series';

export async function discardDraft(context: ViewerContext, taskId: string, includeLater?: boolean) {
  return withSelectionLock(context, { taskId, includeLater }, async (tx, tasks) => {
    if (tasks.some((task) => task.status !== 'draft')) throw new ApiError('already_published');
    await sql`delete from tasks where id = any(${tasks.map((task) => task.id)})`.execute(tx.db);
    return { taskCount: tasks.length };
  });
}
