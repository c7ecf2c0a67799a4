// The matching rules as SQL conditions. Each expects the table `tasks` in scope.
import type { TaskFilter } from '@volunteer/core/schemas/tasks';
import type { Instant } from '@volunteer/core/time/instant';
import { getDayEnd, getDayStart } from '@volunteer/core/time/london';
import { sql, type Expression, type RawBuilder } from 'kysely';
import type { Viewer } from '../access/viewer';
import { isActiveTask } from './task-columns';

const KM_PER_DEGREE = sql.raw('111.2::float8');

/** Values, to find tasks for one person, or column references, to find people for one task. */
type Profile = {
  [Field in 'areaLat' | 'areaLng' | 'radiusKm' | 'interests' | 'languages' | 'availabilityMask']:
    Viewer[Field] | Expression<unknown>;
};

/** A flat-earth distance is accurate to a few metres across a city. */
export function matchesProfile({ areaLat, areaLng, radiusKm, interests, languages }: Profile) {
  const northing = sql`(tasks.area_lat - ${areaLat})`;
  // The subqueries are evaluated once per person instead of once per task.
  const easting = sql`((tasks.area_lng - ${areaLng}) * (select cosd(${areaLat})))`;
  return sql<boolean>`(
    ${northing} * ${northing} + ${easting} * ${easting} <= (select (${radiusKm} / ${KM_PER_DEGREE}) ^ 2)
    and (cardinality(${interests}::text[]) = 0 or tasks.category = any(${interests}))
    and (cardinality(tasks.languages) = 0 or tasks.languages && ${languages})
  )`;
}

export function fitsAvailability({ availabilityMask }: Pick<Profile, 'availabilityMask'>) {
  return sql<boolean>`(
    tasks.window_mask & ${availabilityMask} = tasks.window_mask
    or (tasks.slot_masks is not null and has_subset_mask(tasks.slot_masks, ${availabilityMask}))
  )`;
}

/** The task can still be joined or pledged to. With `includeFull`, or could be if a signup were cancelled. */
export function isListed(now: Instant, includeFull: boolean) {
  const hasCapacity = includeFull
    ? sql`tasks.capacity > 0`
    : sql`tasks.capacity > 0 and tasks.status = 'open'`;
  return sql<boolean>`(
    ${isActiveTask} and (
      (${hasCapacity} and tasks.join_deadline_at > ${now}) or (tasks.items_remaining > 0 and tasks.ends_at > ${now})
    )
  )`;
}

export function matchesFilter(viewer: Viewer, filter: TaskFilter, now: Instant) {
  const conditions: RawBuilder<unknown>[] = [];
  // Choosing a category outside one's interests would otherwise always give an empty list.
  const interests = filter.category ? [] : viewer.interests;
  if (!filter.widen && viewer.areaLat !== null) conditions.push(matchesProfile({ ...viewer, interests }));
  if (filter.fitsAvailability) conditions.push(fitsAvailability(viewer));
  if (filter.category) conditions.push(sql`tasks.category = ${filter.category}`);
  if (filter.areaPostcode) conditions.push(sql`tasks.area_postcode = ${filter.areaPostcode}`);
  if (filter.day) {
    conditions.push(
      sql`tasks.starts_at < ${getDayEnd(filter.day)} and tasks.ends_at > ${getDayStart(filter.day)}`,
    );
  }
  conditions.push(isListed(now, filter.widen === true));
  return sql<boolean>`(${sql.join(conditions, sql` and `)})`;
}
