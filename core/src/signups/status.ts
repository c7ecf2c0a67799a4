export const SIGNUP_STATUSES = [
  'pending',
  'confirmed',
  'declined',
  'cancelled',
  'started',
  'finished',
  'no_show',
] as const;
export type SignupStatus = (typeof SIGNUP_STATUSES)[number];

export const CANCEL_REASONS = [
  /** By the volunteer, before the slot. */
  'withdrawn',
  /** By the volunteer, after the slot began. */
  'cannot_come',
  /** Still pending when the slot began. */
  'lapsed',
  /** By the organiser. */
  'removed',
  /** The task had no complete pair, or no lead. */
  'called_off',
  'task_cancelled',
  /** An edit left the slot outside the task or overlapping another. */
  'rescheduled',
  /** A DBS change or a suspension. Only the volunteer and coordinators may see this reason. */
  'ineligible',
] as const;
export type CancelReason = (typeof CANCEL_REASONS)[number];

/** The statuses that count towards a task's capacity. */
export const OCCUPYING_STATUSES: SignupStatus[] = ['confirmed', 'started', 'finished'];

/** A person has at most one live signup per task, and their live slots overlap at no future time. */
export const LIVE_STATUSES: SignupStatus[] = ['pending', ...OCCUPYING_STATUSES];

/** The live statuses that a cancellation ends. Finished work is never cancelled. */
export const UNFINISHED_STATUSES: SignupStatus[] = ['pending', 'confirmed', 'started'];

export function occupiesCapacity(signup: { status: SignupStatus }): boolean {
  return OCCUPYING_STATUSES.includes(signup.status);
}

export function isLive(signup: { status: SignupStatus }): boolean {
  return LIVE_STATUSES.includes(signup.status);
}
