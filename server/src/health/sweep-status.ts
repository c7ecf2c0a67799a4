import type { Instant } from '@volunteer/core/time/instant';
import type { Context } from '../context';
import { getLastSweepAt } from '../delivery/sweep-heartbeat';

/** The sweep runs every minute. */
const STALL_THRESHOLD_MS = 5 * 60_000;

/** Before the first sweep of a new installation, the threshold counts from `serverStartedAt`. */
export async function getSweepStatus({ db, now }: Context, serverStartedAt: Instant) {
  const lastSweepAt = await getLastSweepAt(db);
  const isStalled = Date.parse(now) - Date.parse(lastSweepAt ?? serverStartedAt) > STALL_THRESHOLD_MS;
  return { lastSweepAt, isStalled };
}
