import type { Services } from '../context';
import { consumeRateLimit, refundRateLimit } from './rate-limits';

interface BudgetOptions {
  /** Safety alerts are counted separately, so that requests for sign-in codes cannot block them. */
  budget: 'alerts' | 'general';
  /** Thrown instead of calling `send` once `SMS_DAILY_BUDGET` messages have been sent. */
  exhaustedError: Error;
}

/** Counts one `send` against the daily budget, unless it fails. */
export async function withSmsBudget<Result>(
  services: Services,
  { budget, exhaustedError }: BudgetOptions,
  send: () => Promise<Result>,
): Promise<Result> {
  const limit = { name: 'sms-budget', points: services.settings.SMS_DAILY_BUDGET, durationSeconds: 86_400 };
  if (!(await consumeRateLimit(services, limit, budget))) {
    services.logger.warn({ budget }, 'SMS_DAILY_BUDGET is exhausted');
    throw exhaustedError;
  }
  try {
    return await send();
  } catch (error) {
    await refundRateLimit(services, limit, budget);
    throw error;
  }
}
