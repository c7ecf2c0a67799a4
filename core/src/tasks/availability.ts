// The 21 periods of a week are bits of one integer, so that SQL can match them without date arithmetic.
import { addMinutes, getLater, isAfter, isBefore, type Instant } from '../time/instant';
import {
  addDays,
  getLondonDay,
  getLondonInstant,
  getLondonTime,
  getWeekdayIndex,
  listLondonDays,
} from '../time/london';

export const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;
export type Weekday = (typeof WEEKDAYS)[number];

export const DAY_PARTS = ['morning', 'afternoon', 'evening'] as const;
export type DayPart = (typeof DAY_PARTS)[number];

export type Availability = Partial<Record<Weekday, DayPart[]>>;

const MORNING_START = '05:00';

function getPeriodBit(weekdayIndex: number, part: DayPart): number {
  return 1 << (weekdayIndex * DAY_PARTS.length + DAY_PARTS.indexOf(part));
}

function combineBits(bits: number[]): number {
  return bits.reduce((mask, bit) => mask | bit, 0);
}

export function getAvailabilityMask(availability: Availability): number {
  return combineBits(
    WEEKDAYS.flatMap((weekday, index) =>
      (availability[weekday] ?? []).map((part) => getPeriodBit(index, part)),
    ),
  );
}

/** Lists the periods that intersect `start` to `end`. An evening runs until the next morning. */
function listPeriods(start: Instant, end: Instant) {
  const days = listLondonDays(start, end);
  if (getLondonTime(start) < MORNING_START) days.unshift(addDays(getLondonDay(start), -1));
  const periods = days.flatMap((day) => {
    const weekdayIndex = getWeekdayIndex(day);
    const morningAt = getLondonInstant(day, MORNING_START);
    const afternoonAt = getLondonInstant(day, '12:00');
    const eveningAt = getLondonInstant(day, '17:00');
    const nextMorningAt = getLondonInstant(addDays(day, 1), MORNING_START);
    return [
      { bit: getPeriodBit(weekdayIndex, 'morning'), startsAt: morningAt, endsAt: afternoonAt },
      { bit: getPeriodBit(weekdayIndex, 'afternoon'), startsAt: afternoonAt, endsAt: eveningAt },
      { bit: getPeriodBit(weekdayIndex, 'evening'), startsAt: eveningAt, endsAt: nextMorningAt },
    ];
  });
  return periods.filter((period) => isBefore(period.startsAt, end) && isAfter(period.endsAt, start));
}

function getIntervalMask(start: Instant, end: Instant): number {
  return combineBits(listPeriods(start, end).map((period) => period.bit));
}

interface TaskMasks {
  /** Every period that the task touches. A volunteer who is free in all of them fits. */
  windowMask: number;
  /** For a flexible task, the periods of each minimum-length slot. Being free for one of them fits. */
  slotMasks: number[] | null;
}

export function getTaskMasks(task: {
  startsAt: Instant;
  endsAt: Instant;
  capacity: number;
  minMinutes: number | null;
}): TaskMasks {
  const { startsAt, endsAt, minMinutes } = task;
  // An items-only listing asks for no time, so it fits everyone.
  if (task.capacity === 0) return { windowMask: 0, slotMasks: null };

  const windowMask = getIntervalMask(startsAt, endsAt);
  if (minMinutes === null) return { windowMask, slotMasks: null };

  const slotMasks = listPeriods(startsAt, endsAt)
    .map((period) => getLater(period.startsAt, startsAt))
    .filter((slotStart) => !isAfter(addMinutes(slotStart, minMinutes), endsAt))
    .map((slotStart) => getIntervalMask(slotStart, addMinutes(slotStart, minMinutes)));
  return { windowMask, slotMasks: [...new Set(slotMasks)] };
}
