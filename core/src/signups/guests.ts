import { createRejection, type Decision } from '../errors';
import type { SafetyFlags } from '../tasks/flags';
import type { TaskStatus } from '../tasks/status';
import { decideSlot, type Slot, type TaskWindow } from './slot';

export const MAX_GUEST_NAME_LENGTH = 60;

type SafeguardingFlags = Omit<SafetyFlags, 'needsApproval'>;

interface GuestTask extends SafeguardingFlags, Omit<TaskWindow, 'minMinutes'> {
  status: TaskStatus;
  capacity: number;
  placesLeft: number;
}

/** A guest has no account, so nobody can check their eligibility. */
export function allowsGuests(task: SafeguardingFlags): boolean {
  return !task.children && !task.atHome && !task.needsPair && !task.needsDbs;
}

/** The task's minimum slot length does not apply, because the organiser chooses a guest's hours. */
export function decideGuest(task: GuestTask, requestedSlot: Partial<Slot>): Decision<{ slot: Slot }> {
  if (!allowsGuests(task)) return createRejection('guests_not_allowed');
  if (task.status === 'cancelled') return createRejection('task_cancelled');
  // A done task is accepted, so that walk-ins can be copied from a paper register afterwards.
  if (task.status === 'draft') return createRejection('task_not_active');
  if (task.capacity === 0) return createRejection('items_only');
  if (task.placesLeft === 0) return createRejection('task_full');
  return decideSlot({ ...task, minMinutes: null }, requestedSlot);
}
