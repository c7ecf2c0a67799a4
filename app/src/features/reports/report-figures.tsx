import { getMetricValue, METRICS, type Metric, type ReportRow } from '@volunteer/core/reports/report-rows';
import type { Totals } from '@volunteer/core/schemas/reports';
import { formatNumber } from '@volunteer/core/text/format-number';
import { BarRow } from '../../components/bar-row';
import { useI18n } from '../../i18n/use-i18n';
import { Card } from '../../ui/card';
import { Column, Row, Stack } from '../../ui/layout';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import type { ColorName } from '../../ui/theme';

export function TotalsCard({ totals }: { totals: Totals }) {
  const { t, locale } = useI18n();
  return (
    <Card tone="success" accessibilityLabel={t('reports.total')}>
      <Row wrap gap="lg" align="flex-start">
        {METRICS.map((metric) => (
          <Column key={metric} minWidth={115}>
            <Stack gap="none" accessible>
              <Text variant="title" color="primary">
                {formatNumber(getMetricValue(totals, metric), locale)}
              </Text>
              <Text variant="small">{t(`reports.metrics.${metric}`)}</Text>
            </Stack>
          </Column>
        ))}
      </Row>
    </Card>
  );
}

interface MetricChartProps {
  title: string;
  rows: ReportRow[];
  metric: Metric;
  color: ColorName;
}

/** A column of a wrapping `Row`. */
export function MetricChart({ title, rows, metric, color }: MetricChartProps) {
  const { locale } = useI18n();
  const bars = rows.map(({ label, totals }) => ({ label, value: getMetricValue(totals, metric) }));
  const maxValue = Math.max(...bars.map((bar) => bar.value));
  return (
    <Column minWidth={320}>
      <Section title={title}>
        <Card accessibilityLabel={title}>
          {bars.map((bar) => (
            <BarRow
              key={bar.label}
              {...bar}
              valueText={formatNumber(bar.value, locale)}
              maxValue={maxValue}
              color={color}
            />
          ))}
        </Card>
      </Section>
    </Column>
  );
}
