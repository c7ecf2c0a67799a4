import type { Instant } from '@volunteer/core/time/instant';
import { sql } from 'kysely';
import type { SessionClaims } from '../auth/access-tokens';
import type { Database } from '../db/database';
import type { UserRow } from '../db/tables/accounts';

/** The signed-in person, with the profile fields that matching needs. */
export interface Viewer extends Pick<
  UserRow,
  | 'id'
  | 'role'
  | 'suspended'
  | 'profileComplete'
  | 'locale'
  | 'areaLat'
  | 'areaLng'
  | 'radiusKm'
  | 'languages'
  | 'interests'
  | 'availabilityMask'
> {
  sessionId: string;
}

/** Runs on every request, so that a sign-out, suspension or change of role takes effect at once. */
export async function findViewer(db: Database, claims: SessionClaims, now: Instant): Promise<Viewer | null> {
  const { rows } = await sql<Viewer>`
    select users.id, sessions.id as session_id, role, suspended, profile_complete, locale,
      area_lat, area_lng, radius_km, languages, interests, availability_mask
    from sessions join users on users.id = sessions.user_id
    where sessions.id = ${claims.sessionId} and users.id = ${claims.userId} and sessions.expires_at > ${now}
  `.execute(db);
  return rows[0] ?? null;
}
