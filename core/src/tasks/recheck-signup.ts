import { decideCommitment, decideOverlap } from '../signups/decide-join';
import type { VolunteerFacts } from '../signups/eligibility';
import { allowsGuests } from '../signups/guests';
import { decideSlot, type Slot, type TaskWindow } from '../signups/slot';
import type { CancelReason, SignupStatus } from '../signups/status';
import { isAfter, isBefore } from '../time/instant';
import { SAFETY_FLAGS, type SafetyFlags } from './flags';

type Terms = TaskWindow & SafetyFlags;

const TERM_FIELDS = ['startsAt', 'endsAt', 'flexible', 'minMinutes', ...SAFETY_FLAGS] as const;

/** Whether an edit changed anything that an existing signup depends on. */
export function hasChangedTerms(previous: Terms, next: Terms): boolean {
  return TERM_FIELDS.some((field) => previous[field] !== next[field]);
}

interface RecheckFacts {
  previous: Terms;
  next: Terms;
  signup: Slot & { status: SignupStatus };
  /** Null for a guest. */
  volunteer: VolunteerFacts | null;
}

type RecheckResult =
  { slot: Slot; cancelReason?: undefined } | { slot?: undefined; cancelReason: CancelReason };

/** Returns the slot that an unfinished `signup` has after an edit, or the reason to cancel it. */
export function recheckSignup({ previous, next, signup, volunteer }: RecheckFacts): RecheckResult {
  const decision = decideSlot(next, signup);
  // Someone who is already there keeps their record of attendance.
  if (signup.status === 'started') {
    const followsTask =
      decision.ok && !previous.flexible && (!volunteer || decideOverlap(volunteer, decision.slot).ok);
    return { slot: followsTask ? decision.slot : signup };
  }
  if (!decision.ok) return { cancelReason: 'rescheduled' };

  const { slot } = decision;
  const exceedsChosenHours =
    isBefore(slot.slotStart, signup.slotStart) || isAfter(slot.slotEnd, signup.slotEnd);
  if (previous.flexible && exceedsChosenHours) return { cancelReason: 'rescheduled' };

  if (!volunteer) return allowsGuests(next) ? { slot } : { cancelReason: 'removed' };

  const commitment = decideCommitment(next, volunteer, slot);
  if (!commitment.ok)
    return { cancelReason: commitment.code === 'slot_overlaps' ? 'rescheduled' : 'ineligible' };

  // Nobody helps with children without having been approved for that.
  const needsNewApproval = next.children && !previous.children && signup.status === 'confirmed';
  return needsNewApproval ? { cancelReason: 'rescheduled' } : { slot };
}
