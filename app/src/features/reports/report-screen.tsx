import {
  formatPeriod,
  listCategoryRows,
  listMonthRows,
  METRICS,
  type Metric,
} from '@volunteer/core/reports/report-rows';
import type { Report } from '@volunteer/core/schemas/reports';
import ChartBar from 'lucide-react-native/icons/chart-bar';
import { useState } from 'react';
import { ExportBar } from '../../components/export-bar';
import { useApiQuery } from '../../data/use-api-query';
import { useCommunityName } from '../../data/use-community-name';
import { useI18n } from '../../i18n/use-i18n';
import { SingleSelectChips } from '../../ui/chips';
import { Row } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { EmptyState, QueryView } from '../../ui/states';
import { Text } from '../../ui/text';
import { useAnnouncement } from '../../ui/use-announcement';
import { PeriodPicker, usePeriodChoice } from './period-picker';
import { createReportDocument } from './report-document';
import { MetricChart, TotalsCard } from './report-figures';

interface ReportBodyProps {
  report: Report;
  metric: Metric;
  onMetricChange: (metric: Metric) => void;
}

function ReportBody({ report, metric, onMetricChange }: ReportBodyProps) {
  const { t, locale } = useI18n();
  const isEmpty = report.months.length === 0;
  const period = formatPeriod(t, locale, report);
  useAnnouncement(isEmpty ? t('reports.empty.title') : period);
  if (isEmpty) {
    return (
      <EmptyState icon={ChartBar} title={t('reports.empty.title')} message={t('reports.empty.message')} />
    );
  }
  const titleParams = { metric: t(`reports.metrics.${metric}`) };
  return (
    <>
      <Section title={period}>
        <TotalsCard totals={report.totals} />
      </Section>
      <SingleSelectChips
        label={t('reports.chartMetric')}
        options={METRICS.map((value) => ({ value, label: t(`reports.metrics.${value}`) }))}
        value={metric}
        onChange={onMetricChange}
      />
      <Row wrap gap="lg" align="flex-start">
        <MetricChart
          title={t('reports.byMonth', titleParams)}
          rows={listMonthRows(report, locale)}
          metric={metric}
          color="primary"
        />
        <MetricChart
          title={t('reports.byCategory', titleParams)}
          rows={listCategoryRows(t, report)}
          metric={metric}
          color="fruit"
        />
      </Row>
      <Text variant="small" color="muted">
        {t('reports.method')}
      </Text>
    </>
  );
}

export function ReportScreen() {
  const i18n = useI18n();
  const { t } = i18n;
  const communityName = useCommunityName();
  const choice = usePeriodChoice();
  const [metric, setMetric] = useState<Metric>('minutesWorked');
  const query = useApiQuery('/api/report', choice.period && { query: choice.period });
  const report = query.data;

  return (
    <Screen
      wide
      title={t('reports.title')}
      subtitle={t('reports.subtitle')}
      backHref="/coordinate"
      onRefresh={query.refresh}
      footer={
        report &&
        report.months.length > 0 && (
          <ExportBar
            communityName={communityName}
            createDocument={() => createReportDocument(i18n, report, metric)}
            csv={{
              path: `/api/report.csv?firstDay=${report.firstDay}&lastDay=${report.lastDay}`,
              fileName: `report-${report.firstDay}-${report.lastDay}.csv`,
            }}
          />
        )
      }
    >
      <PeriodPicker choice={choice} />
      {choice.period && (
        <QueryView query={query}>
          {(data) => <ReportBody report={data} metric={metric} onMetricChange={setMetric} />}
        </QueryView>
      )}
    </Screen>
  );
}
