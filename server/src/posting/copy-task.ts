import { randomUUID } from 'node:crypto';
import type { CopyRequest, OrganiserTask, TaskFields } from '@volunteer/core/schemas/posting';
import type { TimeRange } from '@volunteer/core/tasks/hours';
import { decideOccurrence } from '@volunteer/core/tasks/repeat';
import { normalizeTaskFields } from '@volunteer/core/tasks/task-fields';
import type { Instant } from '@volunteer/core/time/instant';
import { sql } from 'kysely';
import type { ViewerContext } from '../context';
import { isOneOf } from '../db/is-one-of';
import { selectRow, toJsonArray } from '../db/json';
import type { TaskRow } from '../db/tables/tasks';
import { withTaskLock, type Transaction } from '../db/transactions';
import { ApiError } from '../http/api-error';
import { assertCanManage } from './assert-can-manage';
import { getEditableTask } from './editable-tasks';
import { insertTasks } from './insert-tasks';
import { selectOrganiserTaskColumns } from './list-organiser-tasks';

function getRangeKey({ startsAt, endsAt }: TimeRange): string {
  return `${startsAt}/${endsAt}`;
}

/** Returns the distinct times that `days` asks for. */
function resolveRanges(fields: TaskFields, days: CopyRequest['days'], now: Instant): TimeRange[] {
  const ranges = days.map((entry, index) => {
    const decision = decideOccurrence(fields, typeof entry === 'string' ? { day: entry } : entry, now);
    if (!decision.ok) throw new ApiError(decision.code, { field: `days.${index}`, params: decision.params });
    return decision.range;
  });
  return [...new Map(ranges.map((range) => [getRangeKey(range), range])).values()];
}

/** Returns the ids of the uncancelled tasks of a series that start with one of `ranges`, by range key. */
async function findExistingIds(tx: Transaction, seriesId: string, ranges: TimeRange[]) {
  const tasks = await tx.db
    .selectFrom('tasks')
    .select(['id', 'startsAt', 'endsAt'])
    .where('seriesId', '=', seriesId)
    .where(sql<boolean>`starts_at = any(${ranges.map((range) => range.startsAt)})`)
    .where('status', '<>', 'cancelled')
    .execute();
  return new Map(tasks.map((task) => [getRangeKey(task), task.id]));
}

async function getCopiedFields(
  context: ViewerContext,
  tx: Transaction,
  source: TaskRow,
): Promise<TaskFields> {
  const fields = normalizeTaskFields(await getEditableTask({ ...context, db: tx.db }, source.id));
  if (fields.areaPostcode === '') throw new ApiError('home_details_erased');
  // The viewer organises the copies, so another organiser's contact does not apply to them.
  return source.organiserId === context.viewer.id ? fields : { ...fields, organiserContactPrivate: null };
}

/** Times that the series already has yield the existing task, so a retry creates no duplicates. */
export async function copyTask(context: ViewerContext, taskId: string, { days }: CopyRequest) {
  const copyIds = await withTaskLock(context, taskId, async (tx, source) => {
    await assertCanManage(tx, context.viewer, [source]);
    const fields = await getCopiedFields(context, tx, source);
    const ranges = resolveRanges(fields, days, tx.now);

    const seriesId = source.seriesId ?? randomUUID();
    await tx.db.updateTable('tasks').set({ seriesId }).where('id', '=', taskId).execute();
    const existingIds = await findExistingIds(tx, seriesId, ranges);
    const copies = ranges.map((range) => ({
      ...range,
      id: existingIds.get(getRangeKey(range)) ?? randomUUID(),
    }));

    const { areaPostcode, areaName, areaLat, areaLng } = source;
    await insertTasks(tx, {
      fields,
      area: { areaPostcode, areaName, areaLat, areaLng },
      status: source.status === 'draft' ? 'draft' : 'open',
      seriesId,
      occurrences: copies.filter((copy) => !existingIds.has(getRangeKey(copy))),
    });
    return copies.map((copy) => copy.id);
  });

  const items = toJsonArray(sql`
    select ${selectOrganiserTaskColumns(context)} from tasks where ${isOneOf('id', copyIds)} order by starts_at
  `);
  return selectRow(context.db, sql<{ items: OrganiserTask[] }>`select ${items} as items`);
}
