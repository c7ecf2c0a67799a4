import { withSmsBudget } from '../auth/sms-budget';
import type { Context } from '../context';
import type { Delivery } from './delivery';
import { DeliveryError, toDeliveryError } from './delivery-error';
import { recordSuccess } from './delivery-status';
import { loadMessages } from './load-messages';
import type { Message, SendResult } from './notifier';
import { recordFailures } from './record-failures';

interface Attempt {
  delivery: Delivery;
  canRetry: boolean;
}

/** Neither field is set if there was nothing to send. */
interface Outcome {
  sent?: SendResult;
  error?: DeliveryError;
}

function sendWithinSmsBudget(context: Context, message: Message): Promise<SendResult> {
  const budget = message.isAlert ? 'alerts' : 'general';
  const exhaustedError = new DeliveryError('permanent', 'SMS_DAILY_BUDGET exhausted');
  return withSmsBudget(context, { budget, exhaustedError }, () => context.notifier.send(message));
}

async function sendMessage(context: Context, message: Message | undefined): Promise<Outcome> {
  if (!message) return {};
  try {
    if (message.channel === 'sms') return { sent: await sendWithinSmsBudget(context, message) };
    return { sent: await context.notifier.send(message) };
  } catch (error) {
    return { error: toDeliveryError(error) };
  }
}

async function recordSuccesses(context: Context, results: (Attempt & Outcome)[]): Promise<void> {
  const tickets = results.flatMap(({ sent, delivery: { noticeId, deviceId } }) =>
    sent?.ticketId && deviceId ? [{ id: sent.ticketId, noticeId, deviceId, sentAt: context.now }] : [],
  );
  if (tickets.length > 0) await context.db.insertInto('pushTickets').values(tickets).execute();

  const channels = new Set(results.filter(({ sent }) => sent).map(({ delivery }) => delivery.channel));
  for (const channel of channels) await recordSuccess(context, channel);
}

function needsRetry({ error, canRetry }: Attempt & Outcome): boolean {
  return error?.kind === 'transient' && canRetry;
}

/** Sends `attempts` concurrently and independently, and returns those that must be retried. */
export async function sendDeliveries<Job extends Attempt>(context: Context, attempts: Job[]): Promise<Job[]> {
  const sorted = attempts.toSorted((left, right) => left.delivery.noticeId - right.delivery.noticeId);
  const deliveries = sorted.map((attempt) => attempt.delivery);
  const messages = await loadMessages(context, deliveries);
  const results = await Promise.all(
    sorted.map(async (attempt, index) => ({ ...attempt, ...(await sendMessage(context, messages[index])) })),
  );

  const finalResults = results.filter((result) => !needsRetry(result));
  const failures = finalResults.flatMap(({ delivery, error }) => (error ? [{ ...delivery, error }] : []));
  await recordSuccesses(context, finalResults);
  await recordFailures(context, failures);
  return results.filter(needsRetry);
}
