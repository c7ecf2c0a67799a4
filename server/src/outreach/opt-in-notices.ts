import { addMinutes, DAY, type Instant } from '@volunteer/core/time/instant';
import { sql } from 'kysely';
import type { Transaction } from '../db/transactions';
import { createNotices, type NewNotice } from '../notices/create-notices';

/** Expects the table `outreach_recipients` in scope. */
export function hasReachedDailyLimit(now: Instant) {
  return sql<boolean>`outreach_recipients.last_sent_at > ${addMinutes(now, -DAY)}`;
}

/** Creates each of `notices`, one per user, unless its user has had an opt-in notice in the last 24 hours. */
export async function createOptInNotices(
  tx: Transaction,
  notices: (NewNotice & { userId: string })[],
): Promise<void> {
  if (notices.length === 0) return;
  // The upsert enforces the limit between concurrent transactions, and its order prevents a deadlock.
  const { rows } = await sql<{ userId: string }>`
    insert into outreach_recipients (user_id, last_sent_at)
    select user_id, ${tx.now} from unnest(${notices.map((notice) => notice.userId)}::uuid[]) as user_id
    order by user_id
    on conflict (user_id) do update set last_sent_at = excluded.last_sent_at
      where not ${hasReachedDailyLimit(tx.now)}
    returning user_id
  `.execute(tx.db);
  const recipientIds = new Set(rows.map((row) => row.userId));
  createNotices(
    tx,
    notices.filter((notice) => recipientIds.has(notice.userId)),
  );
}
