import { createRejection } from '@volunteer/core/errors';
import { daySchema } from '@volunteer/core/schemas/fields';
import type { Occurrence, TaskFields } from '@volunteer/core/schemas/posting';
import { toHours } from '@volunteer/core/tasks/hours';
import { interpolateTime } from '@volunteer/core/tasks/interpolate-time';
import { MAX_REPEAT_DAYS } from '@volunteer/core/tasks/limits';
import {
  decideOccurrence,
  getLastRepeatDay,
  getNextRepeatDay,
  listRepeatDays,
} from '@volunteer/core/tasks/repeat';
import { addDays, getLondonDay, type Day, type TimeOfDay } from '@volunteer/core/time/london';
import { useState } from 'react';
import { useNow } from '../../../data/use-now';

export const FREQUENCIES = ['once', 'daily', 'weekly'] as const;
type Frequency = (typeof FREQUENCIES)[number];

const DEFAULTS: Record<Frequency, { intervalDays: number; copyCount: number }> = {
  once: { intervalDays: 7, copyCount: 1 },
  daily: { intervalDays: 1, copyCount: 6 },
  weekly: { intervalDays: 7, copyCount: 4 },
};

export interface PickedHours {
  startTime: TimeOfDay | null;
  endTime: TimeOfDay | null;
}

export interface PlannedDay extends PickedHours {
  day: Day;
  isIncluded: boolean;
  decision: ReturnType<typeof decideOccurrence>;
}

/** The hours of the period's first and last days, between which the other days are interpolated. */
interface GradualHours {
  firstDay: PickedHours;
  lastDay: PickedHours;
}

/** Undefined until the user picks a day, and null while the picker is empty. */
type PickedDay = Day | null | undefined;

function useRepeatPeriod(sourceDay: Day, today: Day) {
  const [frequency, setFrequency] = useState<Frequency>('weekly');
  const [pickedFirstDay, setFirstDay] = useState<PickedDay>();
  const [pickedLastDay, setLastDay] = useState<PickedDay>();
  const { intervalDays, copyCount } = DEFAULTS[frequency];

  const firstDay =
    pickedFirstDay === undefined ? getNextRepeatDay(sourceDay, intervalDays, today) : pickedFirstDay;
  const validFirstDay = daySchema.safeParse(firstDay).data;
  const defaultLastDay = validFirstDay && addDays(validFirstDay, intervalDays * (copyCount - 1));
  const lastDay = pickedLastDay === undefined || frequency === 'once' ? defaultLastDay : pickedLastDay;
  const maxLastDay = validFirstDay && getLastRepeatDay(validFirstDay);

  const days =
    validFirstDay && maxLastDay && lastDay && lastDay <= maxLastDay
      ? listRepeatDays(validFirstDay, lastDay, intervalDays)
      : [];
  const error =
    days.length === 0 ? createRejection('invalid_repeat_period', { maximum: MAX_REPEAT_DAYS }) : undefined;
  return {
    frequency,
    setFrequency,
    today,
    firstDay,
    setFirstDay,
    lastDay,
    setLastDay,
    maxLastDay,
    days,
    error,
  };
}

function interpolateHours({ firstDay, lastDay }: GradualHours, days: Day[], day: Day): PickedHours {
  function interpolateField(field: keyof PickedHours): TimeOfDay | null {
    const [firstTime, lastTime] = [firstDay[field], lastDay[field]];
    if (!firstTime || !lastTime) return null;
    return interpolateTime(
      { day: days[0] ?? day, time: firstTime },
      { day: days.at(-1) ?? day, time: lastTime },
      day,
    );
  }
  return { startTime: interpolateField('startTime'), endTime: interpolateField('endTime') };
}

/** The state of the repeat preview: the period, and each day's inclusion, hours and validity. */
export function useRepeatPlan(source: TaskFields) {
  const now = useNow();
  const sourceHours = toHours(source);
  const period = useRepeatPeriod(sourceHours.day, getLondonDay(now));
  const [excludedDays, setExcludedDays] = useState<Day[]>([]);
  const [hoursByDay, setHoursByDay] = useState<Record<Day, PickedHours>>({});
  const [gradualHours, setGradualHours] = useState<GradualHours | null>(null);
  // A single copy keeps its hours when its day changes.
  const getHoursKey = (day: Day) => (period.frequency === 'once' ? 'once' : day);

  const plannedDays = period.days.map((day): PlannedDay => {
    const defaultHours = gradualHours ? interpolateHours(gradualHours, period.days, day) : sourceHours;
    const { startTime, endTime } = hoursByDay[getHoursKey(day)] ?? defaultHours;
    const decision =
      startTime && endTime
        ? decideOccurrence(source, { day, startTime, endTime }, now)
        : createRejection('invalid_time');
    return { day, startTime, endTime, decision, isIncluded: !excludedDays.includes(day) };
  });
  const occurrences: Occurrence[] = plannedDays.flatMap(({ day, startTime, endTime, isIncluded }) =>
    isIncluded && startTime && endTime ? [{ day, startTime, endTime }] : [],
  );

  function setIncluded(day: Day, isIncluded: boolean) {
    setExcludedDays((days) => (isIncluded ? days.filter((other) => other !== day) : [...days, day]));
  }

  function setHours(days: Day[], { startTime, endTime }: PickedHours) {
    const entries = days.map((day) => [getHoursKey(day), { startTime, endTime }] as const);
    setHoursByDay((current) => ({ ...current, ...Object.fromEntries(entries) }));
  }

  const hasOwnHours = gradualHours !== null || Object.keys(hoursByDay).length > 0;
  return {
    period,
    plannedDays,
    occurrences,
    hasOwnHours,
    setIncluded,
    setHours,
    sourceHours,
    gradualHours,
    setGradualHours,
  };
}

export type RepeatPlan = ReturnType<typeof useRepeatPlan>;
