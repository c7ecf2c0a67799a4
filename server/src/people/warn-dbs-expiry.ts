import { DBS_WARNING_DAYS, FIRST_DBS_WARNING_DAYS } from '@volunteer/core/safeguarding/dbs';
import { addDays, getLondonDay, type Day } from '@volunteer/core/time/london';
import { sql } from 'kysely';
import type { Context } from '../context';
import { withTransaction } from '../db/transactions';
import { createNotices, notifyCoordinators } from '../notices/create-notices';

/** Sends each warning once. After an outage, only the most urgent one that is due is sent. */
export function warnDbsExpiry(context: Context): Promise<void> {
  const today = getLondonDay(context.now);
  return withTransaction(context, async (tx) => {
    const { rows: newWarnings } = await sql<{ userId: string; expiry: Day }>`
      insert into dbs_expiry_warnings (user_id, expiry, threshold_days)
      select id, dbs_expiry,
        (select min(days) from unnest(${DBS_WARNING_DAYS}::int[]) as days where days >= dbs_expiry - ${today}::date)
      from users
      where dbs_verified and not suspended and dbs_expiry between ${today} and ${addDays(today, FIRST_DBS_WARNING_DAYS)}
      order by id
      on conflict do nothing
      returning user_id, expiry
    `.execute(tx.db);

    createNotices(
      tx,
      newWarnings.map(({ userId, expiry }) => ({ userId, kind: 'dbs_expiring', params: { day: expiry } })),
    );
    // The notice names nobody, so checks that expire on the same day share one.
    const expiryDays = new Set(newWarnings.map((warning) => warning.expiry));
    await notifyCoordinators(
      tx,
      [...expiryDays].map((day) => ({ kind: 'dbs_renewal_due', params: { day } })),
    );
  });
}
