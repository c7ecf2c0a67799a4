import type { Locale } from '@volunteer/core/locales';
import { formatDay, formatDayAndTime, formatTimeRange, spansMidnight } from '@volunteer/core/time/format';
import type { Instant } from '@volunteer/core/time/instant';
import { getLondonDay } from '@volunteer/core/time/london';

/** Returns the day and the hours separately, so that a line never breaks inside the hours. */
export function listTimeParts(
  task: { startsAt: Instant; endsAt: Instant },
  locale: Locale,
  showDay: boolean,
): string[] {
  const { startsAt, endsAt } = task;
  if (spansMidnight(startsAt, endsAt)) {
    return [`${formatDayAndTime(startsAt, locale)} –\n${formatDayAndTime(endsAt, locale)}`];
  }
  const hours = formatTimeRange(startsAt, endsAt);
  return showDay ? [formatDay(getLondonDay(startsAt), locale), hours] : [hours];
}
