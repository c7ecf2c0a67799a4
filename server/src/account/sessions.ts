import { sql } from 'kysely';
import type { ViewerContext } from '../context';
import { pageNewestFirst } from '../http/page-newest-first';
import { toPage } from '../http/pagination';

/** Lists the viewer's sessions, newest first. */
export async function listSessions({ db, now, viewer }: ViewerContext, cursor: string | undefined) {
  const query = db
    .selectFrom('sessions')
    .select(['id', 'platform', 'isBrowser', 'createdAt'])
    .select((eb) => [
      eb.fn.coalesce('rotatedAt', 'createdAt').as('lastUsedAt'),
      sql<boolean>`id = ${viewer.sessionId}`.as('isCurrent'),
    ])
    .where('userId', '=', viewer.id)
    .where('expiresAt', '>', now);
  const sessions = await pageNewestFirst(query, ['createdAt', 'id'], cursor);
  return toPage(sessions, (session) => [session.createdAt, session.id]);
}

export async function endOtherSessions({ db, viewer }: ViewerContext): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where('userId', '=', viewer.id)
    .where('id', '<>', viewer.sessionId)
    .execute();
}
