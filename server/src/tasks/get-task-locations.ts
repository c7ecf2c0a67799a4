import assert from 'node:assert';
import type { TaskFilter } from '@volunteer/core/schemas/tasks';
import { sql } from 'kysely';
import type { ViewerContext } from '../context';
import { precompileQuery } from '../db/precompile';
import { FILTER_PARAMETERS, getFilterValues, matchesFilter } from './matching';

// No response schema filters this reply, so it must select only public columns.
const selectLocationsJson = precompileQuery(
  FILTER_PARAMETERS,
  (filter) => sql<string>`
    select json_build_object(
      'areaPostcodes', coalesce(json_agg(area_postcode), '[]'), 'areaNames', coalesce(json_agg(area_name), '[]'),
      'areaLats', coalesce(json_agg(area_lat), '[]'), 'areaLngs', coalesce(json_agg(area_lng), '[]')
    )::text
    from tasks where ${matchesFilter(filter)}`,
);

/** Returns `TaskLocations` as JSON text, because parsing and serializing a city's locations takes milliseconds. */
export async function getTaskLocationsJson(
  { pool, viewer, now }: ViewerContext,
  filter: TaskFilter,
): Promise<string> {
  const json = await selectLocationsJson(pool, getFilterValues(viewer, filter, now));
  assert(json);
  return json;
}
