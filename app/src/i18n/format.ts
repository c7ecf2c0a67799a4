import type { Locale } from '@volunteer/core/locales';
import type { Translator } from '@volunteer/core/messages/translator';
import { formatDay, formatDayWithYear } from '@volunteer/core/time/format';
import { HOUR } from '@volunteer/core/time/instant';
import { getDaysBetween, type Day } from '@volunteer/core/time/london';

const MAX_DAYS_WITHOUT_YEAR = 180;

/** "1 hour 30 minutes" */
export function formatDuration(t: Translator, totalMinutes: number): string {
  const hours = t('common.hours', { count: Math.floor(totalMinutes / HOUR) });
  const minutes = t('common.minutes', { count: totalMinutes % HOUR });
  if (totalMinutes < HOUR) return minutes;
  return totalMinutes % HOUR === 0 ? hours : t('common.hoursAndMinutes', { hours, minutes });
}

/** "Today", "Tomorrow", "Saturday 12 June", or "12 June 2026" when `day` is far from `today`. */
export function formatRelativeDay(t: Translator, locale: Locale, day: Day, today: Day): string {
  const dayOffset = getDaysBetween(today, day);
  if (dayOffset === 0) return t('common.today');
  if (dayOffset === 1) return t('common.tomorrow');
  return Math.abs(dayOffset) > MAX_DAYS_WITHOUT_YEAR
    ? formatDayWithYear(day, locale)
    : formatDay(day, locale);
}

export function formatList(t: Translator, entries: readonly string[]): string {
  return entries.join(t('common.listSeparator'));
}
