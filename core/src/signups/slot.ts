import { createRejection, type Decision } from '../errors';
import { getMinutesBetween, isAfter, isBefore, type Instant } from '../time/instant';

export const SLOT_STEP_MINUTES = 15;

export interface Slot {
  slotStart: Instant;
  slotEnd: Instant;
}

export interface TaskWindow {
  startsAt: Instant;
  endsAt: Instant;
  flexible: boolean;
  minMinutes: number | null;
}

/** Slots that only touch do not overlap. */
export function hasOverlap(left: Slot, right: Slot): boolean {
  return isBefore(left.slotStart, right.slotEnd) && isBefore(right.slotStart, left.slotEnd);
}

/** Resolves `requested` against the task's window. A fixed task's slot is always its whole window. */
export function decideSlot(task: TaskWindow, requested: Partial<Slot>): Decision<{ slot: Slot }> {
  if (!task.flexible) return { ok: true, slot: { slotStart: task.startsAt, slotEnd: task.endsAt } };

  const { slotStart, slotEnd } = requested;
  if (!slotStart || !slotEnd) return createRejection('slot_required');
  if (!isBefore(slotStart, slotEnd)) return createRejection('slot_reversed');
  if (isBefore(slotStart, task.startsAt) || isAfter(slotEnd, task.endsAt)) {
    return createRejection('slot_outside_window');
  }
  const minimum = task.minMinutes ?? SLOT_STEP_MINUTES;
  if (getMinutesBetween(slotStart, slotEnd) < minimum) return createRejection('slot_too_short', { minimum });
  return { ok: true, slot: { slotStart, slotEnd } };
}
