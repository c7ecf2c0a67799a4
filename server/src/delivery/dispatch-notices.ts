import type { NoticeKind, NoticeParams } from '@volunteer/core/notices';
import { sql } from 'kysely';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { toJsonArray } from '../db/json';
import { withTransaction } from '../db/transactions';
import { getNoticePolicy } from '../notices/notice-policy';
import type { Delivery } from './delivery';
import type { PushChannel } from './notifier';
import { qualifiesForSms } from './urgency';
import { selectWorkingDevices } from './working-devices';

const BATCH_SIZE = 1000;

interface PendingNotice {
  id: number;
  kind: NoticeKind;
  params: NoticeParams;
  hasEmail: boolean;
  hasPhone: boolean;
  devices: { deviceId: string; channel: PushChannel }[];
}

export interface QueueEntry {
  delivery: Delivery;
  /** Higher is sooner. */
  priority: number;
}

/** `db` is the transaction that marks the notices as dispatched. */
type Enqueue = (entries: QueueEntry[], db: Database) => Promise<void> | void;

function chooseChannels({ notifier, now }: Context, notice: PendingNotice): Omit<Delivery, 'noticeId'>[] {
  if (notice.devices.length > 0) return notice.devices;
  if (notice.hasEmail && notifier.channels.includes('email')) return [{ channel: 'email' }];

  const canReceiveSms = notice.hasPhone && notifier.channels.includes('sms');
  return canReceiveSms && qualifiesForSms(notice, now) ? [{ channel: 'sms' }] : [];
}

function createQueueEntries(context: Context, notice: PendingNotice): QueueEntry[] {
  // Opt-in notices are created by the thousand, and must not delay an alert or a reminder.
  const priority = getNoticePolicy(notice.kind).optIn ? 0 : 1;
  return chooseChannels(context, notice).map((target) => ({
    delivery: { noticeId: notice.id, ...target },
    priority,
  }));
}

/** Moves one batch from the outbox to `enqueue` in one transaction. Returns whether more may be pending. */
export function dispatchNotices(context: Context, enqueue: Enqueue): Promise<boolean> {
  return withTransaction(context, async (tx) => {
    const { rows: notices } = await sql<PendingNotice>`
      update notices set dispatched = true
      from users
      where users.id = notices.user_id and notices.id = any(array(
        select id from notices where not dispatched
        order by id limit ${sql.lit(BATCH_SIZE)} for no key update skip locked
      ))
      returning notices.id, notices.kind, notices.params,
        users.contact_email is not null as has_email, users.contact_phone is not null as has_phone,
        ${toJsonArray(selectWorkingDevices(context))} as devices
    `.execute(tx.db);

    const entries = notices.flatMap((notice) => createQueueEntries(context, notice));
    if (entries.length > 0) await enqueue(entries, tx.db);
    return notices.length === BATCH_SIZE;
  });
}
