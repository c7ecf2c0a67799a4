import type { ApprovalList, RosterTask } from '@volunteer/core/schemas/roster';
import { idSchema, instantInputSchema } from '@volunteer/core/schemas/fields';
import { sql } from 'kysely';
import { z } from 'zod';
import { isTaskManagedBy } from '../access/permissions';
import type { ViewerContext } from '../context';
import { PAGE_SIZE, parseCursor, toPage } from '../http/pagination';
import { selectEntryColumns, selectRosterTask, toRosterEntry, type EntryRow } from './roster-entries';

// The soonest task comes first, and its requests follow in the order in which they were made.
const sortKey = sql`tasks.starts_at, tasks.id, signups.sequence`;
const sortKeySchema = z.tuple([instantInputSchema, idSchema, z.int()]);

/** Lists the pending signups of every task that the viewer manages. */
export async function listApprovals(context: ViewerContext, cursor?: string): Promise<ApprovalList> {
  const { db, viewer, locale, now } = context;
  const after = parseCursor(cursor, sortKeySchema);
  const isAfterCursor = after ? sql`(${sortKey}) > (${sql.join(after)})` : sql`true`;

  const { rows } = await sql<EntryRow & { sequence: number; task: RosterTask }>`
    select signups.sequence, ${selectEntryColumns(locale)}, ${selectRosterTask(context)} as task
    from signups join tasks on tasks.id = signups.task_id
    where signups.status = 'pending' and signups.slot_start > ${now} and ${isTaskManagedBy(viewer)} and ${isAfterCursor}
    order by ${sortKey} limit ${sql.lit(PAGE_SIZE + 1)}
  `.execute(db);

  const { items, nextCursor } = toPage(rows, ({ task, sequence }) => [task.startsAt, task.id, sequence]);
  return {
    nextCursor,
    items: items.map(({ task, ...entry }) => ({ ...toRosterEntry(entry, task, viewer), task })),
  };
}
