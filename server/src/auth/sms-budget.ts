import type { Services } from '../context';
import { consumeRateLimit, refundRateLimit, type RateLimit } from './rate-limits';

const BUDGET_KEY = 'all';

function getBudget({ settings }: Services): RateLimit {
  return { name: 'sms-budget', points: settings.SMS_DAILY_BUDGET, durationSeconds: 86_400 };
}

/** Counts one code or notice against `SMS_DAILY_BUDGET`. Returns false if the budget is exhausted. */
export async function consumeSmsBudget(services: Services): Promise<boolean> {
  const isAllowed = await consumeRateLimit(services, getBudget(services), BUDGET_KEY);
  if (!isAllowed) services.logger.warn('SMS_DAILY_BUDGET is exhausted');
  return isAllowed;
}

/** Reverses `consumeSmsBudget` for a message that the provider did not accept. */
export function refundSmsBudget(services: Services): Promise<void> {
  return refundRateLimit(services, getBudget(services), BUDGET_KEY);
}
