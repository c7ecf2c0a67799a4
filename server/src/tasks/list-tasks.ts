import assert from 'node:assert';
import type { TaskCard, TaskList, TaskListQuery } from '@volunteer/core/schemas/tasks';
import { getTodayWindow } from '@volunteer/core/signups/today-window';
import { sql } from 'kysely';
import type pg from 'pg';
import type { ViewerContext } from '../context';
import { createBatchLoader } from '../db/batch-loader';
import { isAfterRecent } from '../db/is-after-recent';
import { toJsonArray } from '../db/json';
import { precompileBatchQuery } from '../db/precompile';
import { instantAndIdKey, PAGE_SIZE, parseCursor, toPage } from '../http/pagination';
import { FILTER_PARAMETERS, getFilterValues, matchesFilter } from './matching';
import { isActiveTask, selectCardColumns } from './task-columns';
import { selectTodayTasks } from './today';

const LOWEST_KEY = ['-infinity', '00000000-0000-0000-0000-000000000000'] as const;
/** Keeps several connections working in parallel. */
const MAX_BATCH_SIZE = 4;

const selectTaskLists = precompileBatchQuery(
  {
    ...FILTER_PARAMETERS,
    viewerId: 'uuid',
    locale: 'text',
    cursorAt: 'timestamptz',
    cursorId: 'uuid',
    endsAfter: 'timestamptz',
    startsBy: 'timestamptz',
  },
  ({ viewerId, locale, cursorAt, cursorId, endsAfter, startsBy, ...ownFilter }, first) => {
    // With one `now`, a batch counts the listed tasks once.
    const filter = { ...ownFilter, now: sql`(select ${first.now})` };
    const reader = { viewer: { id: viewerId }, locale, now: ownFilter.now };
    // `page` reads only the covering index. The table is read for the matching rows alone, through the
    // same index, which unlike the primary key does not grow with the history.
    return sql<Pick<TaskList, 'today' | 'moreCount'> & { cards: TaskCard[] }>`
      with page as materialized (
        select tasks.starts_at, tasks.id from tasks
        where ${matchesFilter(filter)} and (tasks.starts_at, tasks.id) > (${cursorAt}, ${cursorId})
        order by tasks.starts_at, tasks.id limit ${sql.lit(PAGE_SIZE + 1)}
      )
      select json_build_object(
        'cards', ${toJsonArray(sql`
          select ${selectCardColumns(reader)} from page join tasks using (starts_at, id)
          where ${isActiveTask} order by tasks.starts_at, tasks.id
        `)},
        'today', case when isfinite(${cursorAt}) then '[]' else ${selectTodayTasks(reader, { endsAfter, startsBy })} end,
        'moreCount', case when (select count(*) from page) <= ${sql.lit(PAGE_SIZE)} then
          (select count(*) from tasks where ${isAfterRecent('tasks.listed_until', filter.now)})
          - (select count(*) from page)
          - case when isfinite(${cursorAt}) then (
            select count(*) from tasks
            where ${matchesFilter(filter)} and (tasks.starts_at, tasks.id) <= (${cursorAt}, ${cursorId})
          ) else 0 end
        end
      )`;
  },
);

/** Returns the handler of the list. Simultaneous requests share one query. */
export function createTaskLister(pool: pg.Pool) {
  const loader = createBatchLoader(selectTaskLists.bind(null, pool), MAX_BATCH_SIZE);

  return async ({ viewer, locale, now }: ViewerContext, query: TaskListQuery): Promise<TaskList> => {
    const [cursorAt, cursorId] = parseCursor(query.cursor, instantAndIdKey) ?? LOWEST_KEY;
    const list = await loader.load({
      viewerId: viewer.id,
      locale,
      cursorAt,
      cursorId,
      ...getFilterValues(viewer, query, now),
      ...getTodayWindow(now),
    });
    assert(list);
    const { cards, today, moreCount } = list;
    return { today, moreCount, ...toPage(cards, (card) => [card.startsAt, card.id]) };
  };
}
