import type { Instant } from '@volunteer/core/time/instant';
import type { Context } from '../context';
import type { Database } from '../db/database';

export async function recordSweep({ db, now }: Context): Promise<void> {
  await db
    .insertInto('sweepHeartbeat')
    .values({ completedAt: now })
    .onConflict((conflict) => conflict.column('singleton').doUpdateSet({ completedAt: now }))
    .execute();
}

/** Returns the instant of the last sweep that any server completed without an error, or null before the first. */
export async function getLastSweepAt(db: Database): Promise<Instant | null> {
  const heartbeat = await db.selectFrom('sweepHeartbeat').select('completedAt').executeTakeFirst();
  return heartbeat?.completedAt ?? null;
}
