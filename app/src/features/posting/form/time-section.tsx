import { daySchema } from '@volunteer/core/schemas/fields';
import { addMinutesToTime, decideTimeRange, type TimeRange } from '@volunteer/core/tasks/hours';
import { TEMPLATE_DEFAULTS } from '@volunteer/core/tasks/templates';
import { formatDayAndTimeRange } from '@volunteer/core/time/format';
import { getMinutesBetween, isBefore } from '@volunteer/core/time/instant';
import { getLondonDay, type TimeOfDay } from '@volunteer/core/time/london';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useNow } from '../../../data/use-now';
import { formatDuration } from '../../../i18n/format';
import { useI18n } from '../../../i18n/use-i18n';
import { Checkbox } from '../../../ui/checkbox';
import { FactRow } from '../../../ui/fact-row';
import { FormDayField } from '../../../ui/form/form-fields';
import { Column, Row } from '../../../ui/layout';
import { DayField, TimeField } from '../../../ui/picker-fields';
import { Section } from '../../../ui/section';
import { AudienceCount } from './audience-count';
import type { TaskForm } from './use-task-form';

/** Returns null while the picked day and times are incomplete or invalid. */
function useTimeRange({ control }: TaskForm): TimeRange | null {
  const [day, startTime, endTime, endDay] = useWatch({
    control,
    name: ['day', 'startTime', 'endTime', 'endDay'],
  });
  if (!day || !startTime || !endTime) return null;
  if (![day, endDay ?? day].every((value) => daySchema.safeParse(value).success)) return null;
  const decision = decideTimeRange({ day, startTime, endTime, endDay });
  return decision.ok && isBefore(decision.range.startsAt, decision.range.endsAt) ? decision.range : null;
}

export function TimeSection({ form }: { form: TaskForm }) {
  const { t, locale } = useI18n();
  const { control } = form;
  const today = getLondonDay(useNow());
  const range = useTimeRange(form);
  const start = useController({ control, name: 'startTime' });
  const end = useController({ control, name: 'endTime' });
  const day = useWatch({ control, name: 'day' });
  // Null means a task of one day, and '' a last day that is still missing.
  const endDay = useController({ control, name: 'endDay' });
  const hasEndDay = endDay.field.value !== null;
  const [keepsTemplateDuration, setKeepsTemplateDuration] = useState(form.isFromTemplate);

  function changeStartTime(startTime: TimeOfDay | null) {
    const { durationMinutes } = TEMPLATE_DEFAULTS[form.getValues('category')];
    form.changeValues({
      startTime,
      ...(startTime && keepsTemplateDuration && { endTime: addMinutesToTime(startTime, durationMinutes) }),
    });
  }

  function changeEndTime(endTime: TimeOfDay | null) {
    setKeepsTemplateDuration(false);
    form.changeValues({ endTime });
  }

  return (
    <Section title={t('posting.form.when')}>
      <FormDayField control={control} name="day" label={t('posting.form.day')} minDay={today} />
      <Row wrap align="flex-start" gap="md">
        <Column>
          <TimeField
            label={t('posting.form.startTime')}
            value={start.field.value}
            error={start.fieldState.error?.message}
            onChange={changeStartTime}
          />
        </Column>
        <Column>
          <TimeField
            label={t('posting.form.endTime')}
            value={end.field.value}
            error={end.fieldState.error?.message}
            onChange={changeEndTime}
          />
        </Column>
      </Row>
      <Checkbox
        label={t('posting.form.severalDays')}
        value={hasEndDay}
        onChange={(isRequested) => form.changeValues({ endDay: isRequested ? '' : null })}
      />
      {hasEndDay && (
        <DayField
          label={t('posting.form.endDay')}
          minDay={day ?? today}
          value={endDay.field.value}
          error={endDay.fieldState.error?.message}
          onChange={(value) => form.changeValues({ endDay: value ?? '' })}
        />
      )}
      {range && (
        <FactRow
          bold
          icon={Clock}
          text={formatDayAndTimeRange(range.startsAt, range.endsAt, locale)}
          hint={formatDuration(t, getMinutesBetween(range.startsAt, range.endsAt))}
        />
      )}
      {range && <AudienceCount form={form} range={range} />}
    </Section>
  );
}
