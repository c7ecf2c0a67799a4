import type { TaskFilter, TaskPin } from '@volunteer/core/schemas/tasks';
import { sql } from 'kysely';
import type { ViewerContext } from '../context';
import { precompileQuery } from '../db/precompile';
import { FILTER_PARAMETERS, getFilterValues, matchesFilter } from './matching';

/** Each array has one element per task. */
type AreaColumns = [postcodes: string[], names: string[], lats: number[], lngs: number[]];

// PostgreSQL writes these arrays in under half the time that it takes to group the rows and write objects.
const selectAreaColumns = precompileQuery(
  FILTER_PARAMETERS,
  (filter) => sql<AreaColumns>`
    select json_build_array(array_agg(area_postcode), array_agg(area_name), array_agg(area_lat), array_agg(area_lng))
    from tasks where ${matchesFilter(filter)} having count(*) > 0`,
);

/** Returns one pin per postcode, with the number of matching tasks there. */
export async function listTaskPins(
  { pool, viewer, now }: ViewerContext,
  filter: TaskFilter,
): Promise<{ items: TaskPin[] }> {
  const columns = await selectAreaColumns(pool, getFilterValues(viewer, filter, now));
  if (!columns) return { items: [] };

  const [postcodes, names, lats, lngs] = columns;
  const pins = new Map<string, TaskPin>();
  for (const [index, areaPostcode] of postcodes.entries()) {
    pins.set(areaPostcode, {
      areaPostcode,
      areaName: names[index] ?? '',
      areaLat: lats[index] ?? 0,
      areaLng: lngs[index] ?? 0,
      taskCount: (pins.get(areaPostcode)?.taskCount ?? 0) + 1,
    });
  }
  return { items: [...pins.values()] };
}
