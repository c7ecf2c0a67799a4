import type { TaskFilter, TaskPin } from '@volunteer/core/schemas/tasks';
import type { ViewerContext } from '../context';
import { matchesFilter } from './matching';

/** Returns one pin per location, with the number of matching tasks there. */
export async function listTaskPins(
  { db, viewer, now }: ViewerContext,
  filter: TaskFilter,
): Promise<{ items: TaskPin[] }> {
  const areaColumns = ['areaPostcode', 'areaName', 'areaLat', 'areaLng'] as const;
  const items = await db
    .selectFrom('tasks')
    .select(areaColumns)
    .select(({ fn }) => fn.countAll<number>().as('taskCount'))
    .where(matchesFilter(viewer, filter, now))
    .groupBy(areaColumns)
    .execute();
  return { items };
}
