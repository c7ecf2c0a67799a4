import { createRejection, type Decision } from '../errors';
import { addMinutes, DAY, getMinutesBetween, HOUR, isAfter, isBefore, type Instant } from '../time/instant';
import { getLondonTime } from '../time/london';
import type { Slot } from './slot';
import type { SignupStatus } from './status';

const EARLY_CHECK_IN_MINUTES = 30;

/** A slot is closed, as a no-show or with an estimated finish, this long after it ends. */
export const CLOSE_AFTER_MINUTES = 2 * HOUR;

/** A queued check-in or check-out older than this is rejected. */
const MAX_QUEUE_AGE_MINUTES = 7 * DAY;

interface Attendance extends Slot {
  status: SignupStatus;
  startedAt: Instant | null;
  finishEstimated: boolean;
}

interface AttendanceEvent {
  signup: Attendance;
  /** When the volunteer pressed the button: earlier than `now` if the event was queued offline. */
  at: Instant;
  now: Instant;
}

export function getCheckInOpensAt(slot: Slot): Instant {
  return addMinutes(slot.slotStart, -EARLY_CHECK_IN_MINUTES);
}

/** `task` describes the task as it stood at `at`. `isReplay` means that nothing needs to change. */
export function decideStart(
  task: { needsPair: boolean; goingAhead: boolean; needsLead: boolean },
  { signup, at, now }: AttendanceEvent,
): Decision<{ isReplay: boolean }> {
  if (signup.status === 'started' || signup.status === 'finished') return { ok: true, isReplay: true };
  if (signup.status !== 'confirmed' && signup.status !== 'no_show')
    return createRejection('signup_not_confirmed');
  if (getMinutesBetween(at, now) > MAX_QUEUE_AGE_MINUTES) return createRejection('attendance_too_old');

  const opensAt = getCheckInOpensAt(signup);
  if (isBefore(at, opensAt)) return createRejection('check_in_too_early', { time: getLondonTime(opensAt) });
  if (isAfter(at, signup.slotEnd)) return createRejection('check_in_too_late');
  if (task.needsLead) return createRejection('lead_missing');
  if (task.needsPair && !task.goingAhead) return createRejection('pair_incomplete');
  return { ok: true, isReplay: false };
}

export function decideFinish({
  signup,
  at,
  now,
}: AttendanceEvent): Decision<
  { isReplay: true } | { isReplay: false; finishedAt: Instant; finishEstimated: boolean }
> {
  const isBeforeClose = isBefore(at, addMinutes(signup.slotEnd, CLOSE_AFTER_MINUTES));
  const replacesEstimate = signup.finishEstimated && isBeforeClose;
  if (signup.status === 'finished' && !replacesEstimate) return { ok: true, isReplay: true };
  if (signup.status === 'cancelled') return createRejection('signup_not_confirmed');
  if (signup.startedAt === null) return createRejection('signup_not_started');
  if (getMinutesBetween(at, now) > MAX_QUEUE_AGE_MINUTES) return createRejection('attendance_too_old');
  if (isBefore(at, signup.startedAt)) return createRejection('finish_before_start');

  // A late finish gets the estimate that the sweep would have recorded.
  if (!isBeforeClose) return { ok: true, isReplay: false, finishedAt: signup.slotEnd, finishEstimated: true };
  return { ok: true, isReplay: false, finishedAt: at, finishEstimated: false };
}

/** Decides a volunteer's own cancellation, which becomes "I can't come" once the slot has begun. */
export function decideCancel(
  signup: Slot & { status: SignupStatus },
  now: Instant,
): Decision<{ reason: 'withdrawn' | 'cannot_come' }> {
  const isCancellable = signup.status === 'pending' || signup.status === 'confirmed';
  if (!isCancellable || isAfter(now, signup.slotEnd)) return createRejection('signup_not_cancellable');
  return { ok: true, reason: isBefore(now, signup.slotStart) ? 'withdrawn' : 'cannot_come' };
}

/** Decides an organiser's record or correction of when a volunteer arrived and left. */
export function decideAttendanceRecord(
  signup: Slot & { status: SignupStatus },
  { startedAt, finishedAt }: { startedAt: Instant | null; finishedAt: Instant | null },
  now: Instant,
): Decision<{ status: 'no_show' | 'started' | 'finished' }> {
  if (['pending', 'declined', 'cancelled'].includes(signup.status))
    return createRejection('signup_not_confirmed');
  if (isBefore(now, getCheckInOpensAt(signup))) return createRejection('attendance_in_future');
  if (startedAt === null)
    return finishedAt ? createRejection('signup_not_started') : { ok: true, status: 'no_show' };

  if (isAfter(finishedAt ?? startedAt, now)) return createRejection('attendance_in_future');
  if (finishedAt && isBefore(finishedAt, startedAt)) return createRejection('finish_before_start');
  const isFarFromSlot =
    isAfter(startedAt, signup.slotEnd) ||
    getMinutesBetween(startedAt, signup.slotStart) > 12 * HOUR ||
    getMinutesBetween(signup.slotEnd, finishedAt ?? startedAt) > 12 * HOUR;
  if (isFarFromSlot) return createRejection('attendance_outside_slot');
  return { ok: true, status: finishedAt ? 'finished' : 'started' };
}
