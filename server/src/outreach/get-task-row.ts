import type { Locale } from '@volunteer/core/locales';
import type { Database } from '../db/database';
import type { TaskRow } from '../db/tables/tasks';
import { ApiError } from '../http/api-error';

/** Throws `not_found` for a draft too. */
export function getTaskRow(db: Database, taskId: string): Promise<TaskRow> {
  return db
    .selectFrom('tasks')
    .selectAll()
    .where('id', '=', taskId)
    .where('status', '<>', 'draft')
    .executeTakeFirstOrThrow(() => new ApiError('not_found'));
}

export function localizeTitle(task: TaskRow, locale: Locale): TaskRow {
  return { ...task, title: task.titleTranslations[locale] ?? task.title };
}
