import type { Locale } from '../locales';
import type { Translator } from '../messages/translator';
import type { RosterEntry, RosterNeed, RosterTask } from '../schemas/roster';
import { occupiesCapacity } from '../signups/status';
import { spansMidnight } from '../time/format';
import type { Instant } from '../time/instant';
import { getLondonDay, getLondonTime } from '../time/london';
import type { Table } from './table';

export function getEntryName(t: Translator, entry: RosterEntry): string {
  return entry.displayName ?? t('roster.nameRemoved');
}

/** The register lists everyone who is or was expected. */
export function isOnRegister(entry: RosterEntry): boolean {
  return occupiesCapacity(entry) || entry.status === 'no_show';
}

export function sortByName<Entry extends { displayName: string | null }>(
  entries: Entry[],
  locale: Locale,
): Entry[] {
  const collator = new Intl.Collator(locale);
  return [...entries].sort((left, right) =>
    collator.compare(left.displayName ?? '', right.displayName ?? ''),
  );
}

function listNotes(t: Translator, entry: RosterEntry): string[] {
  const notes: string[] = [];
  if (entry.isGuest) notes.push(t('roster.guest'));
  if (entry.eligible === false) notes.push(t('roster.notEligible'));
  if (entry.finishEstimated) notes.push(t('roster.finishEstimated'));
  return notes;
}

export function createRegisterTable(
  t: Translator,
  locale: Locale,
  task: RosterTask,
  entries: RosterEntry[],
): Table {
  const showsDay = spansMidnight(task.startsAt, task.endsAt);
  function formatTime(instant: Instant | null): string {
    if (instant === null) return '';
    return showsDay ? `${getLondonDay(instant)} ${getLondonTime(instant)}` : getLondonTime(instant);
  }

  const columns = ['name', 'from', 'until', 'status', 'arrived', 'left', 'notes'] as const;
  return {
    headers: columns.map((column) => t(`roster.columns.${column}`)),
    rows: sortByName(entries.filter(isOnRegister), locale).map((entry) => [
      getEntryName(t, entry),
      formatTime(entry.slotStart),
      formatTime(entry.slotEnd),
      t(`common.signupStatuses.${entry.status}`),
      formatTime(entry.startedAt),
      formatTime(entry.finishedAt),
      listNotes(t, entry).join(t('common.listSeparator')),
    ]),
  };
}

export function createPledgeTable(t: Translator, locale: Locale, itemNeeds: RosterNeed[]): Table {
  const columns = ['item', 'name', 'quantity', 'received'] as const;
  return {
    headers: columns.map((column) => t(`roster.columns.${column}`)),
    rows: itemNeeds.flatMap((need) =>
      sortByName(need.pledges, locale).map((pledge) => [
        need.name,
        pledge.displayName,
        pledge.quantity,
        pledge.received ? t('common.yes') : '',
      ]),
    ),
  };
}
