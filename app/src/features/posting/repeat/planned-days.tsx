import { translateError } from '@volunteer/core/errors';
import { formatDay, formatDayAndTimeRange } from '@volunteer/core/time/format';
import type { Day } from '@volunteer/core/time/london';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useI18n } from '../../../i18n/use-i18n';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Checkbox } from '../../../ui/checkbox';
import { FieldError } from '../../../ui/field';
import { Divider, Stack } from '../../../ui/layout';
import { Section } from '../../../ui/section';
import { HoursFields } from './hours-fields';
import type { PickedHours, PlannedDay, RepeatPlan } from './use-repeat-plan';

export function PlannedDays({ plan }: { plan: RepeatPlan }) {
  const { t, locale } = useI18n();
  const [showsHours, setShowsHours] = useState(false);
  const [editedDay, setEditedDay] = useState<Day | null>(null);
  const laterDays = plan.period.days.filter((day) => editedDay !== null && day > editedDay);

  function changeHours(day: Day, hours: PickedHours) {
    plan.setHours([day], hours);
    setEditedDay(day);
  }

  const [firstDay] = plan.plannedDays;
  if (!firstDay) return null;
  if (plan.period.frequency === 'once' && firstDay.isIncluded) {
    return <HoursFields hours={firstDay} onChange={(hours) => plan.setHours([firstDay.day], hours)} />;
  }
  return (
    <Section title={t('posting.repeat.days')} hint={t('posting.repeat.daysHint')}>
      <Button
        variant="quiet"
        icon={Clock}
        label={t('posting.repeat.ownHours')}
        expanded={showsHours}
        onPress={() => setShowsHours(!showsHours)}
      />
      <Card>
        {plan.plannedDays.map((planned, index) => (
          <Stack key={planned.day} role="group" aria-label={formatDay(planned.day, locale)}>
            {index > 0 && <Divider />}
            <DayCheckbox planned={planned} onChange={(value) => plan.setIncluded(planned.day, value)} />
            {showsHours && planned.isIncluded && (
              <HoursFields hours={planned} onChange={(hours) => changeHours(planned.day, hours)} />
            )}
            {planned.isIncluded && !planned.decision.ok && (
              <FieldError message={translateError(t, planned.decision)} />
            )}
            {planned.day === editedDay && planned.isIncluded && laterDays.length > 0 && (
              <Button
                variant="quiet"
                icon={ArrowDown}
                label={t('posting.repeat.applyToLater')}
                onPress={() => plan.setHours(laterDays, planned)}
              />
            )}
          </Stack>
        ))}
      </Card>
    </Section>
  );
}

function DayCheckbox({
  planned,
  onChange,
}: {
  planned: PlannedDay;
  onChange: (isIncluded: boolean) => void;
}) {
  const { locale } = useI18n();
  const { day, decision, isIncluded } = planned;
  return (
    <Checkbox
      label={
        decision.ok
          ? formatDayAndTimeRange(decision.range.startsAt, decision.range.endsAt, locale)
          : formatDay(day, locale)
      }
      value={isIncluded}
      onChange={onChange}
    />
  );
}
