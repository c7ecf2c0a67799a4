import type { ReminderKind } from '@volunteer/core/signups/reminders';
import { addMinutes, DAY, getEarlier, getLater, HOUR, type Instant } from '@volunteer/core/time/instant';
import { getDayStart, getLondonDay } from '@volunteer/core/time/london';

// A day-before reminder can fall due just before midnight or, on a 25-hour day, just after it.
const MIN_LIFETIME_MINUTES = 15;

/**
 * Returns the instant from which a delayed reminder is dropped. The two lifetimes never overlap, so after
 * an outage at most one reminder is sent.
 */
export function getReminderExpiry(kind: ReminderKind, slotStart: Instant): Instant {
  if (kind === 'two_hours') return slotStart;
  const slotDayStart = getDayStart(getLondonDay(slotStart));
  const earliestExpiry = addMinutes(slotStart, MIN_LIFETIME_MINUTES - DAY);
  return getEarlier(getLater(slotDayStart, earliestExpiry), addMinutes(slotStart, -2 * HOUR));
}
