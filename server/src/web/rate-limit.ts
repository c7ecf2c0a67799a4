import type { FastifyRequest } from 'fastify';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { getBearerToken } from '../access/access-control';
import type { Services } from '../context';
import type { Api } from '../http/api';
import { ApiError } from '../http/api-error';

/** Everyone on one hall's Wi-Fi shares an address. */
const ADDRESS_LIMIT_FACTOR = 10;

/**
 * Limits requests per person, or per address without a valid token. It counts in this server's memory and
 * must be registered before access control, so that a rejected request costs no query.
 */
export function registerRateLimit(api: Api, { settings, accessTokens, clock }: Services): void {
  const points = settings.RATE_LIMIT_PER_MINUTE;
  const personLimiter = new RateLimiterMemory({ points, duration: 60 });
  const addressLimiter = new RateLimiterMemory({ points: points * ADDRESS_LIMIT_FACTOR, duration: 60 });

  function selectLimiter(request: FastifyRequest) {
    const claims = accessTokens.verify(getBearerToken(request), clock.getNow());
    return claims
      ? { limiter: personLimiter, key: claims.userId }
      : { limiter: addressLimiter, key: request.ip };
  }

  api.addHook('onRequest', async (request, reply) => {
    const { limiter, key } = selectLimiter(request);
    const { consumedPoints, msBeforeNext } = await limiter.penalty(key);
    if (consumedPoints <= limiter.points) return;

    void reply.header('retry-after', Math.ceil(msBeforeNext / 1000)).header('x-server-time', clock.getNow());
    throw new ApiError('rate_limited');
  });
}
