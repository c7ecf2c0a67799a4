import { getMinutesBetween, HOUR, type Instant } from '../time/instant';

export const MAX_FEEDBACK_LENGTH = 500;
export const MIN_MINUTES_WORKED = 15;
const MAX_DATES_PER_TASK = 5;

export function getMinutesWorked(startedAt: Instant, finishedAt: Instant): number {
  return Math.max(MIN_MINUTES_WORKED, Math.floor(getMinutesBetween(startedAt, finishedAt)));
}

/** One date for coming, and one more for each full hour. */
export function calculateDates(startedAt: Instant, finishedAt: Instant): number {
  return Math.min(MAX_DATES_PER_TASK, 1 + Math.floor(getMinutesWorked(startedAt, finishedAt) / HOUR));
}
