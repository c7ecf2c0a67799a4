import { createRejection, type Decision } from '../errors';
import type { SafetyFlags } from '../tasks/flags';
import { isTaskActive, type TaskStatus } from '../tasks/status';
import { isolateText } from '../text/bidi';
import { addMinutes, getMinutesBetween, isAfter, isBefore, type Instant } from '../time/instant';
import { decideEligibility, type VolunteerFacts } from './eligibility';
import { decideSlot, hasOverlap, SLOT_STEP_MINUTES, type Slot, type TaskWindow } from './slot';
import { isLive, type CancelReason, type SignupStatus } from './status';

export interface JoinableTask extends TaskWindow, SafetyFlags {
  status: TaskStatus;
  capacity: number;
  placesLeft: number;
  needsLead: boolean;
}

interface JoinFacts {
  task: JoinableTask;
  volunteer: VolunteerFacts;
  /** The volunteer's most recent signup for `task`. */
  latestSignup: { status: SignupStatus; cancelReason: CancelReason | null } | null;
  requestedSlot: Partial<Slot>;
  now: Instant;
}

/** Returns the instant from which `task` can no longer be joined. */
export function getJoinDeadline(task: TaskWindow & SafetyFlags): Instant {
  if (task.needsPair || task.children) return task.startsAt;
  if (task.flexible) return addMinutes(task.endsAt, -(task.minMinutes ?? SLOT_STEP_MINUTES));
  // A request made after the start would lapse at once.
  return task.needsApproval ? task.startsAt : task.endsAt;
}

export function decideOverlap({ commitments }: Pick<VolunteerFacts, 'commitments'>, slot: Slot): Decision {
  const conflict = commitments.find((commitment) => hasOverlap(commitment, slot));
  return conflict ? createRejection('slot_overlaps', { title: isolateText(conflict.title) }) : { ok: true };
}

/**
 * A no-show frees `slot` for other tasks, so reversing it could double-book the volunteer. An overlap that
 * has ended by `now` is allowed, so that finished work can always be recorded.
 */
export function decideNoShowReversal(volunteer: VolunteerFacts, slot: Slot, now: Instant): Decision {
  if (!isAfter(slot.slotEnd, now)) return { ok: true };
  const commitments = volunteer.commitments.filter(({ slotEnd }) => isAfter(slotEnd, now));
  return decideOverlap({ commitments }, slot);
}

/** Decides whether `volunteer` may hold `slot`. Editing a task applies this to its existing signups. */
export function decideCommitment(task: SafetyFlags, volunteer: VolunteerFacts, slot: Slot): Decision {
  const eligibility = decideEligibility(task, volunteer, slot);
  return eligibility.ok ? decideOverlap(volunteer, slot) : eligibility;
}

/** The "I'll do it" button and the server's transaction both call this. */
export function decideJoin({
  task,
  volunteer,
  latestSignup,
  requestedSlot,
  now,
}: JoinFacts): Decision<{ slot: Slot; status: 'pending' | 'confirmed' }> {
  if (latestSignup && isLive(latestSignup)) return createRejection('already_joined');
  if (task.status === 'cancelled') return createRejection('task_cancelled');
  if (!isTaskActive(task) || !isBefore(now, getJoinDeadline(task))) return createRejection('task_closed');
  if (latestSignup?.status === 'declined' || latestSignup?.cancelReason === 'removed') {
    return createRejection('rejoin_not_allowed');
  }
  if (task.capacity === 0) return createRejection('items_only');
  if (task.needsLead) return createRejection('lead_missing');
  if (task.placesLeft === 0) return createRejection('task_full');

  const slotDecision = decideSlot(task, requestedSlot);
  if (!slotDecision.ok) return slotDecision;
  const { slot } = slotDecision;

  // Without approval, someone already at the event may pick the step that is under way.
  const graceMinutes = task.needsApproval ? 0 : SLOT_STEP_MINUTES;
  if (task.flexible && getMinutesBetween(slot.slotStart, now) >= graceMinutes)
    return createRejection('slot_in_past');

  const commitment = decideCommitment(task, volunteer, slot);
  if (!commitment.ok) return commitment;
  return { ok: true, slot, status: task.needsApproval ? 'pending' : 'confirmed' };
}

/** Decides on the task's side of an approval. The server also applies `decideEligibility`. */
export function decideApproval(
  task: Pick<JoinableTask, 'placesLeft' | 'needsLead'>,
  signup: Slot & { status: SignupStatus },
  now: Instant,
): Decision {
  if (signup.status !== 'pending' || !isAfter(signup.slotStart, now))
    return createRejection('signup_not_pending');
  if (task.needsLead) return createRejection('lead_missing');
  return task.placesLeft === 0 ? createRejection('task_full') : { ok: true };
}
