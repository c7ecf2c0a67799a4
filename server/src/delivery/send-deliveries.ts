import type { Context } from '../context';
import type { Delivery } from './delivery';
import { toDeliveryError, type DeliveryError } from './delivery-error';
import { loadMessages } from './load-messages';
import type { Message, SendResult } from './notifier';
import { recordFailures } from './record-failures';

interface Attempt {
  delivery: Delivery;
  canRetry: boolean;
}

interface Outcome extends SendResult {
  error?: DeliveryError;
}

async function sendMessage(context: Context, message: Message | undefined): Promise<Outcome> {
  if (!message) return {};
  try {
    return await context.notifier.send(message);
  } catch (error) {
    return { error: toDeliveryError(error) };
  }
}

async function saveTickets({ db, now }: Context, results: (Attempt & Outcome)[]): Promise<void> {
  const tickets = results.flatMap(({ ticketId, delivery: { noticeId, deviceId } }) =>
    ticketId && deviceId ? [{ id: ticketId, noticeId, deviceId, sentAt: now }] : [],
  );
  if (tickets.length > 0) await db.insertInto('pushTickets').values(tickets).execute();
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
  await saveTickets(context, finalResults);
  await recordFailures(context, failures);
  return results.filter(needsRetry);
}
