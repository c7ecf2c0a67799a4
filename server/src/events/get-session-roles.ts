import type { Role } from '@volunteer/core/roles';
import type { Instant } from '@volunteer/core/time/instant';
import { sql } from 'kysely';
import type { Database } from '../db/database';

/** Maps each of `sessionIds` to its user's role, omitting ended sessions and suspended users. */
export async function getSessionRoles(
  db: Database,
  sessionIds: string[],
  now: Instant,
): Promise<Map<string, Role>> {
  const sessions = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['sessions.id', 'users.role'])
    .where(sql<boolean>`sessions.id = any(${sessionIds})`)
    .where('sessions.expiresAt', '>', now)
    .where('users.suspended', '=', false)
    .execute();
  return new Map(sessions.map(({ id, role }) => [id, role]));
}
