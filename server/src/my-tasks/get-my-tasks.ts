import type { MyTasks } from '@volunteer/core/schemas/my-tasks';
import { getTodayWindow } from '@volunteer/core/signups/today-window';
import { sql } from 'kysely';
import type { ViewerContext } from '../context';
import { isAfterRecent } from '../db/is-after-recent';
import { selectRow, toJsonArray } from '../db/json';
import { selectCardColumns, type Reader } from '../tasks/task-columns';
import { selectTodayTasks } from '../tasks/today';
import { selectHistory, selectMyTasks, toHistoryPage } from './select-my-tasks';

const isSuperseded = sql`(signups.status = 'cancelled' and exists (
  select from signups as later
  where later.task_id = signups.task_id and later.user_id = signups.user_id and later.sequence > signups.sequence
))`;

/** Every unfinished signup meets it. It lets the index skip a person's history, which holds none. */
const followsOldestUnfinished = isAfterRecent(
  'signups.slot_end',
  sql`(select min(slot_start) from signups where status in ('pending', 'confirmed', 'started'))`,
);

function selectPledgedTasks(reader: Reader, isFirstPage: boolean) {
  return toJsonArray(sql`
    select ${selectCardColumns(reader)},
      localize(tasks.drop_off, tasks.drop_off_translations, ${reader.locale}) as "dropOff",
      json_agg(json_build_object(
        'itemId', item_needs.id, 'quantity', pledges.quantity,
        'name', localize(item_needs.name, item_needs.name_translations, ${reader.locale})
      ) order by item_needs.position) as "myPledges"
    from pledges
    join item_needs on item_needs.id = pledges.item_need_id
    join tasks on tasks.id = pledges.task_id
    where ${isFirstPage} and pledges.user_id = ${reader.viewer.id} and ${isAfterRecent('tasks.ends_at', reader.now)}
    group by tasks.id order by tasks.starts_at`);
}

export async function getMyTasks(context: ViewerContext, cursor?: string): Promise<MyTasks> {
  const isFirstPage = !cursor;
  const isPending = sql`signups.status = 'pending'`;
  const isUpcoming = sql`(signups.status = 'started' or (signups.status = 'confirmed' and signups.slot_end >= ${context.now}))`;

  const { items, ...lists } = await selectRow(
    context.db,
    sql<Omit<MyTasks, 'nextCursor'>>`
    select
      ${selectHistory(context, sql`not (${isPending} or ${isUpcoming} or ${isSuperseded})`, cursor)} as items,
      ${selectMyTasks(context, sql`${isFirstPage} and ${isUpcoming} and ${followsOldestUnfinished}`)} as upcoming,
      ${selectMyTasks(context, sql`${isFirstPage} and ${isPending} and ${followsOldestUnfinished}`)} as pending,
      ${selectPledgedTasks(context, isFirstPage)} as pledged,
      ${isFirstPage ? selectTodayTasks(context, getTodayWindow(context.now)) : sql`'[]'::json`} as today
  `,
  );
  return { ...lists, ...toHistoryPage(items) };
}
