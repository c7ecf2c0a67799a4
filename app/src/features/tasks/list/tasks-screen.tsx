import type { TaskCard as TaskCardData, TaskFilter, TaskPin } from '@volunteer/core/schemas/tasks';
import { getLater } from '@volunteer/core/time/instant';
import { getLondonDay } from '@volunteer/core/time/london';
import Sprout from 'lucide-react-native/icons/sprout';
import { memo, useCallback, useDeferredValue, useState, type SetStateAction } from 'react';
import { TaskCard } from '../../../components/task-card';
import { getTaskStatusLine } from '../../../components/task-status-line';
import { TodayCard } from '../../../components/today-card';
import { RefreshOnRefocus } from '../../../data/refresh-on-refocus';
import { useTaskList } from '../../../data/tasks';
import { useNow } from '../../../data/use-now';
import { useTodayTasks } from '../../../data/use-today-tasks';
import { formatRelativeDay } from '../../../i18n/format';
import { useI18n } from '../../../i18n/use-i18n';
import { Button } from '../../../ui/button';
import { ListScreen } from '../../../ui/list-screen';
import { EmptyState } from '../../../ui/states';
import { Text } from '../../../ui/text';
import { useResultCountAnnouncement } from '../../../ui/use-announcement';
import { MapSection } from './map-section';
import { TaskToolbar, type TaskView } from './task-toolbar';

// Memoized, so that a tap on a filter or the arrival of a page does not render every card again.
const ListedTask = memo(function ListedTask({ task }: { task: TaskCardData }) {
  const { t } = useI18n();
  // After joining, the hours are chosen and the status line says whether approval is still awaited.
  const cardTask = task.myStatus ? { ...task, flexible: false, needsApproval: false } : task;
  return <TaskCard task={cardTask} statusLine={getTaskStatusLine(t, task)} />;
});

export function TasksScreen() {
  const { t, locale } = useI18n();
  const now = useNow();
  const today = getLondonDay(now);
  const [filter, setFilter] = useState<TaskFilter>({});
  const [view, setView] = useState<TaskView>('list');
  const [selectedPin, setSelectedPin] = useState<TaskPin>();

  // Deferred, so that the tapped control changes before the list does.
  const listFilter = { ...useDeferredValue(filter), areaPostcode: selectedPin?.areaPostcode };
  // The unfiltered list stays mounted, so the today card remains while a filtered list loads or fails.
  const isFiltered = Object.values(listFilter).some(Boolean);
  const unfilteredList = useTaskList({});
  const filteredList = useTaskList(isFiltered ? listFilter : null);
  const list = isFiltered ? filteredList : unfilteredList;
  useResultCountAnnouncement(isFiltered ? list.data && list : undefined);
  const todayTasks = useTodayTasks(unfilteredList.data?.today);
  const moreCount = list.lastPage?.moreCount ?? 0;

  const changeFilter = useCallback((update: SetStateAction<TaskFilter>) => {
    setFilter(update);
    setSelectedPin(undefined);
  }, []);

  function changeView(newView: TaskView) {
    setView(newView);
    setSelectedPin(undefined);
  }

  const moreMessage = t('tasks.moreTasks', { count: moreCount });
  const widenButton = <Button label={t('tasks.widen')} onPress={() => changeFilter({ widen: true })} />;

  return (
    <ListScreen
      title={t('common.navigation.tasks')}
      list={list}
      scrollToItemsKey={selectedPin?.areaPostcode}
      getKey={(task) => task.id}
      // A task that began on an earlier day and is still open belongs under Today.
      getHeading={(task) => formatRelativeDay(t, locale, getLondonDay(getLater(task.startsAt, now)), today)}
      renderItem={(task) => <ListedTask task={task} />}
      empty={
        <EmptyState
          icon={Sprout}
          title={t('tasks.empty.title')}
          message={moreCount > 0 ? moreMessage : t('tasks.empty.message')}
        >
          {(moreCount > 0 || !filter.widen) && widenButton}
        </EmptyState>
      }
      end={
        moreCount > 0 && (
          <>
            <Text color="muted" align="center">
              {moreMessage}
            </Text>
            {widenButton}
          </>
        )
      }
    >
      <RefreshOnRefocus refresh={unfilteredList.refresh} />
      <RefreshOnRefocus refresh={filteredList.refresh} />
      {view === 'list' && todayTasks.map((task) => <TodayCard key={task.mySignup.id} task={task} />)}
      <TaskToolbar
        view={view}
        filter={filter}
        today={today}
        onViewChange={changeView}
        onFilterChange={changeFilter}
      />
      {view === 'map' && <MapSection filter={filter} selectedPin={selectedPin} onSelect={setSelectedPin} />}
    </ListScreen>
  );
}
