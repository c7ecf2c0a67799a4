import type { Locale } from '../locales';
import type { Translator } from '../messages/translator';
import type { Period, Report, Totals } from '../schemas/reports';
import { formatDayWithYear, formatMonth } from '../time/format';
import { HOUR } from '../time/instant';

export const METRICS = [
  'personCount',
  'minutesWorked',
  'filledTaskCount',
  'unfilledTaskCount',
  'cancelledTaskCount',
  'quantityNeeded',
  'quantityPledged',
] as const satisfies (keyof Totals)[];
export type Metric = (typeof METRICS)[number];

export interface ReportRow {
  label: string;
  totals: Totals;
}

/** Rounds to one decimal place, because two would read as minutes. */
function toHours(minutes: number): number {
  return Math.round((minutes / HOUR) * 10) / 10;
}

/** Returns the value that readers see, which for `minutesWorked` is in hours. */
export function getMetricValue(totals: Totals, metric: Metric): number {
  return metric === 'minutesWorked' ? toHours(totals[metric]) : totals[metric];
}

export function listMonthRows(report: Report, locale: Locale): ReportRow[] {
  return report.months.map((totals) => ({ label: formatMonth(totals.month, locale), totals }));
}

export function listCategoryRows(t: Translator, report: Report): ReportRow[] {
  return report.categories.map((totals) => ({ label: t(`common.categories.${totals.category}`), totals }));
}

export function listMetricHeaders(t: Translator): string[] {
  return METRICS.map((metric) => t(`reports.metrics.${metric}`));
}

export function listRowCells({ label, totals }: ReportRow): (string | number)[] {
  return [label, ...METRICS.map((metric) => getMetricValue(totals, metric))];
}

/** "1 January 2027 to 31 March 2027" */
export function formatPeriod(t: Translator, locale: Locale, { firstDay, lastDay }: Period): string {
  return t('reports.periodRange', {
    firstDay: formatDayWithYear(firstDay, locale),
    lastDay: formatDayWithYear(lastDay, locale),
  });
}
