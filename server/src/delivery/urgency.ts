import type { NoticeKind, NoticeParams } from '@volunteer/core/notices';
import { DAY, getMinutesBetween, HOUR, isBefore, type Instant } from '@volunteer/core/time/instant';
import { getLondonTime } from '@volunteer/core/time/london';
import { getNoticePolicy } from '../notices/notice-policy';

const QUIET_HOURS = { start: '22:00', end: '07:00' };
const AUDIBLE_WITHIN_MINUTES = 12 * HOUR;
const SMS_WITHIN_MINUTES = DAY;

interface NoticeContent {
  kind: NoticeKind;
  params: NoticeParams;
}

/** Whether the slot in `params`, as it is or as it was before a move, is under way or starts within `minutes`. */
function hasSlotWithin(params: NoticeParams, now: Instant, minutes: number): boolean {
  const slots = [
    { start: params.startsAt, end: params.endsAt },
    { start: params.previousStartsAt, end: params.previousEndsAt },
  ];
  return slots.some(
    ({ start, end }) => start && end && isBefore(now, end) && getMinutesBetween(now, start) <= minutes,
  );
}

export function isSilent({ kind, params }: NoticeContent, now: Instant): boolean {
  if (getNoticePolicy(kind).alert || hasSlotWithin(params, now, AUDIBLE_WITHIN_MINUTES)) return false;
  const time = getLondonTime(now);
  return time >= QUIET_HOURS.start || time < QUIET_HOURS.end;
}

/** SMS is billed per message, so it carries only what cannot wait until the app is next opened. */
export function qualifiesForSms({ kind, params }: NoticeContent, now: Instant): boolean {
  const { alert = false, smsFallback = false } = getNoticePolicy(kind);
  return alert || (smsFallback && hasSlotWithin(params, now, SMS_WITHIN_MINUTES));
}
