import { addMinutes, DAY, getEarlier, isAfter, type Instant } from '../time/instant';
import { getDayStart, getLondonDay } from '../time/london';
import { CLOSE_AFTER_MINUTES } from './attendance';
import type { Slot } from './slot';

/** A slot has a today card if it ended today, is under way or starts within 24 hours. */
export function getTodayWindow(now: Instant): { endsAfter: Instant; startsBy: Instant } {
  return {
    // A slot that ended just before midnight still needs its finish button.
    endsAfter: getEarlier(getDayStart(getLondonDay(now)), addMinutes(now, -CLOSE_AFTER_MINUTES)),
    startsBy: addMinutes(now, DAY),
  };
}

export function isInTodayWindow({ slotStart, slotEnd }: Slot, now: Instant): boolean {
  const { endsAfter, startsBy } = getTodayWindow(now);
  return isAfter(slotEnd, endsAfter) && !isAfter(slotStart, startsBy);
}
