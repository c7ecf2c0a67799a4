import type { Database } from '../db/database';
import { ApiError } from '../http/api-error';

/** Throws `not_found` for a draft too, because drafts are private. */
export function getPublishedTask(db: Database, taskId: string) {
  return db
    .selectFrom('tasks')
    .selectAll()
    .where('id', '=', taskId)
    .where('status', '<>', 'draft')
    .executeTakeFirstOrThrow(() => new ApiError('not_found'));
}
