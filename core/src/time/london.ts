// The offset is computed here because dayjs's timezone plugin returns invalid dates on Hermes.
import { addMinutes, DAY, getMinutesBetween, HOUR, toInstant, type Instant } from './instant';

/** A London calendar date as YYYY-MM-DD. Days compare correctly with `<`. */
export type Day = string;

/** A London wall-clock time as HH:mm. */
export type TimeOfDay = string;

const MARCH = 2;
const OCTOBER = 9;

/** UK clocks change at 01:00 UTC on the last Sunday of March and of October. */
function getClockChangeTime(year: number, monthIndex: number): number {
  const lastDay = new Date(Date.UTC(year, monthIndex + 1, 0));
  return Date.UTC(year, monthIndex, lastDay.getUTCDate() - lastDay.getUTCDay(), 1);
}

export function getLondonOffsetMinutes(instant: Instant): number {
  const date = new Date(instant);
  const year = date.getUTCFullYear();
  const time = date.getTime();
  const isSummerTime = time >= getClockChangeTime(year, MARCH) && time < getClockChangeTime(year, OCTOBER);
  return isSummerTime ? HOUR : 0;
}

function toWallClock(instant: Instant): string {
  return addMinutes(instant, getLondonOffsetMinutes(instant));
}

export function getLondonDay(instant: Instant): Day {
  return toWallClock(instant).slice(0, 10);
}

export function getLondonTime(instant: Instant): TimeOfDay {
  return toWallClock(instant).slice(11, 16);
}

/**
 * Returns the instant at which London clocks show `time` on `day`: the first one if the autumn clock
 * change repeats `time`, and null if the spring clock change skips it.
 */
export function fromLondonTime(day: Day, time: TimeOfDay): Instant | null {
  const winterInstant = toInstant(`${day}T${time}:00Z`);
  const summerInstant = addMinutes(winterInstant, -HOUR);
  if (getLondonOffsetMinutes(summerInstant) === HOUR) return summerInstant;
  return getLondonOffsetMinutes(winterInstant) === 0 ? winterInstant : null;
}

/** As `fromLondonTime`, for a `time` outside the hour that a clock change skips (01:00 to 01:59). */
export function getLondonInstant(day: Day, time: TimeOfDay): Instant {
  const instant = fromLondonTime(day, time);
  if (instant === null) throw new RangeError(`time ${time} does not exist in London on day ${day}`);
  return instant;
}

export function getDayStart(day: Day): Instant {
  return getLondonInstant(day, '00:00');
}

/** The exclusive end of `day`. */
export function getDayEnd(day: Day): Instant {
  return getDayStart(addDays(day, 1));
}

export function addDays(day: Day, dayCount: number): Day {
  return addMinutes(`${day}T00:00:00Z`, dayCount * DAY).slice(0, 10);
}

export function getDaysBetween(firstDay: Day, lastDay: Day): number {
  return getMinutesBetween(`${firstDay}T00:00:00Z`, `${lastDay}T00:00:00Z`) / DAY;
}

/** Monday is 0 and Sunday is 6. */
export function getWeekdayIndex(day: Day): number {
  return (new Date(`${day}T00:00:00Z`).getUTCDay() + 6) % 7;
}

/** Lists the days that the interval from `start` (inclusive) to `end` (exclusive) intersects. */
export function listLondonDays(start: Instant, end: Instant): Day[] {
  const days: Day[] = [];
  for (let day = getLondonDay(start); getMinutesBetween(getDayStart(day), end) > 0; day = addDays(day, 1)) {
    days.push(day);
  }
  return days;
}
