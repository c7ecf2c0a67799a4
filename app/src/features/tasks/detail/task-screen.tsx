import { hasPledged } from '@volunteer/core/pledges/has-pledged';
import type { Task } from '@volunteer/core/schemas/tasks';
import { decideJoin, getJoinDeadline } from '@volunteer/core/signups/decide-join';
import { isBefore } from '@volunteer/core/time/instant';
import { useLocalSearchParams } from 'expo-router';
import Signpost from 'lucide-react-native/icons/signpost';
import { useRef } from 'react';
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
import { FocusTarget, type Focusable } from '../../../ui/focus-target';
import { Divider, Row } from '../../../ui/layout';
import { Screen } from '../../../ui/screen';
import { EmptyState, ErrorState, LoadingState } from '../../../ui/states';
import { Text } from '../../../ui/text';
import { CancelSignup } from './cancel-signup';
import { DbsNotice } from './dbs-notice';
import { HoursSection } from './hours-section';
import { ItemsSection } from './items-section';
import { JoinBar } from './join-bar';
import { getMainAction } from './main-action';
import { MyPledges } from './my-pledges';
import { MyStatus } from './my-status';
import { PledgeBar, PledgeOnlyButton } from './pledge-actions';
import { TaskFacts } from './task-facts';
import { TaskLinks } from './task-links';
import { TaskRequirements } from './task-requirements';
import { usePledgeChoice } from './use-pledge-choice';
import { useSlotChoice } from './use-slot-choice';
import { useStatusFocus } from './use-status-focus';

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
  const { scrollRef, statusRef, pledgesRef } = useStatusFocus(task);
  const itemsRef = useRef<Focusable>(null);
  const footers = {
    join: (
      <>
        <JoinBar task={task} decision={decision} pledgeChoice={pledgeChoice} />
        <PledgeOnlyButton choice={pledgeChoice} />
      </>
    ),
    pledge: <PledgeBar choice={pledgeChoice} />,
    find_task: <FindTaskButton />,
  };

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
      footer={mainAction && footers[mainAction]}
    >
      {status !== 'open' && status !== 'full' && mySignup?.cancelReason !== 'task_cancelled' && (
        <Banner tone="neutral" message={t(`tasks.closed.${status}`)} />
      )}
      {mySignup && <MyStatus ref={statusRef} task={{ ...task, mySignup }} />}
      <MyPledges ref={pledgesRef} task={task} />
      {mainAction === 'join' && <DbsNotice taskId={task.id} decision={decision} />}
      <TaskFacts task={task} onShowItems={() => itemsRef.current?.focus()} />
      {mainAction === 'pledge' && !decision.ok && decision.code === 'task_full' && (
        <WaitlistButton task={task} variant="outline" />
      )}
      <AnnouncementList title={t('tasks.announcements')} announcements={task.announcements} />
      {task.description ? <Text align="natural">{task.description}</Text> : null}
      <TaskRequirements task={task} />
      {canChooseHours && <HoursSection task={task} choice={slotChoice} />}
      {task.items.length > 0 && (
        <FocusTarget ref={itemsRef}>
          <ItemsSection task={task} choice={pledgeChoice} />
        </FocusTarget>
      )}
      <MoneyNotice />
      {mySignup && <CancelSignup signup={mySignup} hasPledges={hasPledged(task)} />}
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
