import type { Roster } from '@volunteer/core/schemas/roster';
import { sql } from 'kysely';
import { z } from 'zod';
import type { ViewerContext } from '../context';
import { selectRow, toJsonArray } from '../db/json';
import { parseCursor, toPage } from '../http/pagination';
import { selectLaterTasks } from '../posting/series';
import { isFeedbackVisibleTo } from '../safeguarding/concern-visibility';
import { selectEntryColumns, selectRosterTask, toRosterEntry, type EntryRow } from './roster-entries';

// The app sorts and searches the whole roster, so one page holds all but the largest events.
const ROSTER_PAGE_SIZE = 250;

// With fewer ratings, an organiser could infer each volunteer's rating.
const MIN_RATING_COUNT = 3;

const sequenceKey = z.tuple([z.int()]);

interface RosterRow extends Omit<Roster, 'items' | 'nextCursor'> {
  entries: (EntryRow & { sequence: number })[];
}

export async function getRoster(
  context: ViewerContext,
  taskId: string,
  cursor?: string,
  pageSize = ROSTER_PAGE_SIZE,
): Promise<Roster> {
  const { db, viewer, locale } = context;
  const [afterSequence] = parseCursor(cursor, sequenceKey) ?? [0];

  const { entries, ...roster } = await selectRow(
    db,
    sql<RosterRow>`
    select
      ${selectRosterTask(context)} as task,
      ${toJsonArray(sql`
        select signups.sequence, ${selectEntryColumns(locale)} from signups
        where signups.task_id = tasks.id and signups.sequence > ${afterSequence}
        order by signups.sequence limit ${sql.lit(pageSize + 1)}
      `)} as entries,
      ${toJsonArray(sql`
        select item_needs.id, localize(name, name_translations, ${locale}) as name,
          quantity_needed as "quantityNeeded", quantity_pledged as "quantityPledged",
          ${toJsonArray(sql`
            select pledges.id, users.display_name as "displayName", pledges.quantity, pledges.received
            from pledges join users on users.id = pledges.user_id
            where pledges.item_need_id = item_needs.id order by pledges.created_at, pledges.id
          `)} as pledges
        from item_needs where item_needs.task_id = tasks.id order by position
      `)} as item_needs,
      (
        select round(avg(feedback.rating), 1) from signups join feedback on feedback.signup_id = signups.id
        where signups.task_id = tasks.id and ${isFeedbackVisibleTo(viewer.id)}
        having count(*) >= ${sql.lit(MIN_RATING_COUNT)}
      ) as average_rating,
      series.later_count, series.later_without_lead_count
    from tasks, lateral (
      select count(*) as later_count, count(*) filter (where later.needs_lead) as later_without_lead_count
      from ${selectLaterTasks(viewer)} as later
    ) as series
    where tasks.id = ${taskId}
  `,
  );

  const { items, nextCursor } = toPage(entries, (entry) => [entry.sequence], pageSize);
  return { ...roster, nextCursor, items: items.map((entry) => toRosterEntry(entry, roster.task, viewer)) };
}
