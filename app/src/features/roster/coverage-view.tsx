import type { RosterEntry, RosterTask } from '@volunteer/core/schemas/roster';
import { occupiesCapacity } from '@volunteer/core/signups/status';
import { getHourlyCoverage } from '@volunteer/core/tasks/coverage';
import { formatDay, formatTimeRange } from '@volunteer/core/time/format';
import { getEarlier, getLater } from '@volunteer/core/time/instant';
import { getDayEnd, getDayStart, getLondonDay, listLondonDays, type Day } from '@volunteer/core/time/london';
import { useState } from 'react';
import { BarRow } from '../../components/bar-row';
import { useNow } from '../../data/use-now';
import { useI18n } from '../../i18n/use-i18n';
import { Card } from '../../ui/card';
import { SingleSelectChips } from '../../ui/chips';
import { Section } from '../../ui/section';

export function CoverageView({ task, entries }: { task: RosterTask; entries: RosterEntry[] }) {
  const { t, locale } = useI18n();
  const [selectedDay, setSelectedDay] = useState<Day>(getLondonDay(useNow()));
  const days = listLondonDays(task.startsAt, task.endsAt);
  const day = days.includes(selectedDay) ? selectedDay : getLondonDay(task.startsAt);

  const hours = getHourlyCoverage({
    startsAt: getLater(task.startsAt, getDayStart(day)),
    endsAt: getEarlier(task.endsAt, getDayEnd(day)),
    occupiedSlots: entries.filter(occupiesCapacity),
  });
  const maxCount = Math.max(...hours.map((hour) => hour.volunteerCount));

  return (
    <Section title={t('roster.coverage.title')} hint={t('roster.coverage.hint')}>
      {days.length > 1 && (
        <SingleSelectChips
          label={t('common.taskDay')}
          options={days.map((value) => ({ value, label: formatDay(value, locale) }))}
          value={day}
          onChange={setSelectedDay}
        />
      )}
      <Card>
        {hours.map(({ slotStart, slotEnd, volunteerCount: count }) => (
          <BarRow
            key={slotStart}
            label={formatTimeRange(slotStart, slotEnd)}
            valueText={count === 0 ? t('common.nobody') : t('common.personCount', { count })}
            value={count}
            maxValue={maxCount}
            color={count === 0 ? 'danger' : 'primary'}
          />
        ))}
      </Card>
    </Section>
  );
}
