import type { RosterTask } from '@volunteer/core/schemas/roster';
import { formatDayAndTimeRange } from '@volunteer/core/time/format';
import { useRouter } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { CATEGORY_ICONS } from '../../components/category-tile';
import { OrganiserTaskList } from '../../components/organiser-task-list';
import { useApiList } from '../../data/use-api-list';
import { useLiveUpdates } from '../../data/use-live-updates';
import { useI18n } from '../../i18n/use-i18n';
import { FactRow } from '../../ui/fact-row';
import { Stack } from '../../ui/layout';
import { ListScreen } from '../../ui/list-screen';
import { SplitView } from '../../ui/split-view';
import { EmptyState } from '../../ui/states';
import { spacing } from '../../ui/theme';
import { RequestCard } from './people/request-card';
import { useAnsweredRequests } from './people/use-answered-requests';

function TaskHeading({ task }: { task: RosterTask }) {
  const { t, locale } = useI18n();
  const router = useRouter();
  return (
    <FactRow
      bold
      icon={CATEGORY_ICONS[task.category]}
      text={task.title}
      direction="auto"
      hint={formatDayAndTimeRange(task.startsAt, task.endsAt, locale)}
      action={{ label: t('common.openTask'), onPress: () => router.push(`/organise/${task.id}`) }}
    />
  );
}

function ApprovalQueue() {
  const { t } = useI18n();
  const list = useApiList('/api/organise/approvals', {});
  useLiveUpdates(list.refresh);
  const { requests, recordAnswer } = useAnsweredRequests(list.items);
  const rows = requests.map((request, index) => ({
    request,
    isFirstOfTask: requests[index - 1]?.task.id !== request.task.id,
  }));

  return (
    <ListScreen
      title={t('roster.approvals.title')}
      backHref="/organise"
      list={{ ...list, items: rows }}
      getKey={({ request }) => request.id}
      renderItem={({ request, isFirstOfTask }) => (
        <Stack style={isFirstOfTask && { paddingTop: spacing.md }}>
          {isFirstOfTask && <TaskHeading task={request.task} />}
          <RequestCard
            task={request.task}
            entry={request}
            onAnswer={(status) => recordAnswer(request, status)}
          />
        </Stack>
      )}
      empty={
        <EmptyState
          icon={CircleCheck}
          title={t('roster.approvals.emptyTitle')}
          message={t('roster.approvals.emptyMessage')}
        />
      }
    />
  );
}

export function ApprovalsScreen() {
  const { t } = useI18n();
  return (
    <SplitView
      list={<OrganiserTaskList />}
      detail={<ApprovalQueue />}
      placeholder={t('roster.approvals.title')}
    />
  );
}
