import type { RosterEntry, RosterTask } from '@volunteer/core/schemas/roster';
import type { AttendanceRecord } from '@volunteer/core/schemas/signups';
import { decideAttendanceRecord, getCheckInOpensAt } from '@volunteer/core/signups/attendance';
import { getMinutesBetween, isAfter, isBefore, toInstant, type Instant } from '@volunteer/core/time/instant';

// Check out replaces Check in on the same spot. The delay keeps a double tap from doing both.
const CHECK_OUT_DELAY_MINUTES = 2;

interface QuickAction {
  name: 'arrive' | 'leave' | 'attended';
  record: AttendanceRecord;
}

export function hasCheckInOpened(task: RosterTask, now: Instant): boolean {
  return !isBefore(now, getCheckInOpensAt({ slotStart: task.startsAt, slotEnd: task.endsAt }));
}

/** Attendance is shown and corrected in whole minutes. */
export function truncateToMinute(instant: Instant): Instant {
  return toInstant(new Date(instant).setUTCSeconds(0, 0));
}

function proposeAction(
  { startedAt, finishedAt, slotStart, slotEnd }: RosterEntry,
  now: Instant,
): QuickAction | null {
  if (finishedAt) return null;
  if (startedAt) {
    const isTooSoon = getMinutesBetween(startedAt, now) < CHECK_OUT_DELAY_MINUTES;
    return isTooSoon ? null : { name: 'leave', record: { startedAt, finishedAt: now } };
  }
  if (isAfter(now, slotEnd))
    return { name: 'attended', record: { startedAt: slotStart, finishedAt: slotEnd } };
  return { name: 'arrive', record: { startedAt: now, finishedAt: null } };
}

/** Returns the attendance that one tap records for `entry`, or null if there is none to offer. */
export function getQuickAction(entry: RosterEntry, now: Instant): QuickAction | null {
  const action = proposeAction(entry, truncateToMinute(now));
  return action && decideAttendanceRecord(entry, action.record, now).ok ? action : null;
}
