import type { TaskCard, TaskList, TaskListQuery } from '@volunteer/core/schemas/tasks';
import { sql } from 'kysely';
import type { ViewerContext } from '../context';
import { selectRow, toJsonArray } from '../db/json';
import { instantAndIdKey, PAGE_SIZE, parseCursor, toPage } from '../http/pagination';
import { isListed, matchesFilter } from './matching';
import { selectCardColumns } from './task-columns';
import { selectTodayTasks } from './today';

type ListRow = Pick<TaskList, 'today' | 'moreCount'> & { cards: TaskCard[] };

export async function listTasks(context: ViewerContext, query: TaskListQuery): Promise<TaskList> {
  const { db, viewer, now } = context;
  const after = parseCursor(query.cursor, instantAndIdKey);
  const isMatch = matchesFilter(viewer, query, now);
  const isAfterCursor = after ? sql`(tasks.starts_at, tasks.id) > (${after[0]}, ${after[1]})` : sql`true`;

  // `page` reads only the covering index. The table is read for the matching rows alone.
  const { cards, today, moreCount } = await selectRow(
    db,
    sql<ListRow>`
    with page as materialized (
      select tasks.id from tasks where ${isMatch} and ${isAfterCursor}
      order by tasks.starts_at, tasks.id limit ${sql.lit(PAGE_SIZE + 1)}
    )
    select
      ${toJsonArray(sql`
        select ${selectCardColumns(context)} from page join tasks using (id) order by tasks.starts_at, tasks.id
      `)} as cards,
      ${after ? sql`'[]'::json` : selectTodayTasks(context)} as today,
      case when (select count(*) from page) <= ${sql.lit(PAGE_SIZE)} then (
        select count(*) from tasks where ${isListed(now, true)} and not ${isMatch}
      ) end as more_count
  `,
  );
  return { ...toPage(cards, (card) => [card.startsAt, card.id]), today, moreCount };
}
