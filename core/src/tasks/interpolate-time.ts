import { DAY, getMinutesBetween } from '../time/instant';
import {
  getDaysBetween,
  getLondonInstant,
  getLondonOffsetMinutes,
  type Day,
  type TimeOfDay,
} from '../time/london';
import { addMinutesToTime } from './hours';

const STEP_MINUTES = 5;

interface DayTime {
  day: Day;
  time: TimeOfDay;
}

/** Takes the shorter way around midnight, so 23:50 to 00:10 is 20 minutes. */
function getMinutesBetweenTimes(from: TimeOfDay, to: TimeOfDay): number {
  const minutes = getMinutesBetween(`2000-01-01T${from}:00Z`, `2000-01-01T${to}:00Z`);
  return minutes - DAY * Math.round(minutes / DAY);
}

function getClockChangeMinutes(from: Day, to: Day): number {
  const getOffset = (day: Day) => getLondonOffsetMinutes(getLondonInstant(day, '12:00'));
  return getOffset(to) - getOffset(from);
}

/**
 * Returns the time on `day` of an event that moves evenly from `first` to `last`, as sunset does, so it
 * jumps by an hour when the clocks change. A time that is equal at both ends stays fixed on the wall clock.
 */
export function interpolateTime(first: DayTime, last: DayTime, day: Day): TimeOfDay {
  if (first.time === last.time || day === last.day) return last.time;
  const totalMinutes =
    getMinutesBetweenTimes(first.time, last.time) - getClockChangeMinutes(first.day, last.day);
  const progress = getDaysBetween(first.day, day) / getDaysBetween(first.day, last.day);
  const minutes = STEP_MINUTES * Math.round((totalMinutes * progress) / STEP_MINUTES);
  return addMinutesToTime(first.time, minutes + getClockChangeMinutes(first.day, day));
}
