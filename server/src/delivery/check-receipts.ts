import { addMinutes, DAY } from '@volunteer/core/time/instant';
import { sql } from 'kysely';
import type { Context } from '../context';
import type { DeliveryTables } from '../db/tables/delivery';
import { recordFailures } from './record-failures';

// Expo has a receipt about 15 minutes after a send, and keeps it for a day.
const RECEIPT_DELAY_MINUTES = 15;
const RECEIPT_LIFETIME_MINUTES = DAY;
const BATCH_SIZE = 1000;

async function applyReceipts(context: Context, tickets: DeliveryTables['pushTickets'][]): Promise<void> {
  const receipts = await context.notifier.getReceipts(tickets.map((ticket) => ticket.id));
  const errorsByTicketId = new Map(receipts.map(({ ticketId, error }) => [ticketId, error]));
  const failures = tickets.flatMap(({ id, noticeId, deviceId }) => {
    const error = errorsByTicketId.get(id);
    return error ? [{ channel: 'expo' as const, noticeId, deviceId, error }] : [];
  });
  await recordFailures(context, failures);
  await sql`delete from push_tickets where id = any(${[...errorsByTicketId.keys()]})`.execute(context.db);
}

/** Reads the receipts of earlier Expo pushes, which is where an uninstalled app is usually reported. */
export async function checkReceipts(context: Context): Promise<void> {
  const { db, now } = context;
  await db
    .deleteFrom('pushTickets')
    .where('sentAt', '<=', addMinutes(now, -RECEIPT_LIFETIME_MINUTES))
    .execute();

  let afterId: string | undefined = '';
  while (afterId !== undefined) {
    const tickets: DeliveryTables['pushTickets'][] = await db
      .selectFrom('pushTickets')
      .selectAll()
      .where('sentAt', '<=', addMinutes(now, -RECEIPT_DELAY_MINUTES))
      .where('id', '>', afterId)
      .orderBy('id')
      .limit(BATCH_SIZE)
      .execute();
    if (tickets.length > 0) await applyReceipts(context, tickets);
    afterId = tickets.at(-1)?.id;
  }
}
