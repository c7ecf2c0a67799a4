import { createRejection, type Decision } from '../errors';
import { addMinutes, getMinutesBetween, type Instant } from '../time/instant';
import {
  addDays,
  fromLondonTime,
  getDaysBetween,
  getLondonDay,
  getLondonOffsetMinutes,
  getLondonTime,
  type Day,
  type TimeOfDay,
} from '../time/london';

export interface TimeRange {
  startsAt: Instant;
  endsAt: Instant;
}

/** A task's times as London clocks show them. */
export interface Hours {
  day: Day;
  startTime: TimeOfDay;
  endTime: TimeOfDay;
  /** Null means `day`, or the day after it if `endTime` is earlier than `startTime`. */
  endDay: Day | null;
}

function getImpliedEndDay({ day, startTime, endTime }: Omit<Hours, 'endDay'>): Day {
  return endTime < startTime ? addDays(day, 1) : day;
}

export function toHours({ startsAt, endsAt }: TimeRange): Hours {
  const hours = {
    day: getLondonDay(startsAt),
    startTime: getLondonTime(startsAt),
    endTime: getLondonTime(endsAt),
  };
  const endDay = getLondonDay(endsAt);
  return { ...hours, endDay: endDay === getImpliedEndDay(hours) ? null : endDay };
}

/** Wraps around midnight. */
export function addMinutesToTime(time: TimeOfDay, minutes: number): TimeOfDay {
  return addMinutes(`2000-01-01T${time}:00Z`, minutes).slice(11, 16);
}

export function moveHours(hours: Hours, day: Day): Hours {
  return { ...hours, day, endDay: hours.endDay && addDays(hours.endDay, getDaysBetween(hours.day, day)) };
}

function decideInstants(startsAt: Instant | null, endsAt: Instant | null): Decision<{ range: TimeRange }> {
  return startsAt && endsAt ? { ok: true, range: { startsAt, endsAt } } : createRejection('time_skipped');
}

/** Rejects a time that a clock change skips. A time that it repeats means the first occurrence. */
export function decideTimeRange(hours: Hours): Decision<{ range: TimeRange }> {
  return decideInstants(
    fromLondonTime(hours.day, hours.startTime),
    fromLondonTime(hours.endDay ?? getImpliedEndDay(hours), hours.endTime),
  );
}

/** Moves `instant` as far on the wall clock as `to` is from `from`. */
function shiftWallClock(instant: Instant, from: Instant, to: Instant): Instant | null {
  const minutes = getMinutesBetween(from, to) + getLondonOffsetMinutes(to) - getLondonOffsetMinutes(from);
  if (minutes === 0) return instant;
  const wallClock = addMinutes(instant, getLondonOffsetMinutes(instant) + minutes);
  return fromLondonTime(wallClock.slice(0, 10), wallClock.slice(11, 16));
}

/** Applies the change from `previous` to `next` to `range`, so that each task of a series keeps its own hours. */
export function decideShiftedRange(
  range: TimeRange,
  previous: TimeRange,
  next: TimeRange,
): Decision<{ range: TimeRange }> {
  return decideInstants(
    shiftWallClock(range.startsAt, previous.startsAt, next.startsAt),
    shiftWallClock(range.endsAt, previous.endsAt, next.endsAt),
  );
}
