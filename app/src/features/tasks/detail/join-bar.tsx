import { translateError, type Decision } from '@volunteer/core/errors';
import type { Task } from '@volunteer/core/schemas/tasks';
import type { Slot } from '@volunteer/core/signups/slot';
import { listTimeParts } from '../../../components/task-time';
import { WaitlistButton } from '../../../components/waitlist-button';
import { useJoinTask } from '../../../data/tasks';
import { useI18n } from '../../../i18n/use-i18n';
import { Banner, ErrorBanner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { Phrases } from '../../../ui/phrases';
import { Text } from '../../../ui/text';
import { isDbsRejection } from './dbs-notice';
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
    if (decision.code === 'task_full' && task.onWaitlist) return <WaitlistButton task={task} />;
    return (
      <>
        {isDbsRejection(decision) ? (
          <Text>{t('tasks.dbsNeeded')}</Text>
        ) : (
          <Banner message={translateError(t, decision)} />
        )}
        {decision.code === 'task_full' ? (
          <WaitlistButton task={task} variant="filled" />
        ) : (
          <Button variant="filled" label={t('tasks.join')} disabled />
        )}
      </>
    );
  }

  const { slot } = decision;
  const { pledges, extraCount } = pledgeChoice;
  const summary = listTimeParts({ startsAt: slot.slotStart, endsAt: slot.slotEnd }, locale, true);
  if (extraCount > 0) summary.push(t('tasks.items.summary', { count: extraCount }));

  async function submitSignup() {
    const result = await joinTask.run({ ...slot, pledges });
    if (result.ok) pledgeChoice.clear();
  }

  return (
    <>
      <ErrorBanner error={joinTask.error} />
      <Phrases phrases={summary} />
      <Button variant="filled" label={t('tasks.join')} onPress={submitSignup} />
    </>
  );
}
