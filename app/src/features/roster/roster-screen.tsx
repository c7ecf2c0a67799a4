import type { Roster } from '@volunteer/core/schemas/roster';
import { useLocalSearchParams } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import Package from 'lucide-react-native/icons/package';
import Settings2 from 'lucide-react-native/icons/settings-2';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { OrganiserTaskList } from '../../components/organiser-task-list';
import { SearchField } from '../../components/search-field';
import { listTimeParts } from '../../components/task-time';
import { useRoster } from '../../data/roster';
import { useI18n } from '../../i18n/use-i18n';
import { DeferredUpdates } from '../../ui/deferred';
import { requestLeave } from '../../ui/leave-interceptors';
import { ListScreen } from '../../ui/list-screen';
import { Phrases } from '../../ui/phrases';
import { SegmentedControl } from '../../ui/segmented-control';
import { SplitView } from '../../ui/split-view';
import { CoverageView } from './coverage-view';
import { ItemsView, MatchingPledges } from './items-view';
import { ManageView } from './manage-view';
import { EntryCard } from './people/entry-card';
import { PeopleEmptyState, PeopleTools } from './people/people-tools';
import { RequestCard } from './people/request-card';
import { usePeopleList, type PeopleRow } from './people/use-people-list';
import { RosterSummary } from './roster-summary';
import { HomeVisitBanner, TaskBanners } from './task-banners';

const MIN_LONG_LIST_LENGTH = 8;

const VIEW_ICONS = { people: Users, hours: Clock, items: Package, manage: Settings2 };
type RosterView = keyof typeof VIEW_ICONS;

function listViews({ task, itemNeeds }: Roster): RosterView[] {
  if (task.status === 'draft') return ['manage'];
  const views: RosterView[] = [];
  if (task.capacity > 0) views.push('people');
  if (task.capacity > 0 && task.flexible) views.push('hours');
  if (itemNeeds.length > 0) views.push('items');
  return [...views, 'manage'];
}

function TaskRoster({ taskId }: { taskId: string }) {
  const { t, locale } = useI18n();
  const list = useRoster(taskId);
  const { data: roster, items: entries } = list;
  const people = usePeopleList(roster, entries);
  const [selectedView, setSelectedView] = useState<RosterView>();
  const views = roster ? listViews(roster) : [];
  const view = people.isSearching
    ? 'people'
    : (views.find((candidate) => candidate === selectedView) ?? views[0]);
  const isLongList = entries.length >= MIN_LONG_LIST_LENGTH;
  const pledgeCount = roster?.itemNeeds.flatMap((need) => need.pledges).length ?? 0;
  const showsSearch = isLongList || pledgeCount >= MIN_LONG_LIST_LENGTH || people.isSearching;
  const matchingPledges =
    people.matchingNeeds.length > 0 ? (
      <MatchingPledges taskId={taskId} itemNeeds={people.matchingNeeds} />
    ) : null;

  function renderRow({ group, task, entry }: PeopleRow) {
    if (group !== 'requests') return <EntryCard task={task} entry={entry} />;
    return (
      <RequestCard task={task} entry={entry} onAnswer={(status) => people.recordAnswer(entry, status)} />
    );
  }

  return (
    <ListScreen
      title={roster?.task.title ?? t('common.task')}
      overline={roster && <Phrases bold phrases={listTimeParts(roster.task, locale, true)} />}
      backHref="/organise"
      list={{ ...list, items: view === 'people' ? people.rows : [] }}
      getKey={({ group, entry }) => `${group}:${entry.id}`}
      getHeading={({ group, groupSize }) => t(`roster.groups.${group}`, { number: groupSize })}
      renderItem={renderRow}
      empty={
        matchingPledges ??
        (roster && view === 'people' && <PeopleEmptyState task={roster.task} people={people} />)
      }
      end={matchingPledges}
    >
      {/* Mounted while the roster loads, so that its requests run in parallel. */}
      {(list.isLoading || roster?.task.atHome) && <HomeVisitBanner taskId={taskId} />}
      {roster && (
        <>
          <TaskBanners roster={roster} />
          {/* The field and its results stay at the top, where the keyboard cannot cover them. */}
          {showsSearch && (
            <SearchField label={t('roster.search')} value={people.search} onChange={people.setSearch} />
          )}
          {!people.isSearching && <RosterSummary roster={roster} entries={entries} />}
          {!people.isSearching && views.length > 1 && (
            <SegmentedControl
              stacked
              label={t('common.show')}
              options={views.map((value) => ({
                value,
                label: t(`roster.views.${value}`),
                icon: VIEW_ICONS[value],
              }))}
              value={view}
              onChange={(newView) => requestLeave(() => setSelectedView(newView))}
            />
          )}
          {view === 'people' && <PeopleTools task={roster.task} people={people} isLongList={isLongList} />}
          <DeferredUpdates>
            {view === 'hours' && <CoverageView task={roster.task} entries={entries} />}
            {view === 'items' && <ItemsView taskId={taskId} itemNeeds={roster.itemNeeds} />}
            {view === 'manage' && <ManageView task={roster.task} />}
          </DeferredUpdates>
        </>
      )}
    </ListScreen>
  );
}

export function RosterScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { t } = useI18n();
  return (
    <SplitView
      list={<OrganiserTaskList selectedId={id} />}
      detail={<TaskRoster key={id} taskId={id} />}
      placeholder={t('common.task')}
    />
  );
}
