import type { Period, Statement, StatementEntry } from '@volunteer/core/schemas/reports';
import { getDayStart } from '@volunteer/core/time/london';
import { sql } from 'kysely';
import type { ViewerContext } from '../context';
import { isAfterRecent } from '../db/is-after-recent';
import { selectTaskTitle } from '../tasks/task-title';
import { isWorkInPeriod, minutesWorked } from './work-columns';

/** The viewer's own finished work, newest first. */
export async function getStatement(
  { db, viewer, locale }: ViewerContext,
  period: Period,
): Promise<Statement> {
  // The condition on slot_end is implied, but lets the index skip the viewer's earlier history.
  const { rows: entries } = await sql<StatementEntry>`
    select signups.id, ${selectTaskTitle(locale)} as title,
      get_london_day(signups.slot_start) as day,
      ${minutesWorked} as minutes_worked, signups.finish_estimated
    from signups join tasks on tasks.id = signups.task_id
    where signups.user_id = ${viewer.id} and ${isWorkInPeriod(period)}
      and ${isAfterRecent('signups.slot_end', getDayStart(period.firstDay))}
    order by signups.started_at desc
  `.execute(db);
  return { ...period, entries, minutesWorked: entries.reduce((sum, entry) => sum + entry.minutesWorked, 0) };
}
