import type { Translator } from '@volunteer/core/messages/translator';
import type { OrganiserTask, OrganiserTaskQuery } from '@volunteer/core/schemas/posting';
import { getLondonDay } from '@volunteer/core/time/london';
import { useLocalSearchParams, useRouter } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Plus from 'lucide-react-native/icons/plus';
import { useDeferredValue } from 'react';
import { useOrganiserTasks } from '../data/posting';
import { LiveUpdates } from '../data/use-live-updates';
import { useNow } from '../data/use-now';
import { useSession } from '../data/use-session';
import { formatRelativeDay } from '../i18n/format';
import { useI18n } from '../i18n/use-i18n';
import { Button } from '../ui/button';
import { Checkbox } from '../ui/checkbox';
import { requestLeave } from '../ui/leave-interceptors';
import { ListRow } from '../ui/list-row';
import { ListScreen } from '../ui/list-screen';
import { SegmentedControl } from '../ui/segmented-control';
import { EmptyState } from '../ui/states';
import { TaskCard, type StatusLine } from './task-card';

const VIEWS: OrganiserTaskQuery['view'][] = ['upcoming', 'drafts', 'past'];

function getStatusLine(t: Translator, task: OrganiserTask): StatusLine {
  const { status, capacity, placesLeft, itemsRemaining, pendingCount } = task;
  if (task.hasVisitAlert) return { tone: 'danger', icon: CircleAlert, text: t('safeguarding.visit.title') };
  if (status === 'draft' || status === 'cancelled')
    return { tone: 'neutral', text: t(`posting.list.${status}`) };
  if (status === 'done') {
    const attendance = t('posting.list.attended', { number: capacity - placesLeft });
    return { tone: 'neutral', text: capacity > 0 ? attendance : t('tasks.closed.done') };
  }
  if (task.needsLead) return { tone: 'danger', icon: CircleAlert, text: t('posting.list.needsLead') };

  const lines = [
    capacity > 0 && t('posting.list.filled', { filled: capacity - placesLeft, capacity }),
    itemsRemaining > 0 && t('posting.list.itemsRemaining', { remaining: itemsRemaining }),
    capacity === 0 && itemsRemaining === 0 && t('common.allPledged'),
    pendingCount > 0 && t('posting.list.pending', { count: pendingCount }),
  ];
  const text = lines.filter(Boolean).join('\n');
  if (pendingCount > 0) return { tone: 'info', text };
  return { tone: placesLeft + itemsRemaining === 0 ? 'success' : 'fruit', text };
}

/** The organiser's tasks. On a wide layout, `selectedId` is the task that is open beside the list. */
export function OrganiserTaskList({ selectedId }: { selectedId?: string }) {
  const { t, locale } = useI18n();
  const router = useRouter();
  const today = getLondonDay(useNow());
  const isCoordinator = useSession().user?.role === 'coordinator';

  // The filter is in the route's parameters, so that the list beside an opened task keeps it.
  const params = useLocalSearchParams<{ view?: string; everyone?: string }>();
  const view = VIEWS.find((candidate) => candidate === params.view) ?? 'upcoming';
  const everyone = isCoordinator && params.everyone === 'true';
  const filterParams = { ...(view !== 'upcoming' && { view }), ...(everyone && { everyone: 'true' }) };

  // Deferred, so that the tapped control changes before the list does.
  const list = useOrganiserTasks({ view: useDeferredValue(view), everyone: useDeferredValue(everyone) });
  const pendingCount = list.data?.pendingCount;

  function selectTask(id: string) {
    if (id !== selectedId) requestLeave(() => router.setParams({ id }));
  }

  function renderTask(task: OrganiserTask) {
    const target = selectedId
      ? { onPress: () => selectTask(task.id) }
      : { href: { pathname: '/organise/[id]', params: { id: task.id, ...filterParams } } };
    return (
      <TaskCard
        // "Choose your hours" is addressed to volunteers.
        task={{ ...task, flexible: false }}
        statusLine={getStatusLine(t, task)}
        selected={task.id === selectedId}
        {...target}
      />
    );
  }

  return (
    <ListScreen
      title={t('common.navigation.organise')}
      backHref={null}
      list={list}
      getKey={(task) => task.id}
      getHeading={(task) => formatRelativeDay(t, locale, getLondonDay(task.startsAt), today)}
      renderItem={renderTask}
      empty={
        <EmptyState
          icon={ClipboardList}
          title={t(`posting.list.empty.${view}.title`)}
          message={t(`posting.list.empty.${view}.message`)}
        />
      }
      footer={
        <Button
          variant={selectedId ? 'outline' : 'filled'}
          icon={Plus}
          label={t('posting.form.newTitle')}
          href="/organise/new"
        />
      }
    >
      <LiveUpdates refresh={list.refresh} />
      {pendingCount ? (
        <ListRow
          icon={Hourglass}
          title={t('roster.approvals.title')}
          subtitle={t('posting.list.pending', { count: pendingCount })}
          href="/organise/approvals"
        />
      ) : null}
      <SegmentedControl
        label={t('posting.list.viewLabel')}
        options={VIEWS.map((value) => ({ value, label: t(`posting.list.views.${value}`) }))}
        value={view}
        onChange={(value) => router.setParams({ view: value })}
      />
      {isCoordinator && (
        <Checkbox
          label={t('posting.list.everyone')}
          value={everyone}
          onChange={(value) => router.setParams({ everyone: String(value) })}
        />
      )}
    </ListScreen>
  );
}
