import { formatNumber } from '@volunteer/core/text/format-number';
import { BarRow } from '../../components/bar-row';
import { useI18n } from '../../i18n/use-i18n';

export function ProgressRow({ label, value, total }: { label: string; value: number; total: number }) {
  const { t, locale } = useI18n();
  const valueText = t('roster.countOfTotal', {
    number: formatNumber(value, locale),
    total: formatNumber(total, locale),
  });
  return <BarRow label={label} valueText={valueText} value={value} maxValue={total} />;
}
