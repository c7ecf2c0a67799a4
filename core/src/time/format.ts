import dayjs from 'dayjs';
import 'dayjs/locale/ar.js';
import 'dayjs/locale/tr.js';
import utc from 'dayjs/plugin/utc.js';
import type { Locale } from '../locales';
import { isolateLeftToRight } from '../text/bidi';
import { isAfter, type Instant } from './instant';
import { getDayEnd, getLondonDay, getLondonTime, type Day } from './london';

dayjs.extend(utc);

const PATTERNS: Record<Locale, { day: string; dayWithYear: string; month: string; separator: string }> = {
  en: { day: 'dddd D MMMM', dayWithYear: 'D MMMM YYYY', month: 'MMMM YYYY', separator: ', ' },
  tr: { day: 'D MMMM dddd', dayWithYear: 'D MMMM YYYY', month: 'MMMM YYYY', separator: ', ' },
  ar: { day: 'dddd D MMMM', dayWithYear: 'D MMMM YYYY', month: 'MMMM YYYY', separator: '، ' },
};

/** "Saturday 12 June" */
export function formatDay(day: Day, locale: Locale): string {
  return dayjs.utc(day).locale(locale).format(PATTERNS[locale].day);
}

/** "12 June 2027" */
export function formatDayWithYear(day: Day, locale: Locale): string {
  return dayjs.utc(day).locale(locale).format(PATTERNS[locale].dayWithYear);
}

/** "June 2027" */
export function formatMonth(day: Day, locale: Locale): string {
  return dayjs.utc(day).locale(locale).format(PATTERNS[locale].month);
}

/** "Saturday 12 June, 10:00" */
export function formatDayAndTime(instant: Instant, locale: Locale): string {
  return formatDay(getLondonDay(instant), locale) + PATTERNS[locale].separator + getLondonTime(instant);
}

/** "10:00–11:30", isolated so that right-to-left text does not swap `start` and `end`. */
export function formatTimeRange(start: Instant, end: Instant): string {
  return isolateLeftToRight(`${getLondonTime(start)}–${getLondonTime(end)}`);
}

export function spansMidnight(start: Instant, end: Instant): boolean {
  return isAfter(end, getDayEnd(getLondonDay(start)));
}

/** "Saturday 12 June, 10:00–16:00". An interval that spans midnight names both days. */
export function formatDayAndTimeRange(start: Instant, end: Instant, locale: Locale): string {
  if (spansMidnight(start, end))
    return `${formatDayAndTime(start, locale)} – ${formatDayAndTime(end, locale)}`;
  return formatDay(getLondonDay(start), locale) + PATTERNS[locale].separator + formatTimeRange(start, end);
}
