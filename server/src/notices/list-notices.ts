import { renderNotice } from '@volunteer/core/notices';
import { noticeIdSchema, type Notice } from '@volunteer/core/schemas/notices';
import { z } from 'zod';
import type { ViewerContext } from '../context';
import { PAGE_SIZE, parseCursor, toPage } from '../http/pagination';
import { selectTaskTitle } from '../tasks/task-title';
import { getNoticePath } from './notice-policy';

const cursorKeySchema = z.tuple([noticeIdSchema]);

/** Lists the viewer's notices, newest first. */
export async function listNotices({ db, viewer, locale }: ViewerContext, cursor?: string) {
  const [beforeId] = parseCursor(cursor, cursorKeySchema) ?? [Number.MAX_SAFE_INTEGER];
  const rows = await db
    .selectFrom('notices')
    .leftJoin('tasks', 'tasks.id', 'notices.taskId')
    .select(['notices.id', 'kind', 'params', 'taskId', 'notices.createdAt', 'readAt'])
    .select(selectTaskTitle(locale).$castTo<string | null>().as('taskTitle'))
    .where('userId', '=', viewer.id)
    .where('notices.id', '<', beforeId)
    .orderBy('notices.id', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();

  const notices = rows.map((row): Notice => ({
    ...row,
    ...renderNotice(row, locale),
    // A suspended account cannot open a task.
    path: viewer.suspended && row.taskId ? null : getNoticePath(row),
  }));
  return toPage(notices, (notice) => [notice.id]);
}
