import {
  formatPeriod,
  getMetricValue,
  listCategoryRows,
  listMetricHeaders,
  listMonthRows,
  listRowCells,
  METRICS,
  type Metric,
  type ReportRow,
} from '@volunteer/core/reports/report-rows';
import type { Report } from '@volunteer/core/schemas/reports';
import type { PrintDocument } from '../../components/print-document';
import type { I18n } from '../../i18n/use-i18n';

/** The tables give every metric, and the charts show `chartMetric`. */
export function createReportDocument(
  { t, locale }: I18n,
  report: Report,
  chartMetric: Metric,
): PrintDocument {
  const createSection = (heading: string, labelHeader: string, rows: ReportRow[]) => ({
    heading,
    chart: rows.map(({ label, totals }) => ({ label, value: getMetricValue(totals, chartMetric) })),
    table: { headers: [labelHeader, ...listMetricHeaders(t)], rows: rows.map(listRowCells) },
  });

  const metric = t(`reports.metrics.${chartMetric}`);
  return {
    title: t('reports.documentTitle'),
    subtitle: formatPeriod(t, locale, report),
    figures: METRICS.map((name) => ({
      label: t(`reports.metrics.${name}`),
      value: getMetricValue(report.totals, name),
    })),
    sections: [
      createSection(t('reports.byMonth', { metric }), t('reports.month'), listMonthRows(report, locale)),
      createSection(t('reports.byCategory', { metric }), t('reports.category'), listCategoryRows(t, report)),
    ],
    footnote: t('reports.method'),
  };
}
