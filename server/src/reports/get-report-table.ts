import { getTranslator } from '@volunteer/core/messages/all-translators';
import {
  formatPeriod,
  listCategoryRows,
  listMetricHeaders,
  listMonthRows,
  listRowCells,
} from '@volunteer/core/reports/report-rows';
import type { Table } from '@volunteer/core/reports/table';
import type { Period } from '@volunteer/core/schemas/reports';
import type { Context } from '../context';
import { getReport } from './get-report';

/** The report as one table. Its first column names the grouping, so that a spreadsheet can filter by it. */
export async function getReportTable(context: Context, period: Period): Promise<Table> {
  const { locale } = context;
  const t = getTranslator(locale);
  const report = await getReport(context, period);
  const groupings = [
    { name: t('reports.period'), rows: [{ label: formatPeriod(t, locale, period), totals: report.totals }] },
    { name: t('reports.month'), rows: listMonthRows(report, locale) },
    { name: t('reports.category'), rows: listCategoryRows(t, report) },
  ];
  return {
    headers: [t('reports.grouping'), t('reports.group'), ...listMetricHeaders(t)],
    rows: groupings.flatMap(({ name, rows }) => rows.map((row) => [name, ...listRowCells(row)])),
  };
}
