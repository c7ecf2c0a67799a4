import { SESSION_LIFETIME_DAYS } from '@volunteer/core/accounts/retention';
import { addMinutes, DAY, isBefore } from '@volunteer/core/time/instant';
import type { Context } from '../context';
import { ApiError } from '../http/api-error';
import { issueCredentials, type Credentials } from './credentials';
import { verifyRefreshToken } from './refresh-tokens';

/** Refreshes within this interval get the same token, so concurrent tabs cannot invalidate each other. */
const ROTATION_INTERVAL_MINUTES = 0.5;

/**
 * Two tokens of a session are valid: the latest, and the one exchanged for it, whose reply may have been
 * lost. Using either invalidates the other. Any other token is a copy, and ends the session.
 */
export async function refreshSession(context: Context, refreshToken: string): Promise<Credentials> {
  const { now } = context;
  const claims = verifyRefreshToken(context.settings.SECRET, refreshToken);
  if (!claims) throw new ApiError('unauthenticated');

  const refreshedSession = await context.db.transaction().execute(async (db) => {
    const session = await db
      .selectFrom('sessions')
      .selectAll()
      .where('id', '=', claims.sessionId)
      .where('expiresAt', '>', now)
      .forUpdate()
      .executeTakeFirst();
    if (!session) return undefined;

    if (![session.generation, session.exchangedGeneration].includes(claims.generation)) {
      await db.deleteFrom('sessions').where('id', '=', session.id).execute();
      return undefined;
    }
    if (session.rotatedAt && isBefore(now, addMinutes(session.rotatedAt, ROTATION_INTERVAL_MINUTES))) {
      return session;
    }
    return db
      .updateTable('sessions')
      .set({
        generation: session.generation + 1,
        exchangedGeneration: claims.generation,
        rotatedAt: now,
        expiresAt: addMinutes(now, SESSION_LIFETIME_DAYS * DAY),
      })
      .where('id', '=', session.id)
      .returningAll()
      .executeTakeFirst();
  });
  if (!refreshedSession) throw new ApiError('unauthenticated');
  return issueCredentials(context, refreshedSession);
}
