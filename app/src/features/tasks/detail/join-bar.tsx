import { translateError, type Decision } from '@volunteer/core/errors';
import type { Task } from '@volunteer/core/schemas/tasks';
import type { Slot } from '@volunteer/core/signups/slot';
import { formatDayAndTimeRange } from '@volunteer/core/time/format';
import { DbsRequestButton } from '../../../components/dbs-request-button';
import { useJoinTask } from '../../../data/tasks';
import { useI18n } from '../../../i18n/use-i18n';
import { Banner, ErrorBanner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { Text } from '../../../ui/text';
import type { PledgeChoice } from './use-pledge-choice';

interface JoinBarProps {
  task: Task;
  /** The result of `decideJoin`. */
  decision: Decision<{ slot: Slot }>;
  pledgeChoice: PledgeChoice;
}

export function JoinBar({ task, decision: joinDecision, pledgeChoice }: JoinBarProps) {
  const { t, locale } = useI18n();
  const joinTask = useJoinTask(task.id);
  const decision = joinDecision.ok ? (pledgeChoice.rejection ?? joinDecision) : joinDecision;

  if (!decision.ok) {
    return (
      <>
        <Banner message={translateError(t, decision)} />
        {decision.code.startsWith('dbs_') && <DbsRequestButton taskId={task.id} />}
        <Button variant="filled" label={t('tasks.join')} disabled />
      </>
    );
  }

  const { slot } = decision;
  const { pledges, extraCount } = pledgeChoice;
  const time = formatDayAndTimeRange(slot.slotStart, slot.slotEnd, locale);

  async function join() {
    const result = await joinTask.run({ ...slot, pledges });
    if (result.ok) pledgeChoice.clear();
  }

  return (
    <>
      <ErrorBanner error={joinTask.error} />
      <Text>{extraCount > 0 ? `${time} · ${t('tasks.items.summary', { count: extraCount })}` : time}</Text>
      <Button variant="filled" label={t('tasks.join')} onPress={join} />
    </>
  );
}
