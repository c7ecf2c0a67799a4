import { getMinutesBetween } from '@volunteer/core/time/instant';
import type { Context } from '../context';

/** The sweep runs every minute. */
const STALL_THRESHOLD_MINUTES = 5;

export async function recordSweep({ db, now }: Context): Promise<void> {
  await db
    .insertInto('sweepHeartbeat')
    .values({ completedAt: now })
    .onConflict((conflict) => conflict.column('singleton').doUpdateSet({ completedAt: now }))
    .execute();
}

/** Before the first sweep of a new installation, the threshold counts from `serverStartedAt`. */
export async function getSweepStatus({ db, now, serverStartedAt }: Context) {
  const heartbeat = await db.selectFrom('sweepHeartbeat').select('completedAt').executeTakeFirst();
  const lastSweepAt = heartbeat?.completedAt ?? null;
  const isStalled = getMinutesBetween(lastSweepAt ?? serverStartedAt, now) > STALL_THRESHOLD_MINUTES;
  return { lastSweepAt, isStalled };
}
