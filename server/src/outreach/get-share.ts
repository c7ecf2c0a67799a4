import { mapLocales } from '@volunteer/core/locales';
import { canShareDetails, composeShareMessage } from '@volunteer/core/outreach/share-message';
import type { Share } from '@volunteer/core/schemas/outreach';
import { isTaskActive } from '@volunteer/core/tasks/status';
import type { ViewerContext } from '../context';
import { ApiError } from '../http/api-error';
import { getPublishedTask } from '../tasks/get-published-task';

export async function getShare({ db, settings, now }: ViewerContext, taskId: string): Promise<Share> {
  const task = await getPublishedTask(db, taskId);
  if (!isTaskActive(task)) throw new ApiError('task_not_active');
  const items = await db
    .selectFrom('itemNeeds')
    .selectAll()
    .where('taskId', '=', taskId)
    .orderBy('position')
    .execute();

  const url = `${settings.PUBLIC_URL}/tasks/${task.id}`;
  return {
    hasDetails: canShareDetails(task),
    messages: mapLocales((locale) => composeShareMessage({ ...task, items, url }, locale, now)),
  };
}
