import { CHANNELS, type Channel, type DeliveryStatus } from '@volunteer/core/schemas/delivery';
import { addMinutes, DAY } from '@volunteer/core/time/instant';
import { sql } from 'kysely';
import type { Context } from '../context';
import { selectRow, toJsonArray } from '../db/json';

const FAILURE_RETENTION_MINUTES = 7 * DAY;
const MAX_FAILURE_GROUP_COUNT = 20;

/** Reports on each channel, and groups the failed sends of the last 7 days by channel and reason. */
export function getDeliveryStatus({ db, now, notifier }: Context): Promise<DeliveryStatus> {
  const isRecent = sql`failed_at > ${addMinutes(now, -FAILURE_RETENTION_MINUTES)}`;
  const channels = sql`
    select channel, channel = any(${notifier.channels}) as configured, to_instant(last_sent_at) as "lastSentAt",
      (select count(*) from delivery_failures where channel = known.channel and ${isRecent}) as "failureCount"
    from unnest(${CHANNELS}::text[]) with ordinality as known (channel, position)
    left join channel_activity using (channel) order by position`;
  const failures = sql`
    select channel, reason, count(*), to_instant(max(failed_at)) as "lastFailedAt"
    from delivery_failures where ${isRecent}
    group by channel, reason order by max(failed_at) desc limit ${MAX_FAILURE_GROUP_COUNT}`;
  return selectRow(
    db,
    sql<DeliveryStatus>`select ${toJsonArray(channels)} as channels, ${toJsonArray(failures)} as failures`,
  );
}

/** Records that the provider of `channel` accepted a message. */
export async function recordSuccess(
  { db, now }: Pick<Context, 'db' | 'now'>,
  channel: Channel,
): Promise<void> {
  await db
    .insertInto('channelActivity')
    .values({ channel, lastSentAt: now })
    .onConflict((conflict) => conflict.column('channel').doUpdateSet({ lastSentAt: now }))
    .execute();
}

export async function deleteExpiredFailures({ db, now }: Context): Promise<void> {
  await db
    .deleteFrom('deliveryFailures')
    .where('failedAt', '<=', addMinutes(now, -FAILURE_RETENTION_MINUTES))
    .execute();
}
