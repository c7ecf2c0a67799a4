import { sql } from 'kysely';
import type { ViewerContext } from '../context';
import { instantAndIdKey, PAGE_SIZE, parseCursor, toPage } from '../http/pagination';

/** Lists the viewer's sessions, newest first. */
export async function listSessions({ db, now, viewer }: ViewerContext, cursor: string | undefined) {
  const key = parseCursor(cursor, instantAndIdKey);
  const sessions = await db
    .selectFrom('sessions')
    .select(['id', 'platform', 'isBrowser', 'createdAt'])
    .select((eb) => [
      eb.fn.coalesce('rotatedAt', 'createdAt').as('lastUsedAt'),
      sql<boolean>`id = ${viewer.sessionId}`.as('isCurrent'),
    ])
    .where('userId', '=', viewer.id)
    .where('expiresAt', '>', now)
    .where(key ? sql<boolean>`(created_at, id) < (${key[0]}, ${key[1]})` : sql.lit(true))
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  return toPage(sessions, (session) => [session.createdAt, session.id]);
}

export async function endOtherSessions({ db, viewer }: ViewerContext): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where('userId', '=', viewer.id)
    .where('id', '<>', viewer.sessionId)
    .execute();
}
