import type { Locale } from '@volunteer/core/locales';
import { formatDayWithYear } from '@volunteer/core/time/format';
import type { Instant } from '@volunteer/core/time/instant';
import { getLondonDay, getLondonTime } from '@volunteer/core/time/london';

/** "12 June 2027" */
export function formatDayOf(instant: Instant, locale: Locale): string {
  return formatDayWithYear(getLondonDay(instant), locale);
}

/** "12 June 2027 · 10:00", for records that are kept for years. */
export function formatTimestamp(instant: Instant, locale: Locale): string {
  return `${formatDayOf(instant, locale)} · ${getLondonTime(instant)}`;
}
