import { daySchema } from '@volunteer/core/schemas/fields';
import { addMinutesToTime, decideTimeRange, type TimeRange } from '@volunteer/core/tasks/hours';
import { TEMPLATE_DEFAULTS } from '@volunteer/core/tasks/templates';
import { formatDayAndTimeRange } from '@volunteer/core/time/format';
import { getMinutesBetween, isBefore } from '@volunteer/core/time/instant';
import { getLondonDay, type TimeOfDay } from '@volunteer/core/time/london';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useNow } from '../../../data/use-now';
import { formatDuration } from '../../../i18n/format';
import { useI18n } from '../../../i18n/use-i18n';
import { Card } from '../../../ui/card';
import { Checkbox } from '../../../ui/checkbox';
import { FactRow } from '../../../ui/fact-row';
import { FormDayField, FormTimeField } from '../../../ui/form/form-fields';
import { Column, Row } from '../../../ui/layout';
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
  // An `endDay` of null means a task of one day, and '' a last day that is still missing.
  const [day, endDay] = useWatch({ control, name: ['day', 'endDay'] });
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
      <FormDayField
        control={control}
        name="day"
        label={t('posting.form.day')}
        minDay={today}
        onChange={(value) => form.changeValues({ day: value })}
      />
      <Row wrap align="flex-start" gap="md">
        <Column minWidth={120}>
          <FormTimeField
            control={control}
            name="startTime"
            label={t('posting.form.startTime')}
            onChange={changeStartTime}
          />
        </Column>
        <Column minWidth={120}>
          <FormTimeField
            control={control}
            name="endTime"
            label={t('posting.form.endTime')}
            onChange={changeEndTime}
          />
        </Column>
      </Row>
      <Checkbox
        label={t('posting.form.severalDays')}
        value={endDay !== null}
        onChange={(hasEndDay) => form.changeValues({ endDay: hasEndDay ? '' : null })}
      />
      {endDay !== null && (
        <FormDayField
          control={control}
          name="endDay"
          label={t('posting.form.endDay')}
          minDay={day ?? today}
          onChange={(value) => form.changeValues({ endDay: value ?? '' })}
        />
      )}
      {range && (
        <Card>
          <FactRow
            bold
            icon={Clock}
            text={formatDayAndTimeRange(range.startsAt, range.endsAt, locale)}
            hint={formatDuration(t, getMinutesBetween(range.startsAt, range.endsAt))}
          />
          <AudienceCount form={form} range={range} />
        </Card>
      )}
    </Section>
  );
}
