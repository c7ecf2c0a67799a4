import type { TaskCard as TaskCardData, TaskFilter, TaskPin } from '@volunteer/core/schemas/tasks';
import { getLater } from '@volunteer/core/time/instant';
import { getLondonDay } from '@volunteer/core/time/london';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Sprout from 'lucide-react-native/icons/sprout';
import { memo, useRef, useState } from 'react';
import type { View } from 'react-native';
import { TaskCard } from '../../../components/task-card';
import { getTaskStatusLine } from '../../../components/task-status-line';
import { TodayCard } from '../../../components/today-card';
import { useTaskList } from '../../../data/tasks';
import { useNow } from '../../../data/use-now';
import { useTodayTasks } from '../../../data/use-today-tasks';
import { formatRelativeDay } from '../../../i18n/format';
import { useI18n } from '../../../i18n/use-i18n';
import { Button } from '../../../ui/button';
import { Column, Row } from '../../../ui/layout';
import { ListScreen } from '../../../ui/list-screen';
import { SegmentedControl } from '../../../ui/segmented-control';
import { EmptyState } from '../../../ui/states';
import { Text } from '../../../ui/text';
import { MapSection } from './map-section';
import { FilterPanel, FilterSummary } from './task-filters';

type TaskView = 'list' | 'map';

// Memoized, so that a tap on a filter or the arrival of a page does not render every card again.
const ListedTask = memo(function ListedTask({ task }: { task: TaskCardData }) {
  const { t } = useI18n();
  // A volunteer who has joined has already chosen their hours.
  const flexible = task.flexible && !task.myStatus;
  return <TaskCard task={{ ...task, flexible }} statusLine={getTaskStatusLine(t, task)} />;
});

export function TasksScreen() {
  const { t, locale } = useI18n();
  const now = useNow();
  const today = getLondonDay(now);
  const [filter, setFilter] = useState<TaskFilter>({});
  const [isFilterPanelOpen, setIsFilterPanelOpen] = useState(false);
  const [view, setView] = useState<TaskView>('list');
  const [selectedPin, setSelectedPin] = useState<TaskPin>();
  const filterButtonRef = useRef<View>(null);

  const listFilter = { ...filter, areaPostcode: selectedPin?.areaPostcode };
  // The unfiltered list stays mounted, so the today card remains while a filtered list loads or fails.
  const isFiltered = Object.values(listFilter).some(Boolean);
  const unfilteredList = useTaskList({});
  const filteredList = useTaskList(isFiltered ? listFilter : null);
  const list = isFiltered ? filteredList : unfilteredList;
  const todayTasks = useTodayTasks(unfilteredList.data?.today);
  const moreCount = list.lastPage?.moreCount ?? 0;

  function changeFilter(newFilter: TaskFilter) {
    setFilter(newFilter);
    setSelectedPin(undefined);
  }

  function changeView(newView: TaskView) {
    setView(newView);
    setSelectedPin(undefined);
  }

  function closeFilterPanel() {
    setIsFilterPanelOpen(false);
    filterButtonRef.current?.focus();
  }

  const moreMessage = t('tasks.moreTasks', { count: moreCount });
  const widenButton = <Button label={t('tasks.widen')} onPress={() => changeFilter({ widen: true })} />;
  const filterProps = { filter, today, onChange: changeFilter };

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
      {view === 'list' && todayTasks.map((task) => <TodayCard key={task.mySignup.id} task={task} />)}
      <Row wrap>
        <Column>
          <SegmentedControl
            label={t('tasks.view.label')}
            options={[
              { value: 'list', label: t('tasks.view.list') },
              { value: 'map', label: t('tasks.view.map') },
            ]}
            value={view}
            onChange={changeView}
          />
        </Column>
        <Button
          ref={filterButtonRef}
          icon={SlidersHorizontal}
          label={t('tasks.filters.title')}
          expanded={isFilterPanelOpen}
          onPress={() => setIsFilterPanelOpen(!isFilterPanelOpen)}
        />
      </Row>
      {isFilterPanelOpen ? (
        <FilterPanel {...filterProps} onClose={closeFilterPanel} />
      ) : (
        <FilterSummary {...filterProps} />
      )}
      {view === 'map' && <MapSection filter={filter} selectedPin={selectedPin} onSelect={setSelectedPin} />}
    </ListScreen>
  );
}
