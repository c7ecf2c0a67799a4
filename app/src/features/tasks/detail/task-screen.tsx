import type { Decision } from '@volunteer/core/errors';
import type { Task } from '@volunteer/core/schemas/tasks';
import { decideJoin, getJoinDeadline } from '@volunteer/core/signups/decide-join';
import { isTaskActive } from '@volunteer/core/tasks/status';
import { isBefore } from '@volunteer/core/time/instant';
import { useLocalSearchParams } from 'expo-router';
import Signpost from 'lucide-react-native/icons/signpost';
import { AnnouncementList } from '../../../components/announcement-list';
import { CategoryTile } from '../../../components/category-tile';
import { MoneyNotice } from '../../../components/money-notice';
import { WaitlistButton } from '../../../components/waitlist-button';
import { useTask } from '../../../data/tasks';
import { useApiQuery } from '../../../data/use-api-query';
import { useNow } from '../../../data/use-now';
import { useI18n } from '../../../i18n/use-i18n';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { Divider, Row } from '../../../ui/layout';
import { Screen } from '../../../ui/screen';
import { EmptyState, ErrorState, LoadingState } from '../../../ui/states';
import { Text } from '../../../ui/text';
import { CancelSignup } from './cancel-signup';
import { DbsNotice } from './dbs-notice';
import { HoursSection } from './hours-section';
import { ItemsSection } from './items-section';
import { JoinBar } from './join-bar';
import { MyStatus } from './my-status';
import { PledgeBar, PledgeOnlyButton } from './pledge-actions';
import { TaskFacts } from './task-facts';
import { TaskLinks } from './task-links';
import { TaskRequirements } from './task-requirements';
import { usePledgeChoice } from './use-pledge-choice';
import { useSlotChoice } from './use-slot-choice';
import { useStatusFocus } from './use-status-focus';

/** Chooses what the bottom bar offers. A blocked join keeps its bar, which gives the reason. */
function getMainAction(
  task: Task,
  joinDecision: Decision,
  hasChosenItems: boolean,
): 'join' | 'pledge' | null {
  if (!isTaskActive(task)) return null;
  const rejectionCode = joinDecision.ok ? null : joinDecision.code;
  if (rejectionCode === 'already_joined') return hasChosenItems ? 'pledge' : null;
  const hasNoPlaces = rejectionCode === 'task_full' || rejectionCode === 'items_only';
  if (hasNoPlaces && task.itemsRemaining > 0) return 'pledge';
  return task.capacity > 0 ? 'join' : null;
}

/** The next step for someone who followed an old link. */
function FindTaskButton() {
  const { t } = useI18n();
  return <Button variant="filled" label={t('common.findTask')} href="/" dismissTo />;
}

function TaskDetail({ task, onRefresh }: { task: Task; onRefresh: () => unknown }) {
  const { t } = useI18n();
  const now = useNow();
  const slotChoice = useSlotChoice(task, now);
  const pledgeChoice = usePledgeChoice(task, now);
  const { mySignup, status } = task;
  const decision = decideJoin({
    task,
    volunteer: task.myFacts,
    latestSignup: mySignup,
    requestedSlot: slotChoice.slot,
    now,
  });
  const mainAction = getMainAction(task, decision, pledgeChoice.extraCount > 0);
  const canChooseHours =
    task.flexible && mainAction === 'join' && task.placesLeft > 0 && isBefore(now, getJoinDeadline(task));
  const { scrollRef, statusRef } = useStatusFocus(mySignup?.status);

  return (
    <Screen
      title={task.title}
      overline={
        <Row gap="md">
          <CategoryTile category={task.category} />
          <Text color="muted">{t(`common.categories.${task.category}`)}</Text>
        </Row>
      }
      scrollRef={scrollRef}
      onRefresh={onRefresh}
      end={
        <>
          <Divider />
          <TaskLinks task={task} />
        </>
      }
      footer={
        mainAction === 'join' ? (
          <JoinBar task={task} decision={decision} pledgeChoice={pledgeChoice} />
        ) : (
          mainAction === 'pledge' && <PledgeBar choice={pledgeChoice} />
        )
      }
    >
      {status !== 'open' && status !== 'full' && mySignup?.cancelReason !== 'task_cancelled' && (
        <Banner tone="neutral" message={t(`tasks.closed.${status}`)}>
          {!mySignup && !task.canManage && <FindTaskButton />}
        </Banner>
      )}
      {mySignup && <MyStatus ref={statusRef} task={{ ...task, mySignup }} />}
      {mainAction === 'join' && <DbsNotice taskId={task.id} decision={decision} />}
      <TaskFacts task={task} />
      {mainAction === 'pledge' && !decision.ok && decision.code === 'task_full' && (
        <WaitlistButton task={task} variant="outline" />
      )}
      <AnnouncementList title={t('tasks.announcements')} announcements={task.announcements} />
      {task.description ? <Text align="natural">{task.description}</Text> : null}
      <TaskRequirements task={task} />
      {canChooseHours && <HoursSection task={task} choice={slotChoice} />}
      {task.items.length > 0 && (
        <ItemsSection task={task} choice={pledgeChoice}>
          {mainAction === 'join' && <PledgeOnlyButton choice={pledgeChoice} />}
        </ItemsSection>
      )}
      <MoneyNotice />
      {mySignup && (
        <CancelSignup signup={mySignup} hasPledges={task.items.some((item) => item.myQuantity > 0)} />
      )}
    </Screen>
  );
}

export function TaskScreen() {
  const { t } = useI18n();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: task, error, refresh } = useTask(id);
  // Fills the cache for DbsRequestButton, which mounts only after the task has loaded.
  useApiQuery('/api/me/dbs-request', {}, { revalidateIfStale: false });
  if (task) return <TaskDetail key={task.id} task={task} onRefresh={refresh} />;
  if (error?.status === 404 || error?.status === 400) {
    return (
      <Screen title={t('common.task')}>
        <EmptyState
          icon={Signpost}
          title={t('common.notFound.heading')}
          message={t('common.notFound.message')}
        >
          <FindTaskButton />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen title={t('common.task')}>
      {error ? <ErrorState error={error} onRetry={refresh} /> : <LoadingState />}
    </Screen>
  );
}
