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
import { selectVolunteerFacts } from '../signups/volunteer-facts';
import { fitsAvailability, matchesProfile } from '../tasks/matching';

type MatchedColumn =
  'id' | 'organiserId' | 'category' | 'languages' | 'areaLat' | 'areaLng' | 'windowMask' | 'slotMasks';
type AudienceTask = TaskNeeds & Pick<TaskRow, MatchedColumn>;

/**
 * The task matches the profile, and the user has no connection with it yet. Any signup counts, so that nobody
 * is invited back after cancelling or being declined. Expects `tasks`, and `users` as `person`, in scope.
 */
export const isNewMatch = sql<boolean>`(
  ${matchesProfile({
    areaLat: sql.ref('person.area_lat'),
    areaLng: sql.ref('person.area_lng'),
    radiusKm: sql.ref('person.radius_km'),
    interests: sql.ref('person.interests'),
    languages: sql.ref('person.languages'),
  })}
  and person.profile_complete and not person.suspended and person.id is distinct from tasks.organiser_id
  and not exists (select from signups where signups.task_id = tasks.id and signups.user_id = person.id)
  and not exists (select from pledges where pledges.task_id = tasks.id and pledges.user_id = person.id)
)`;

/** The id of `person`, and the fields of `Candidate` for the row of `tasks` in scope. */
export const candidateColumns = sql`
  person.id, person.availability_mask, ${selectVolunteerFacts(sql.ref('person.id'), DEFAULT_LOCALE)} as facts`;

/**
 * Returns the ids of the users who chose alerts and could help with `task`, which need not be stored.
 * `condition` further restricts the row `person`.
 */
export async function listAudienceIds(
  { db, now }: { db: Database; now: Instant },
  task: AudienceTask,
  condition: Expression<boolean> = sql.lit(true),
): Promise<string[]> {
  const windowMask = needsVolunteers(task, now) ? task.windowMask : 0;
  const { rows } = await sql<Candidate & { id: string }>`
    select ${candidateColumns}
    from users as person, (
      select ${task.id}::uuid as id, ${task.organiserId}::uuid as organiser_id,
        ${task.category}::text as category, ${task.languages}::text[] as languages,
        ${task.areaLat}::float8 as area_lat, ${task.areaLng}::float8 as area_lng,
        ${task.startsAt}::timestamptz as starts_at, ${task.endsAt}::timestamptz as ends_at,
        ${windowMask}::int as window_mask, ${task.slotMasks}::int[] as slot_masks,
        ${task.children}::boolean as children
    ) as tasks
    where person.alert_preference = 'alerts' and ${isNewMatch} and ${condition}
      and ${fitsAvailability(sql.ref('person.availability_mask'))}
  `.execute(db);
  return rows.filter(createCandidateFilter(task, now)).map((candidate) => candidate.id);
}
