import { translateError } from '@volunteer/core/errors';
import type { EditableTask, OrganiserTask } from '@volunteer/core/schemas/posting';
import { formatDay } from '@volunteer/core/time/format';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { TaskSummary } from '../../../components/task-summary';
import { useCopyTask } from '../../../data/posting';
import { useI18n } from '../../../i18n/use-i18n';
import { Banner, ErrorBanner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { DiscardGuard } from '../../../ui/discard-guard';
import { FieldError } from '../../../ui/field';
import { Column, Row, Stack } from '../../../ui/layout';
import { DAY_FIELD_MIN_WIDTH, DayField } from '../../../ui/picker-fields';
import { Screen } from '../../../ui/screen';
import { SegmentedControl } from '../../../ui/segmented-control';
import { EditableTaskLoader } from '../editable-task-loader';
import { ResultScreen } from '../result-screen';
import { GradualHoursFields } from './gradual-hours-fields';
import { PlannedDays } from './planned-days';
import { FREQUENCIES, useRepeatPlan, type RepeatPlan } from './use-repeat-plan';

export function RepeatTaskScreen() {
  const { t } = useI18n();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <EditableTaskLoader taskId={id} title={t('posting.repeat.title')}>
      {(task) => <RepeatTask task={task} />}
    </EditableTaskLoader>
  );
}

function RepeatTask({ task }: { task: EditableTask }) {
  const { t, locale } = useI18n();
  const plan = useRepeatPlan(task);
  const copy = useCopyTask(task.id);
  const [copies, setCopies] = useState<OrganiserTask[] | null>(null);
  const isDraft = task.status === 'draft';

  async function saveCopies() {
    const result = await copy.run({ days: plan.occurrences });
    if (result.ok) setCopies(result.data.items);
  }

  if (copies) {
    const { startsAt, endsAt } = copies[0] ?? task;
    return (
      <ResultScreen
        title={t('common.saved')}
        message={
          isDraft ? t('posting.repeat.draftsSaved') : t('posting.repeat.published', { count: copies.length })
        }
        task={{ ...task, startsAt, endsAt }}
        doneHref="/organise"
      />
    );
  }

  const count = plan.occurrences.length;
  const [blockingReason] = plan.plannedDays.flatMap(({ day, decision, isIncluded }) =>
    isIncluded && !decision.ok
      ? [t('posting.repeat.dayError', { day: formatDay(day, locale), reason: translateError(t, decision) })]
      : [],
  );
  return (
    <Screen
      title={t('posting.repeat.title')}
      backHref={`/organise/${task.id}`}
      wide
      footer={
        <>
          {blockingReason ? (
            <Banner announced={false} message={blockingReason} />
          ) : (
            <ErrorBanner error={copy.error} />
          )}
          <Button
            variant="filled"
            label={t(isDraft ? 'posting.repeat.saveDrafts' : 'posting.repeat.publish', { count })}
            disabled={count === 0 || blockingReason !== undefined}
            onPress={saveCopies}
          />
        </>
      }
    >
      <Row wrap gap="xl" align="flex-start">
        <Column minWidth={360}>
          <Stack gap="lg">
            <TaskSummary task={task} />
            <PeriodFields period={plan.period} />
            {(plan.plannedDays.length > 2 || plan.gradualHours) && <GradualHoursFields plan={plan} />}
          </Stack>
        </Column>
        <Column minWidth={360}>
          <PlannedDays plan={plan} />
        </Column>
      </Row>
      <DiscardGuard hasChanges={plan.hasOwnHours} />
    </Screen>
  );
}

function PeriodFields({ period }: { period: RepeatPlan['period'] }) {
  const { t } = useI18n();
  const isOnce = period.frequency === 'once';
  return (
    <>
      <SegmentedControl
        label={t('posting.repeat.frequencyLabel')}
        options={FREQUENCIES.map((value) => ({ value, label: t(`posting.repeat.frequencies.${value}`) }))}
        value={period.frequency}
        onChange={period.setFrequency}
      />
      <Row wrap gap="md" align="flex-start">
        <Column minWidth={DAY_FIELD_MIN_WIDTH}>
          <DayField
            label={t(isOnce ? 'posting.form.day' : 'posting.repeat.firstDay')}
            value={period.firstDay}
            minDay={period.today}
            onChange={period.setFirstDay}
          />
        </Column>
        {!isOnce && (
          <Column minWidth={DAY_FIELD_MIN_WIDTH}>
            <DayField
              label={t('posting.repeat.lastDay')}
              value={period.lastDay}
              minDay={period.firstDay ?? period.today}
              maxDay={period.maxLastDay}
              onChange={period.setLastDay}
            />
          </Column>
        )}
      </Row>
      <FieldError message={period.error && translateError(t, period.error)} />
    </>
  );
}
