import type { MyDates } from '@volunteer/core/schemas/my-tasks';
import { sql } from 'kysely';
import type { ViewerContext } from '../context';
import { selectRow } from '../db/json';
import { selectHistory, selectMyTasks, toHistoryPage } from './select-my-tasks';

const isFinished = sql`signups.status = 'finished'`;
const hasAward = sql`signups.dates_awarded is not null`;

export async function getMyDates(context: ViewerContext, cursor?: string): Promise<MyDates> {
  const isFirstPage = !cursor;
  const { items, ...summary } = await selectRow(
    context.db,
    sql<Omit<MyDates, 'nextCursor'>>`
    select
      (
        select coalesce(sum(dates_awarded), 0) from signups where user_id = ${context.viewer.id} and ${isFinished}
      ) as total,
      ${selectHistory(context, sql`${isFinished} and ${hasAward}`, cursor)} as items,
      ${selectMyTasks(context, sql`${isFirstPage} and ${isFinished} and not ${hasAward}`)} as awaiting_feedback
  `,
  );
  return { ...summary, ...toHistoryPage(items) };
}
