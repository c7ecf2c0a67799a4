import type { Instant } from '@volunteer/core/time/instant';
import { createSigner, createVerifier, TokenError } from 'fast-jwt';

const LIFETIME_SECONDS = 15 * 60;
const AUDIENCE = 'api';

export interface SessionClaims {
  userId: string;
  sessionId: string;
}

export interface AccessTokens {
  sign(claims: SessionClaims, now: Instant): string;
  /** Returns null if `token` is malformed, wrongly signed or expired at `now`. */
  verify(token: string, now: Instant): SessionClaims | null;
}

function toEpochSeconds(instant: Instant): number {
  return Math.floor(Date.parse(instant) / 1000);
}

export function createAccessTokens(secret: string): AccessTokens {
  const signToken = createSigner({ key: secret, algorithm: 'HS256' });
  // The library would check the expiry against the system clock instead of `now`.
  const verifyToken = createVerifier({
    key: secret,
    algorithms: ['HS256'],
    allowedAud: AUDIENCE,
    requiredClaims: ['sub', 'sid', 'aud', 'exp'],
    ignoreExpiration: true,
  });

  return {
    sign({ userId, sessionId }, now) {
      const iat = toEpochSeconds(now);
      return signToken({ sub: userId, sid: sessionId, aud: AUDIENCE, iat, exp: iat + LIFETIME_SECONDS });
    },
    verify(token, now) {
      try {
        const { sub, sid, exp } = verifyToken(token) as { sub: string; sid: string; exp: number };
        return exp > toEpochSeconds(now) ? { userId: sub, sessionId: sid } : null;
      } catch (error) {
        if (error instanceof TokenError) return null;
        throw error;
      }
    },
  };
}
