import { areHashesEqual, computeKeyedHash } from './keyed-hash';

interface RefreshClaims {
  sessionId: string;
  /** Counts the tokens issued for the session. */
  generation: number;
}

/** The token is signed instead of stored, so every earlier token of a session stays recognisable. */
export function signRefreshToken(secret: string, { sessionId, generation }: RefreshClaims): string {
  const payload = `${sessionId}.${generation}`;
  return `${payload}.${computeKeyedHash(secret, 'refresh-token', payload)}`;
}

/** Returns null unless `token` was signed with `secret`. */
export function verifyRefreshToken(secret: string, token: string): RefreshClaims | null {
  const [sessionId = '', generation] = token.split('.');
  const claims = { sessionId, generation: Number(generation) };
  return areHashesEqual(token, signRefreshToken(secret, claims)) ? claims : null;
}
