import type { AnnouncementList } from '@volunteer/core/schemas/outreach';
import { decidePublicText } from '@volunteer/core/tasks/public-text';
import { isTaskActive } from '@volunteer/core/tasks/status';
import { DAY, getMinutesBetween, HOUR } from '@volunteer/core/time/instant';
import { sql } from 'kysely';
import type { ViewerContext } from '../context';
import type { Database } from '../db/database';
import { withTaskLock } from '../db/transactions';
import { ApiError } from '../http/api-error';
import { createNotices, toTaskNotice } from '../notices/create-notices';
import { getPublishedTask } from '../tasks/get-published-task';
import { liveStatuses } from '../tasks/task-columns';
import { localizeTitle } from './localize-title';

const MAX_PER_DAY = 5;
/** Every task reply carries all of the task's announcements. */
const MAX_PER_TASK = 20;
/** The same text within this period is a retry. */
const RETRY_WINDOW_MINUTES = HOUR;

function loadAnnouncements(db: Database, taskId: string) {
  return db
    .selectFrom('announcements')
    .select(['id', 'text', 'createdAt'])
    .where('taskId', '=', taskId)
    .orderBy('createdAt', 'desc')
    .execute();
}

async function listRecipientIds(db: Database, taskId: string, senderId: string): Promise<string[]> {
  const { rows } = await sql<{ userId: string }>`
    select user_id from (
      select user_id from signups where task_id = ${taskId} and status in ${liveStatuses}
      union
      select user_id from pledges where task_id = ${taskId}
    ) as participant
    where user_id is not null and user_id <> ${senderId}
  `.execute(db);
  return rows.map((row) => row.userId);
}

export async function listAnnouncements(
  { db, viewer, locale }: ViewerContext,
  taskId: string,
): Promise<AnnouncementList> {
  return {
    task: localizeTitle(await getPublishedTask(db, taskId), locale),
    recipientCount: (await listRecipientIds(db, taskId, viewer.id)).length,
    items: await loadAnnouncements(db, taskId),
  };
}

export async function sendAnnouncement(
  context: ViewerContext,
  taskId: string,
  text: string,
): Promise<AnnouncementList> {
  await withTaskLock(context, taskId, async (tx, task) => {
    if (!isTaskActive(task)) throw new ApiError('task_not_active');
    const decision = decidePublicText(text);
    if (task.atHome && !decision.ok)
      throw new ApiError(decision.code, { field: 'text', params: decision.params });

    const announcements = await loadAnnouncements(tx.db, taskId);
    const listSentWithin = (minutes: number) =>
      announcements.filter(({ createdAt }) => getMinutesBetween(createdAt, tx.now) < minutes);
    if (listSentWithin(RETRY_WINDOW_MINUTES).some((announcement) => announcement.text === text)) return;
    if (announcements.length >= MAX_PER_TASK)
      throw new ApiError('announcement_task_limit', { params: { maximum: MAX_PER_TASK } });
    if (listSentWithin(DAY).length >= MAX_PER_DAY)
      throw new ApiError('announcement_daily_limit', { params: { maximum: MAX_PER_DAY } });

    await tx.db.insertInto('announcements').values({ taskId, text, createdAt: tx.now }).execute();
    const recipientIds = await listRecipientIds(tx.db, taskId, context.viewer.id);
    createNotices(
      tx,
      recipientIds.map((userId) => ({ userId, ...toTaskNotice(task, 'announcement') })),
    );
  });
  return listAnnouncements(context, taskId);
}
