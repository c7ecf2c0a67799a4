import type { FastifyReply } from 'fastify';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { ApiError } from '../http/api-error';

/** Everyone on one hall's Wi-Fi shares an address. */
const ADDRESS_LIMIT_FACTOR = 10;

/**
 * Limits requests per `userId`, or per address without one. It counts in this server's memory, so that a
 * rejected request costs no query.
 */
export function createRateLimit(requestsPerMinute: number) {
  const personLimiter = new RateLimiterMemory({ points: requestsPerMinute, duration: 60 });
  const addressLimiter = new RateLimiterMemory({
    points: requestsPerMinute * ADDRESS_LIMIT_FACTOR,
    duration: 60,
  });

  return async (reply: FastifyReply, userId: string | undefined): Promise<void> => {
    const limiter = userId ? personLimiter : addressLimiter;
    const { consumedPoints, msBeforeNext } = await limiter.penalty(userId ?? reply.request.ip);
    if (consumedPoints <= limiter.points) return;

    void reply.header('retry-after', Math.ceil(msBeforeNext / 1000));
    throw new ApiError('rate_limited');
  };
}
