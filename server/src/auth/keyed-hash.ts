import { createHmac, timingSafeEqual } from 'node:crypto';

type HashPurpose = 'calendar-event' | 'code' | 'contact' | 'rate-limit' | 'refresh-token';

/** `purpose` separates the uses of one secret, so that a hash made for one is useless for another. */
export function computeKeyedHash(secret: string, purpose: HashPurpose, value: string): string {
  return createHmac('sha256', secret).update(`${purpose}:${value}`).digest('base64url');
}

/** Compares in constant time. */
export function areHashesEqual(left: string, right: string): boolean {
  const [leftBytes, rightBytes] = [Buffer.from(left), Buffer.from(right)];
  return leftBytes.length === rightBytes.length && timingSafeEqual(leftBytes, rightBytes);
}
