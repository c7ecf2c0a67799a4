import type { Task } from '@volunteer/core/schemas/tasks';
import { SLOT_STEP_MINUTES } from '@volunteer/core/signups/slot';
import { formatDay, spansMidnight } from '@volunteer/core/time/format';
import { addMinutes } from '@volunteer/core/time/instant';
import { getLondonDay, getLondonTime } from '@volunteer/core/time/london';
import { formatDuration } from '../../../i18n/format';
import { useI18n } from '../../../i18n/use-i18n';
import { Card } from '../../../ui/card';
import { Divider } from '../../../ui/layout';
import { Section } from '../../../ui/section';
import { Stepper } from '../../../ui/stepper';
import { Text } from '../../../ui/text';
import { HourlyCoverage } from './hourly-coverage';
import type { SlotChoice } from './use-slot-choice';

export function HoursSection({ task, choice }: { task: Task; choice: SlotChoice }) {
  const { t, locale } = useI18n();
  const formatOffset = (offset: number) => getLondonTime(addMinutes(task.startsAt, offset));
  const getDayHint = (instant: string) =>
    spansMidnight(task.startsAt, task.endsAt) ? formatDay(getLondonDay(instant), locale) : undefined;

  return (
    <Section title={t('tasks.hours.title')}>
      <Card>
        <Stepper
          label={t('tasks.hours.from')}
          hint={getDayHint(choice.slot.slotStart)}
          value={choice.startOffset}
          onChange={choice.setStartOffset}
          min={choice.minOffset}
          max={choice.maxOffset - SLOT_STEP_MINUTES}
          step={SLOT_STEP_MINUTES}
          formatValue={formatOffset}
        />
        <Stepper
          label={t('tasks.hours.until')}
          hint={getDayHint(choice.slot.slotEnd)}
          value={choice.endOffset}
          onChange={choice.setEndOffset}
          min={choice.startOffset + SLOT_STEP_MINUTES}
          max={choice.maxOffset}
          step={SLOT_STEP_MINUTES}
          formatValue={formatOffset}
        />
        <Text variant="small" color="muted">
          {t('tasks.hours.minimum', { duration: formatDuration(t, task.minMinutes ?? SLOT_STEP_MINUTES) })}
        </Text>
        <Divider />
        <HourlyCoverage task={task} choice={choice} />
      </Card>
    </Section>
  );
}
