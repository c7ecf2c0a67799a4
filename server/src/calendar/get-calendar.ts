import { getTranslator } from '@volunteer/core/messages/all-translators';
import type { EventLinkQuery } from '@volunteer/core/schemas/outreach';
import type { Context } from '../context';
import { ApiError } from '../http/api-error';
import { isEventLinkValid } from './event-links';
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

export async function getEventCalendar(context: Context, query: EventLinkQuery): Promise<string> {
  if (!isEventLinkValid(context, query)) throw new ApiError('not_found');
  const owner = await context.db
    .selectFrom('users')
    .select(['id', 'locale'])
    .where('id', '=', query.userId)
    .executeTakeFirstOrThrow(() => new ApiError('not_found'));

  const entries = await listCalendarEntries(context, owner);
  const taskEntry = entries.find((entry) => entry.taskId === query.taskId && entry.state !== 'cancelled');
  if (!taskEntry) throw new ApiError('not_found');
  return renderCalendar([taskEntry], {
    t: getTranslator(owner.locale),
    publicUrl: context.settings.PUBLIC_URL,
    isFeed: false,
  });
}
