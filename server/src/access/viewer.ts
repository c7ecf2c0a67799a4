import type { Instant } from '@volunteer/core/time/instant';
import { sql } from 'kysely';
import type { SessionClaims } from '../auth/access-tokens';
import type { Database } from '../db/database';
import { precompileQuery } from '../db/precompile';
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

const selectViewer = precompileQuery(
  { sessionId: 'uuid', userId: 'uuid', now: 'timestamptz' },
  ({ sessionId, userId, now }) => sql<{ viewer: Viewer }>`
    select json_build_object(
      'id', users.id, 'sessionId', sessions.id, 'role', role, 'suspended', suspended, 'locale', locale,
      'profileComplete', profile_complete, 'areaLat', area_lat, 'areaLng', area_lng, 'radiusKm', radius_km,
      'languages', languages, 'interests', interests, 'availabilityMask', availability_mask
    ) as viewer
    from sessions join users on users.id = sessions.user_id
    where sessions.id = ${sessionId} and users.id = ${userId} and sessions.expires_at > ${now}`,
);

/** Runs on every request, so that a sign-out, suspension or change of role takes effect at once. */
export async function findViewer(db: Database, claims: SessionClaims, now: Instant): Promise<Viewer | null> {
  const [row] = await selectViewer(db, { ...claims, now });
  return row?.viewer ?? null;
}
