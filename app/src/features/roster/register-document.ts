import { createPledgeTable, createRegisterTable } from '@volunteer/core/reports/register-table';
import type { Table } from '@volunteer/core/reports/table';
import type { Roster, RosterEntry, RosterTask } from '@volunteer/core/schemas/roster';
import { allowsGuests } from '@volunteer/core/signups/guests';
import { formatDayAndTimeRange } from '@volunteer/core/time/format';
import type { PrintDocument, PrintSection } from '../../components/print-document';
import type { I18n } from '../../i18n/use-i18n';

const MAX_WALK_IN_ROW_COUNT = 10;

function appendWalkInRows({ headers, rows }: Table, task: RosterTask): Table {
  const rowCount = allowsGuests(task) ? Math.min(task.placesLeft, MAX_WALK_IN_ROW_COUNT) : 0;
  const emptyRows = Array.from({ length: rowCount }, () => headers.map(() => ''));
  return { headers, rows: [...rows, ...emptyRows] };
}

export function createRegisterDocument(
  { t, locale }: I18n,
  { task, itemNeeds }: Roster,
  entries: RosterEntry[],
): PrintDocument {
  const sections: PrintSection[] = [];
  if (task.capacity > 0) {
    const table = appendWalkInRows(createRegisterTable(t, locale, task, entries), task);
    sections.push({ heading: t('roster.register.title'), table });
  }
  if (itemNeeds.length > 0) {
    sections.push({ heading: t('roster.summary.pledged'), table: createPledgeTable(t, locale, itemNeeds) });
  }
  return {
    title: task.title,
    subtitle: formatDayAndTimeRange(task.startsAt, task.endsAt, locale),
    sections,
    footnote: t('roster.register.privacy'),
  };
}
