import type { Decision } from '../errors';
import type { Occurrence, TaskFields } from '../schemas/posting';
import type { Instant } from '../time/instant';
import { addDays, getDaysBetween, type Day } from '../time/london';
import { decideTimeRange, moveHours, toHours, type Hours, type TimeRange } from './hours';
import { MAX_REPEAT_DAYS } from './limits';
import { listPublishingIssues, listScheduleIssues } from './task-issues';

/** Returns the first day after both `sourceDay` and `today` that is a whole number of intervals from `sourceDay`. */
export function getNextRepeatDay(sourceDay: Day, intervalDays: number, today: Day): Day {
  const elapsedIntervals = Math.max(0, Math.floor(getDaysBetween(sourceDay, today) / intervalDays));
  return addDays(sourceDay, (elapsedIntervals + 1) * intervalDays);
}

export function getLastRepeatDay(firstDay: Day): Day {
  return addDays(firstDay, MAX_REPEAT_DAYS - 1);
}

/** Lists every `intervalDays`-th day from `firstDay` to `lastDay`, inclusive. */
export function listRepeatDays(firstDay: Day, lastDay: Day, intervalDays: number): Day[] {
  const days: Day[] = [];
  for (let day = firstDay; day <= lastDay; day = addDays(day, intervalDays)) days.push(day);
  return days;
}

/** A time that `occurrence` omits is that of `source`. */
function getOccurrenceHours(source: TimeRange, { day, startTime, endTime }: Occurrence): Hours {
  const hours = moveHours(toHours(source), day);
  return { ...hours, startTime: startTime ?? hours.startTime, endTime: endTime ?? hours.endTime };
}

/** Resolves the times of one copy of `source`. The repeat preview and the server both call this. */
export function decideOccurrence(
  source: TaskFields,
  occurrence: Occurrence,
  now: Instant,
): Decision<{ range: TimeRange }> {
  const decision = decideTimeRange(getOccurrenceHours(source, occurrence));
  if (!decision.ok) return decision;
  const copy = { ...source, ...decision.range };
  return [...listScheduleIssues(copy), ...listPublishingIssues(copy, now)][0] ?? decision;
}
