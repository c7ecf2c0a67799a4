import { createRejection, type Decision } from '../errors';
import { decideCommitment, getJoinDeadline, type JoinableTask } from '../signups/decide-join';
import type { VolunteerFacts } from '../signups/eligibility';
import { SLOT_STEP_MINUTES, type Slot, type TaskWindow } from '../signups/slot';
import { getTaskMasks } from '../tasks/availability';
import { isTaskActive } from '../tasks/status';
import { addMinutes, getMinutesBetween, isBefore, type Instant } from '../time/instant';

export interface TaskNeeds extends JoinableTask {
  itemsRemaining: number;
}

export interface Candidate {
  availabilityMask: number;
  facts: VolunteerFacts;
}

export function needsVolunteers(task: TaskNeeds, now: Instant): boolean {
  return isTaskActive(task) && task.placesLeft > 0 && !task.needsLead && isBefore(now, getJoinDeadline(task));
}

export function needsItems(task: TaskNeeds, now: Instant): boolean {
  return isTaskActive(task) && task.itemsRemaining > 0 && isBefore(now, task.endsAt);
}

export function needsHelp(task: TaskNeeds, now: Instant): boolean {
  return needsVolunteers(task, now) || needsItems(task, now);
}

/** Returns a fixed task's one slot, or each minimum-length slot of a flexible task that has not begun. */
function listShortestSlots(task: TaskWindow, now: Instant): Slot[] {
  const { startsAt, endsAt } = task;
  if (!task.flexible) return [{ slotStart: startsAt, slotEnd: endsAt }];

  const slotMinutes = task.minMinutes ?? SLOT_STEP_MINUTES;
  const slotCount = Math.floor((getMinutesBetween(startsAt, endsAt) - slotMinutes) / SLOT_STEP_MINUTES) + 1;
  return Array.from({ length: slotCount }, (_, index) => addMinutes(startsAt, index * SLOT_STEP_MINUTES))
    .filter((slotStart) => !isBefore(slotStart, now))
    .map((slotStart) => ({ slotStart, slotEnd: addMinutes(slotStart, slotMinutes) }));
}

/** Decides whether `volunteer` could hold at least one slot of `task`, ignoring its capacity. */
export function decideAnySlot(task: JoinableTask, volunteer: VolunteerFacts, now: Instant): Decision {
  let decision: Decision = createRejection('task_closed');
  for (const slot of listShortestSlots(task, now)) {
    decision = decideCommitment(task, volunteer, slot);
    if (decision.ok) break;
  }
  return decision;
}

/**
 * Returns a predicate for candidates who are usually free for some slot of `task` and could join it.
 * A pledge needs neither time nor eligibility, so everyone passes if only items are needed.
 */
export function createCandidateFilter(task: TaskNeeds, now: Instant): (candidate: Candidate) => boolean {
  if (!needsVolunteers(task, now)) return () => needsItems(task, now);

  const slots = listShortestSlots(task, now).map((slot) => {
    const fixedTask = { ...task, startsAt: slot.slotStart, endsAt: slot.slotEnd, minMinutes: null };
    return { slot, mask: getTaskMasks(fixedTask).windowMask };
  });
  return ({ availabilityMask, facts }) =>
    slots.some(
      ({ slot, mask }) => (mask & availabilityMask) === mask && decideCommitment(task, facts, slot).ok,
    );
}
