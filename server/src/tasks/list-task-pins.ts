import type { TaskFilter, TaskPin } from '@volunteer/core/schemas/tasks';
import { sql } from 'kysely';
import type { ViewerContext } from '../context';
import { precompileQuery } from '../db/precompile';
import { FILTER_PARAMETERS, getFilterValues, matchesFilter } from './matching';

const selectPins = precompileQuery(
  FILTER_PARAMETERS,
  (filter) => sql<TaskPin[] | null>`
    select json_agg(pin) from (
      select area_postcode as "areaPostcode", area_name as "areaName", area_lat as "areaLat", area_lng as "areaLng",
        count(*) as "taskCount"
      from tasks where ${matchesFilter(filter)}
      group by area_lat, area_lng, area_postcode, area_name
    ) as pin`,
);

/** Returns one pin per location, with the number of matching tasks there. */
export async function listTaskPins(
  { pool, viewer, now }: ViewerContext,
  filter: TaskFilter,
): Promise<{ items: TaskPin[] }> {
  return { items: (await selectPins(pool, getFilterValues(viewer, filter, now))) ?? [] };
}
