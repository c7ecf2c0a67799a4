import type { Locale } from '@volunteer/core/locales';
import { renderNotice, type NoticeKind, type NoticeParams } from '@volunteer/core/notices';
import type { Channel } from '@volunteer/core/schemas/delivery';
import { addMinutes, DAY, getMinutesBetween, isBefore, type Instant } from '@volunteer/core/time/instant';
import { sql } from 'kysely';
import type { Context } from '../context';
import { getNoticePath, getNoticePolicy } from '../notices/notice-policy';
import { getUnsubscribeLinks } from '../outreach/unsubscribe';
import { getReminderExpiry } from '../reminders/reminder-expiry';
import { isListed } from '../tasks/matching';
import type { Delivery } from './delivery';
import type { Message, WebPushKeys } from './notifier';
import { isSilent } from './urgency';

interface MessageRow {
  deliveryIndex: number;
  channel: Channel;
  address: string | null;
  keys: WebPushKeys | null;
  userId: string;
  locale: Locale;
  noticeId: number;
  kind: NoticeKind;
  params: NoticeParams;
  taskId: string | null;
  signupId: string | null;
  /** Null unless the signup is still confirmed. */
  confirmedSlotStart: Instant | null;
  /** The task's start, if this is a pledge reminder and the reader still has something to bring. */
  pledgeDueAt: Instant | null;
  /** Null unless the task still needs volunteers or items. */
  listedUntil: Instant | null;
  /** Null unless the reader is subscribed to help requests or digests. */
  unsubscribeToken: string | null;
}

/** Returns the instant from which the notice is not worth sending, or null if it no longer applies. */
function getExpiry(row: MessageRow, now: Instant): Instant | null {
  const { kind, params, confirmedSlotStart, pledgeDueAt } = row;
  switch (kind) {
    case 'day_before':
    case 'two_hours':
      return confirmedSlotStart === params.startsAt ? getReminderExpiry(kind, confirmedSlotStart) : null;
    case 'pledge_due':
      return pledgeDueAt === params.startsAt ? pledgeDueAt : null;
    case 'help_needed':
    case 'items_needed':
    case 'place_opened':
      return row.listedUntil;
    default:
      return addMinutes(now, DAY);
  }
}

function createMessage({ now, settings }: Context, row: MessageRow): Message | undefined {
  const expiresAt = getExpiry(row, now);
  if (row.address === null || expiresAt === null || !isBefore(now, expiresAt)) return undefined;

  const { alert, optIn } = getNoticePolicy(row.kind);
  const { unsubscribeToken } = row;
  if (optIn && unsubscribeToken === null) return undefined;
  return {
    channel: row.channel,
    to: row.address,
    keys: row.keys ?? undefined,
    locale: row.locale,
    ...renderNotice(row, row.locale),
    data: {
      path: getNoticePath(row) ?? '/inbox',
      noticeId: row.noticeId,
      taskId: row.taskId ?? undefined,
      signupId: row.signupId ?? undefined,
    },
    silent: isSilent(row, now),
    isAlert: alert,
    ttlSeconds: Math.ceil(getMinutesBetween(now, expiresAt) * 60),
    unsubscribe:
      optIn && unsubscribeToken ? getUnsubscribeLinks(settings.PUBLIC_URL, unsubscribeToken) : undefined,
  };
}

/**
 * Returns the message of each delivery, in order. It is undefined if the account, contact or device has
 * been deleted since dispatch, or if the notice no longer applies.
 */
export async function loadMessages(
  context: Context,
  deliveries: Delivery[],
): Promise<(Message | undefined)[]> {
  const { rows } = await sql<MessageRow>`
    select delivery.position - 1 as delivery_index, delivery.channel, delivery.notice_id,
      case delivery.channel
        when 'email' then users.contact_email when 'sms' then users.contact_phone else push_devices.address
      end as address,
      push_devices.keys, users.locale,
      notices.user_id, notices.kind, notices.params, notices.task_id, notices.signup_id,
      (
        select case when status = 'confirmed' then slot_start end from signups where id = notices.signup_id
      ) as confirmed_slot_start,
      case when notices.kind = 'pledge_due' then (
        select min(tasks.starts_at) from pledges join tasks on tasks.id = pledges.task_id
        where pledges.user_id = notices.user_id and pledges.task_id = notices.task_id and not pledges.received
      ) end as pledge_due_at,
      (
        select listed_until from tasks where id = notices.task_id and ${isListed(context.now, sql.lit(false))}
      ) as listed_until,
      (
        select unsubscribe_token from outreach_recipients
        where user_id = users.id and users.alert_preference <> 'none'
      ) as unsubscribe_token
    from unnest(
      ${deliveries.map((delivery) => delivery.noticeId)}::bigint[],
      ${deliveries.map((delivery) => delivery.channel)}::text[],
      ${deliveries.map((delivery) => delivery.deviceId)}::uuid[]
    ) with ordinality as delivery (notice_id, channel, device_id, position)
    join notices on notices.id = delivery.notice_id
    join users on users.id = notices.user_id
    left join push_devices on push_devices.id = delivery.device_id
  `.execute(context.db);

  const messagesByIndex = new Map(rows.map((row) => [row.deliveryIndex, createMessage(context, row)]));
  return deliveries.map((_delivery, index) => messagesByIndex.get(index));
}
