import { DEFAULT_LOCALE } from '@volunteer/core/locales';
import {
  createCandidateFilter,
  needsVolunteers,
  type Candidate,
  type TaskNeeds,
} from '@volunteer/core/outreach/needs';
import type { Instant } from '@volunteer/core/time/instant';
import { sql, type Expression } from 'kysely';
import type { Database } from '../db/database';
import type { TaskRow } from '../db/tables/tasks';
import { buildVolunteerFacts } from '../signups/volunteer-facts';
import { fitsAvailability, isInBoundingBox, matchesProfile } from '../tasks/matching';

type MatchedColumn =
  'id' | 'organiserId' | 'category' | 'languages' | 'areaLat' | 'areaLng' | 'windowMask' | 'slotMasks';
type AudienceTask = TaskNeeds & Pick<TaskRow, MatchedColumn>;

/**
 * The task matches the profile, and the user has no connection with it yet. Any signup counts, so that nobody
 * is invited back after cancelling or being declined. Expects `tasks` and `users` in scope.
 */
export const isNewMatch = sql<boolean>`(
  ${matchesProfile({
    areaLat: sql.ref('users.area_lat'),
    areaLng: sql.ref('users.area_lng'),
    radiusKm: sql.ref('users.radius_km'),
    interests: sql.ref('users.interests'),
    languages: sql.ref('users.languages'),
  })}
  and users.profile_complete and not users.suspended and users.id is distinct from tasks.organiser_id
  and users.id not in (
    select user_id from signups where signups.task_id = tasks.id and user_id is not null
    union all select user_id from pledges where pledges.task_id = tasks.id
  )
)`;

/** The user's id and the fields of `Candidate`. Expects `tasks` and `users` in scope. */
export const candidateColumns = sql`
  users.id, users.availability_mask, ${buildVolunteerFacts(DEFAULT_LOCALE)} as facts`;

/**
 * The subscribers who live near the row of `tasks` in scope and are usually free for it. Each radius is one
 * range of the index `users_alerts`. The offset keeps costlier conditions out of that scan.
 */
function selectAvailableSubscribers() {
  const circle = {
    areaLat: sql.ref('tasks.area_lat'),
    areaLng: sql.ref('tasks.area_lng'),
    radiusKm: sql.ref('radius'),
  };
  return sql`(
    select subscriber.*
    from generate_series(1, (select max(radius_km) from users where alert_preference = 'alerts')) as radius,
    lateral (
      select * from users
      where alert_preference = 'alerts' and radius_km = radius and ${isInBoundingBox('users', circle)}
        and ${fitsAvailability(sql.ref('users.availability_mask'))}
      offset 0
    ) as subscriber
  )`;
}

/**
 * Returns the ids of the users who chose alerts and could help with `task`, which need not be stored.
 * `condition` further restricts the row of `users`.
 */
export async function listAudienceIds(
  { db, now }: { db: Database; now: Instant },
  task: AudienceTask,
  condition: Expression<boolean> = sql.lit(true),
): Promise<string[]> {
  const windowMask = needsVolunteers(task, now) ? task.windowMask : 0;
  const { rows } = await sql<Candidate & { id: string }>`
    select ${candidateColumns}
    from (
      select ${task.id}::uuid as id, ${task.organiserId}::uuid as organiser_id,
        ${task.category}::text as category, ${task.languages}::text[] as languages,
        ${task.areaLat}::float8 as area_lat, ${task.areaLng}::float8 as area_lng,
        ${task.startsAt}::timestamptz as starts_at, ${task.endsAt}::timestamptz as ends_at,
        ${windowMask}::int as window_mask, ${task.slotMasks}::int[] as slot_masks,
        ${task.children}::boolean as children
    ) as tasks, lateral ${selectAvailableSubscribers()} as users
    where ${isNewMatch} and ${condition}
  `.execute(db);
  return rows.filter(createCandidateFilter(task, now)).map((candidate) => candidate.id);
}
