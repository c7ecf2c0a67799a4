import type { Period } from '@volunteer/core/schemas/reports';
import { getPresetPeriod, PERIOD_PRESETS, type PeriodPreset } from '@volunteer/core/reports/periods';
import { getLondonDay, type Day } from '@volunteer/core/time/london';
import { useState } from 'react';
import { useNow } from '../../data/use-now';
import { useI18n } from '../../i18n/use-i18n';
import { SingleSelectChips } from '../../ui/chips';
import { Column, Row } from '../../ui/layout';
import { DAY_FIELD_MIN_WIDTH, DayField } from '../../ui/picker-fields';

const OPTIONS = [...PERIOD_PRESETS, 'custom'] as const;

/** `period` is null while the chosen days are incomplete or reversed. */
export function usePeriodChoice() {
  const today = getLondonDay(useNow());
  const [option, setOption] = useState<PeriodPreset | 'custom'>('last12Months');
  const [days, setDays] = useState<Record<keyof Period, Day | null>>(getPresetPeriod('last12Months', today));

  function selectOption(selectedOption: PeriodPreset | 'custom'): void {
    setOption(selectedOption);
    if (selectedOption !== 'custom') setDays(getPresetPeriod(selectedOption, today));
  }

  const { firstDay, lastDay } = days;
  const period = firstDay && lastDay && firstDay <= lastDay ? { firstDay, lastDay } : null;
  return { period, option, selectOption, days, setDays };
}

export function PeriodPicker({ choice }: { choice: ReturnType<typeof usePeriodChoice> }) {
  const { t } = useI18n();
  const { period, option, selectOption, days, setDays } = choice;

  function getError(field: keyof Period): string | undefined {
    if (!days[field]) return t('errors.required');
    return field === 'lastDay' && days.firstDay && !period ? t('errors.period_reversed') : undefined;
  }

  return (
    <>
      <SingleSelectChips
        label={t('reports.period')}
        options={OPTIONS.map((value) => ({ value, label: t(`reports.periods.${value}`) }))}
        value={option}
        onChange={selectOption}
      />
      {option === 'custom' && (
        <Row wrap align="flex-start">
          {(['firstDay', 'lastDay'] as const).map((field) => (
            <Column key={field} minWidth={DAY_FIELD_MIN_WIDTH}>
              <DayField
                label={t(`reports.${field}`)}
                error={getError(field)}
                value={days[field]}
                onChange={(day) => setDays({ ...days, [field]: day })}
              />
            </Column>
          ))}
        </Row>
      )}
    </>
  );
}
