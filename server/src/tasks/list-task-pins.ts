import type { TaskFilter, TaskPin } from '@volunteer/core/schemas/tasks';
import { sql } from 'kysely';
import type { ViewerContext } from '../context';
import { precompileQuery } from '../db/precompile';
import { FILTER_PARAMETERS, getFilterValues, matchesFilter } from './matching';

type Location = [areaPostcode: string, areaName: string, areaLat: string, areaLng: string];

// PostgreSQL writes arrays of text in under half the time that it takes to group the rows and write objects.
const selectLocations = precompileQuery(
  FILTER_PARAMETERS,
  (filter) => sql<Location[] | null>`
    select to_json(array_agg(array[area_postcode, area_name, area_lat::text, area_lng::text]))
    from tasks where ${matchesFilter(filter)}`,
);

/** Returns one pin per postcode, with the number of matching tasks there. */
export async function listTaskPins(
  { pool, viewer, now }: ViewerContext,
  filter: TaskFilter,
): Promise<{ items: TaskPin[] }> {
  const locations = (await selectLocations(pool, getFilterValues(viewer, filter, now))) ?? [];
  const pins = new Map<string, TaskPin>();
  for (const [areaPostcode, areaName, lat, lng] of locations) {
    const taskCount = (pins.get(areaPostcode)?.taskCount ?? 0) + 1;
    pins.set(areaPostcode, { areaPostcode, areaName, areaLat: Number(lat), areaLng: Number(lng), taskCount });
  }
  return { items: [...pins.values()] };
}
