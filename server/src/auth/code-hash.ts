import { computeKeyedHash } from './keyed-hash';

/** There are only a million codes, so an unkeyed hash would hide nothing from a reader of the database. */
export function hashCode(secret: string, requestId: string, code: string): string {
  return computeKeyedHash(secret, 'code', `${requestId}:${code}`);
}
