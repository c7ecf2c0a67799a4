import { getTranslator } from '@volunteer/core/messages/all-translators';
import type { Context, ViewerContext } from '../context';
import { ApiError } from '../http/api-error';
import { listCalendarEntries } from './list-calendar-entries';
import { renderCalendar } from './render-calendar';

export async function getFeedCalendar(context: Context, token: string): Promise<string> {
  const owner = await context.db
    .selectFrom('calendarFeeds')
    .innerJoin('users', 'users.id', 'calendarFeeds.userId')
    .select(['users.id', 'users.locale'])
    .where('token', '=', token)
    .executeTakeFirstOrThrow(() => new ApiError('not_found'));
  const entries = await listCalendarEntries(context, owner);
  return renderCalendar(entries, {
    t: getTranslator(owner.locale),
    publicUrl: context.settings.PUBLIC_URL,
    isFeed: true,
  });
}

export async function getTaskCalendar(context: ViewerContext, taskId: string): Promise<string> {
  const { viewer, locale, settings } = context;
  const entries = await listCalendarEntries(context, { id: viewer.id, locale });
  const taskEntry = entries.find(
    (entry) => entry.taskId === taskId.toLowerCase() && entry.state !== 'cancelled',
  );
  if (!taskEntry) throw new ApiError('not_found');
  return renderCalendar([taskEntry], {
    t: getTranslator(locale),
    publicUrl: settings.PUBLIC_URL,
    isFeed: false,
  });
}
