import type { TaskFilter, TaskPin } from '@volunteer/core/schemas/tasks';
import { sql } from 'kysely';
import type { ViewerContext } from '../context';
import { precompileQuery } from '../db/precompile';
import { FILTER_PARAMETERS, getFilterValues, matchesFilter } from './matching';

const selectPins = precompileQuery(
  FILTER_PARAMETERS,
  (filter) => sql<TaskPin>`
    select area_postcode, area_name, area_lat, area_lng, count(*) as task_count
    from tasks where ${matchesFilter(filter)}
    group by area_lat, area_lng, area_postcode, area_name`,
);

/** Returns one pin per location, with the number of matching tasks there. */
export async function listTaskPins(
  { db, viewer, now }: ViewerContext,
  filter: TaskFilter,
): Promise<{ items: TaskPin[] }> {
  return { items: await selectPins(db, getFilterValues(viewer, filter, now)) };
}
