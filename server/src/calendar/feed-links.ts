import { randomBytes } from 'node:crypto';
import type { CalendarFeed } from '@volunteer/core/schemas/outreach';
import type { ViewerContext } from '../context';

const TOKEN_BYTES = 24;

export async function getFeedLink({ db, viewer, settings }: ViewerContext): Promise<CalendarFeed> {
  const feed = await db
    .selectFrom('calendarFeeds')
    .select('token')
    .where('userId', '=', viewer.id)
    .executeTakeFirst();
  return { url: feed ? `${settings.PUBLIC_URL}/api/calendar/${feed.token}/tasks.ics` : null };
}

/** Keeps an existing link, so that a retry does not break a subscription. */
export async function createFeedLink(context: ViewerContext): Promise<CalendarFeed> {
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  await context.db
    .insertInto('calendarFeeds')
    .values({ userId: context.viewer.id, token, createdAt: context.now })
    .onConflict((conflict) => conflict.column('userId').doNothing())
    .execute();
  return getFeedLink(context);
}

export async function revokeFeedLink({ db, viewer }: ViewerContext): Promise<CalendarFeed> {
  await db.deleteFrom('calendarFeeds').where('userId', '=', viewer.id).execute();
  return { url: null };
}
