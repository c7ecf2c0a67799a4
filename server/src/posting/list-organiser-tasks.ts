import type { OrganiserTask, OrganiserTaskList, OrganiserTaskQuery } from '@volunteer/core/schemas/posting';
import { sql } from 'kysely';
import { assertRole, isTaskManagedBy } from '../access/permissions';
import type { ViewerContext } from '../context';
import { selectRow, toJsonArray } from '../db/json';
import { instantAndIdKey, PAGE_SIZE, parseCursor, toPage } from '../http/pagination';
import { isAlertOpen } from '../safeguarding/visits/visit-deadlines';
import { isActiveTask, selectCardColumns, type Reader } from '../tasks/task-columns';

const ASCENDING = { direction: sql`asc`, cursorOperator: sql`>` };
const DESCENDING = { direction: sql`desc`, cursorOperator: sql`<` };

const VIEWS = {
  upcoming: { ...ASCENDING, condition: isActiveTask },
  drafts: { ...ASCENDING, condition: sql`tasks.status = 'draft'` },
  past: { ...DESCENDING, condition: sql`tasks.status in ('done', 'cancelled')` },
};

/** The fields of `OrganiserTask`. Expects the table `tasks` in scope. */
export function selectOrganiserTaskColumns(reader: Reader) {
  return sql`
    ${selectCardColumns(reader)}, tasks.version, tasks.series_id as "seriesId", tasks.needs_lead as "needsLead",
    exists (select from visit_alerts where task_id = tasks.id and ${isAlertOpen}) as "hasVisitAlert",
    (select count(*) from signups where task_id = tasks.id and status = 'pending') as "pendingCount"`;
}

export async function listOrganiserTasks(
  context: ViewerContext,
  query: OrganiserTaskQuery,
): Promise<OrganiserTaskList> {
  const { db, viewer } = context;
  if (query.everyone) assertRole(viewer, 'coordinator');

  const { condition, direction, cursorOperator } = VIEWS[query.view];
  const isOwn = sql`tasks.organiser_id = ${viewer.id}`;
  const isInScope = query.everyone ? sql`true` : isOwn;
  const after = parseCursor(query.cursor, instantAndIdKey);
  const isAfterCursor = after
    ? sql`(tasks.starts_at, tasks.id) ${cursorOperator} (${after[0]}, ${after[1]})`
    : sql`true`;

  const { tasks, pendingCount } = await selectRow(
    db,
    sql<{ tasks: OrganiserTask[]; pendingCount: number }>`
    select
      ${toJsonArray(sql`
        select ${selectOrganiserTaskColumns(context)} from tasks
        where ${isInScope} and ${condition} and ${isAfterCursor}
        order by tasks.starts_at ${direction}, tasks.id ${direction} limit ${sql.lit(PAGE_SIZE + 1)}
      `)} as tasks,
      (
        select count(*) from signups join tasks on tasks.id = signups.task_id
        where signups.status = 'pending' and signups.slot_start > ${context.now} and ${isTaskManagedBy(viewer)}
      ) as pending_count
  `,
  );
  return { ...toPage(tasks, (task) => [task.startsAt, task.id]), pendingCount };
}
