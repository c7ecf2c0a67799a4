import type { Translator } from '@volunteer/core/messages/translator';
import { formatPeriod } from '@volunteer/core/reports/report-rows';
import type { Statement, StatementEntry } from '@volunteer/core/schemas/reports';
import { formatDayWithYear } from '@volunteer/core/time/format';
import type { PrintDocument } from '../../components/print-document';
import { formatDuration } from '../../i18n/format';
import type { I18n } from '../../i18n/use-i18n';

export function formatEntryDuration(t: Translator, entry: StatementEntry): string {
  const duration = formatDuration(t, entry.minutesWorked);
  return entry.finishEstimated ? t('reports.statement.estimatedDuration', { duration }) : duration;
}

/** Without `listsTasks` the document has no titles, which can reveal the volunteer's religion. */
export function createStatementDocument(
  { t, locale }: I18n,
  statement: Statement,
  { displayName, listsTasks }: { displayName: string; listsTasks: boolean },
): PrintDocument {
  const { entries, minutesWorked } = statement;
  const totalTable = {
    headers: [t('roster.columns.name'), t('reports.total'), t('reports.statement.duration')],
    rows: [[displayName, t('common.taskCount', { count: entries.length }), formatDuration(t, minutesWorked)]],
  };
  const entryTable = {
    headers: [t('common.taskDay'), t('common.task'), t('reports.statement.duration')],
    rows: entries.map((entry) => [
      formatDayWithYear(entry.day, locale),
      entry.title,
      formatEntryDuration(t, entry),
    ]),
  };
  return {
    title: t('reports.statement.documentTitle'),
    subtitle: formatPeriod(t, locale, statement),
    sections: listsTasks ? [{ table: totalTable }, { table: entryTable }] : [{ table: totalTable }],
    footnote: t('reports.statement.method'),
  };
}
