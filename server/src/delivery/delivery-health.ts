import { addMinutes, DAY, type Instant } from '@volunteer/core/time/instant';
import type { Context } from '../context';
import { CHANNELS, type Channel } from './notifier';

const FAILURE_RETENTION_MINUTES = 7 * DAY;
const MAX_FAILURE_GROUP_COUNT = 20;

export function listChannels({ notifier }: Context): { channel: Channel; configured: boolean }[] {
  return CHANNELS.map((channel) => ({ channel, configured: notifier.channels.includes(channel) }));
}

/** Lists the failed sends of the last 7 days, grouped by channel and reason, latest first. */
export function listDeliveryFailures({ db, now }: Context) {
  return db
    .selectFrom('deliveryFailures')
    .select((eb) => [
      'channel',
      'reason',
      eb.fn.countAll<number>().as('count'),
      eb.fn.max<Instant>('failedAt').as('lastFailedAt'),
    ])
    .where('failedAt', '>', addMinutes(now, -FAILURE_RETENTION_MINUTES))
    .groupBy(['channel', 'reason'])
    .orderBy('lastFailedAt', 'desc')
    .limit(MAX_FAILURE_GROUP_COUNT)
    .execute();
}

export async function deleteExpiredFailures({ db, now }: Context): Promise<void> {
  await db
    .deleteFrom('deliveryFailures')
    .where('failedAt', '<=', addMinutes(now, -FAILURE_RETENTION_MINUTES))
    .execute();
}
