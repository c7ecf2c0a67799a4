import { isOnRegister, sortByName } from '@volunteer/core/reports/register-table';
import type { Roster, RosterEntry, RosterTask } from '@volunteer/core/schemas/roster';
import { toSearchKey } from '@volunteer/core/text/normalize';
import { useState } from 'react';
import { useI18n } from '../../../i18n/use-i18n';
import { useResultCountAnnouncement } from '../../../ui/use-announcement';
import { useAnsweredRequests } from './use-answered-requests';

export interface PeopleRow {
  group: 'requests' | 'expected' | 'ended';
  groupSize: number;
  task: RosterTask;
  entry: RosterEntry;
}

export type PeopleList = ReturnType<typeof usePeopleList>;

/** Groups, sorts and filters `entries`. A check-in never moves a row, so the next tap lands where it was aimed. */
export function usePeopleList(roster: Roster | undefined, entries: RosterEntry[]) {
  const { locale } = useI18n();
  const [search, setSearch] = useState('');
  const [isAddingGuest, setIsAddingGuest] = useState(false);
  // Those who had arrived when the filter was turned on, or null while it is off.
  const [hiddenIds, setHiddenIds] = useState<string[] | null>(null);
  const { requests, recordAnswer } = useAnsweredRequests(
    entries.filter(({ status }) => status === 'pending'),
  );

  const searchKey = toSearchKey(search);
  const isSearching = searchKey !== '';
  const matchesSearch = ({ displayName }: { displayName: string | null }) =>
    toSearchKey(displayName ?? '').includes(searchKey);
  const matchingNeeds = (roster?.itemNeeds ?? [])
    .map((need) => ({ ...need, pledges: isSearching ? need.pledges.filter(matchesSearch) : [] }))
    .filter((need) => need.pledges.length > 0);

  function createRows(group: PeopleRow['group'], groupEntries: RosterEntry[]): PeopleRow[] {
    const matches = groupEntries.filter((entry) =>
      isSearching ? matchesSearch(entry) : !hiddenIds?.includes(entry.id),
    );
    const task = roster?.task;
    return task ? matches.map((entry) => ({ group, groupSize: matches.length, task, entry })) : [];
  }

  function setHidesArrived(hidesArrived: boolean): void {
    setHiddenIds(
      hidesArrived ? entries.filter(({ startedAt }) => startedAt !== null).map(({ id }) => id) : null,
    );
  }

  const sortedEntries = sortByName(entries, locale);
  const endedEntries = sortedEntries.filter(({ status }) => status === 'cancelled' || status === 'declined');
  const rows = [
    ...createRows('requests', requests),
    ...createRows('expected', sortedEntries.filter(isOnRegister)),
    ...createRows('ended', endedEntries),
  ];
  const results = [...rows, ...matchingNeeds.flatMap((need) => need.pledges)];
  useResultCountAnnouncement(isSearching ? { items: results } : undefined);

  return {
    rows,
    matchingNeeds,
    recordAnswer,
    search,
    setSearch,
    isSearching,
    isAddingGuest,
    setIsAddingGuest,
    hidesArrived: hiddenIds !== null,
    setHidesArrived,
  };
}
