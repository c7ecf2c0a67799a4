import { createRejection, type Decision } from '../errors';
import { toSearchKey } from '../text/normalize';
import type { TimeOfDay } from './london';

const TIME_PATTERN = /^(\d{1,2})(?: ?[:.,;h٫،]? ?(\d\d))? ?(\p{Letter}[\p{Letter}.]*)?$/u;

/** The first hour of the half of the day that a suffix names. The keys are search keys without dots. */
const HOUR_OFFSETS = new Map([
  ['am', 0],
  ['ص', 0],
  ['صباحا', 0],
  ['pm', 12],
  ['م', 12],
  ['مساء', 12],
]);

function toHourOfDay(hour: number, suffix: string | undefined): number | null {
  if (suffix === undefined) return hour <= 24 ? hour % 24 : null;
  const offset = HOUR_OFFSETS.get(suffix.replaceAll('.', ''));
  if (offset === undefined) return null;
  if (hour <= 12) return (hour % 12) + offset;
  return offset === 12 && hour < 24 ? hour : null;
}

/** Parses "09:30", "9.30", "930", "9", "9:30 pm" and the like, in any digit script. */
export function parseTime(text: string): Decision<{ time: TimeOfDay }> {
  const [, hourText, minute = '00', suffix] = TIME_PATTERN.exec(toSearchKey(text)) ?? [];
  const hour = hourText === undefined ? null : toHourOfDay(Number(hourText), suffix);
  if (hour === null || Number(minute) >= 60) return createRejection('time_unreadable');
  return { ok: true, time: `${String(hour).padStart(2, '0')}:${minute}` };
}
