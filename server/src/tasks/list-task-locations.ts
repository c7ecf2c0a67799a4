import type { TaskFilter, TaskLocations } from '@volunteer/core/schemas/tasks';
import { sql } from 'kysely';
import type { ViewerContext } from '../context';
import { precompileQuery } from '../db/precompile';
import { FILTER_PARAMETERS, getFilterValues, matchesFilter } from './matching';

const NO_LOCATIONS: TaskLocations = { areaPostcodes: [], areaNames: [], areaLats: [], areaLngs: [] };

const selectLocations = precompileQuery(
  FILTER_PARAMETERS,
  (filter) => sql<TaskLocations>`
    select json_build_object(
      'areaPostcodes', array_agg(area_postcode), 'areaNames', array_agg(area_name),
      'areaLats', array_agg(area_lat), 'areaLngs', array_agg(area_lng)
    )
    from tasks where ${matchesFilter(filter)} having count(*) > 0`,
);

export async function listTaskLocations(
  { pool, viewer, now }: ViewerContext,
  filter: TaskFilter,
): Promise<TaskLocations> {
  return (await selectLocations(pool, getFilterValues(viewer, filter, now))) ?? NO_LOCATIONS;
}
