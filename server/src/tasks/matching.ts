// The matching rules as SQL conditions. Each expects the table `tasks` in scope.
import type { TaskFilter } from '@volunteer/core/schemas/tasks';
import type { Instant } from '@volunteer/core/time/instant';
import { getDayEnd, getDayStart } from '@volunteer/core/time/london';
import { sql, type Expression } from 'kysely';
import type { Viewer } from '../access/viewer';
import type { SqlValue } from '../db/precompile';
import { isActiveTask } from './task-columns';

const KM_PER_DEGREE = sql.raw('111.2::float8');
const MAX_LATITUDE = sql.lit(89);
const UNLIMITED_RADIUS_KM = 40_000;
const ALWAYS_AVAILABLE_MASK = -1;

type Circle = Record<'areaLat' | 'areaLng' | 'radiusKm', Expression<unknown>>;

/** Parameters, to find tasks for one person, or columns of `users`, to find people for one task. */
type Profile = Circle & Record<'interests' | 'languages', Expression<unknown>>;

/**
 * The row of `table` lies in a box around the given circle. That is implied by the distance in
 * `matchesProfile`, whichever of the two is the centre, and unlike it can be an index condition.
 */
export function isInBoundingBox(table: 'tasks' | 'users', { areaLat, areaLng, radiusKm }: Circle) {
  const latRadius = sql`(${radiusKm} / ${KM_PER_DEGREE})`;
  const lngRadius = sql`(${latRadius} / cosd(least(abs(${areaLat}) + ${latRadius}, ${MAX_LATITUDE})))`;
  return sql<boolean>`(
    ${sql.table(table)}.area_lat between ${areaLat} - ${latRadius} and ${areaLat} + ${latRadius}
    and ${sql.table(table)}.area_lng between ${areaLng} - ${lngRadius} and ${areaLng} + ${lngRadius}
  )`;
}

/** A flat-earth distance is accurate to a few metres across a city. */
export function matchesProfile({ areaLat, areaLng, radiusKm, interests, languages }: Profile) {
  return sql<boolean>`(
    (tasks.area_lat - ${areaLat}) ^ 2 + ((tasks.area_lng - ${areaLng}) * cosd(${areaLat})) ^ 2
      <= (${radiusKm} / ${KM_PER_DEGREE}) ^ 2
    and (cardinality(${interests}) = 0 or tasks.category = any(${interests}))
    and (cardinality(tasks.languages) = 0 or tasks.languages && ${languages})
  )`;
}

export function fitsAvailability(availabilityMask: Expression<unknown>) {
  return sql<boolean>`(
    tasks.window_mask & ${availabilityMask} = tasks.window_mask
    or (tasks.slot_masks is not null and has_subset_mask(tasks.slot_masks, ${availabilityMask}))
  )`;
}

/** The task can still be joined or pledged to. With `includeFull`, or could be if a signup were cancelled. */
export function isListed(now: SqlValue<Instant>, includeFull: SqlValue<boolean>) {
  return sql<boolean>`(
    ${isActiveTask} and tasks.listed_until > ${now}
    and (${includeFull} or tasks.status = 'open' or tasks.items_remaining > 0)
  )`;
}

export const FILTER_PARAMETERS = {
  now: 'timestamptz',
  areaLat: 'float8',
  areaLng: 'float8',
  radiusKm: 'int',
  interests: 'text[]',
  languages: 'text[]',
  availabilityMask: 'int',
  category: 'text',
  areaPostcode: 'text',
  dayStartsAt: 'timestamptz',
  dayEndsAt: 'timestamptz',
  widen: 'boolean',
} as const;

/** A condition that is switched off gets a value that everything meets, so one statement serves every filter. */
export function getFilterValues(viewer: Viewer, filter: TaskFilter, now: Instant) {
  const { widen = false, day, category } = filter;
  return {
    now,
    areaLat: viewer.areaLat ?? 0,
    areaLng: viewer.areaLng ?? 0,
    radiusKm: widen || viewer.areaLat === null ? UNLIMITED_RADIUS_KM : viewer.radiusKm,
    // Choosing a category outside one's interests would otherwise always give an empty list.
    interests: category ? [] : viewer.interests,
    languages: viewer.languages,
    availabilityMask: filter.fitsAvailability ? viewer.availabilityMask : ALWAYS_AVAILABLE_MASK,
    category: category ?? null,
    areaPostcode: filter.areaPostcode ?? null,
    dayStartsAt: day ? getDayStart(day) : '-infinity',
    dayEndsAt: day ? getDayEnd(day) : 'infinity',
    widen,
  };
}

export function matchesFilter(filter: Record<keyof typeof FILTER_PARAMETERS, Expression<unknown>>) {
  return sql<boolean>`(
    ${isInBoundingBox('tasks', filter)} and (${filter.widen} or ${matchesProfile(filter)})
    and ${fitsAvailability(filter.availabilityMask)} and ${isListed(filter.now, filter.widen)}
    and tasks.starts_at < ${filter.dayEndsAt} and tasks.ends_at > ${filter.dayStartsAt}
    and (${filter.category} is null or tasks.category = ${filter.category})
    and (${filter.areaPostcode} is null or tasks.area_postcode = ${filter.areaPostcode})
  )`;
}
