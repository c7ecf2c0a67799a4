import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Context } from '../context';
import { computeKeyedHash } from './keyed-hash';

export interface RateLimit {
  name: string;
  /** The number of calls allowed per key in each window. */
  points: number;
  durationSeconds: number;
}

type LimiterContext = Pick<Context, 'pool' | 'settings'>;

/** The state is in PostgreSQL, so a limiter is only its configuration and costs nothing to create. */
function createLimiter({ pool }: LimiterContext, limit: RateLimit): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.points,
    duration: limit.durationSeconds,
  });
}

function hashKey({ settings }: LimiterContext, key: string): string {
  return computeKeyedHash(settings.SECRET, 'rate-limit', key);
}

/**
 * Counts one call by `key`, which is stored only as a keyed hash. Returns false if `limit` is exceeded.
 * Uses the system clock and its own connection, so it must not be called inside a transaction.
 */
export async function consumeRateLimit(context: LimiterContext, limit: RateLimit, key: string) {
  try {
    await createLimiter(context, limit).consume(hashKey(context, key));
    return true;
  } catch (error) {
    if (error instanceof RateLimiterRes) return false;
    throw error;
  }
}

/** Reverses one `consumeRateLimit`. */
export async function refundRateLimit(context: LimiterContext, limit: RateLimit, key: string) {
  await createLimiter(context, limit).reward(hashKey(context, key));
}
