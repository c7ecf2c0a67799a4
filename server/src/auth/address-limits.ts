import ipaddr from 'ipaddr.js';
import type { Context } from '../context';
import { ApiError } from '../http/api-error';
import { consumeRateLimit, type RateLimit } from './rate-limits';

// Sized for 100 people who join on one Wi-Fi network within an hour, with resends and typing errors.
const ADDRESS_LIMITS = {
  codeRequest: { name: 'code-request', points: 500, durationSeconds: 3600 },
  smsRequest: { name: 'sms-request', points: 200, durationSeconds: 86_400 },
  codeAttempt: { name: 'code-attempt', points: 1000, durationSeconds: 3600 },
} satisfies Record<string, RateLimit>;

/** An IPv6 subscriber controls a whole /64, so it counts as one address. */
function getNetworkKey(ipAddress: string): string {
  if (!ipaddr.isValid(ipAddress)) return ipAddress;
  return ipaddr.process(ipAddress).toByteArray().slice(0, 8).join('.');
}

export async function enforceAddressLimit(
  context: Context,
  action: keyof typeof ADDRESS_LIMITS,
  ipAddress: string,
): Promise<void> {
  const isAllowed = await consumeRateLimit(context, ADDRESS_LIMITS[action], getNetworkKey(ipAddress));
  if (!isAllowed) throw new ApiError('rate_limited');
}
