import type { Instant } from '@volunteer/core/time/instant';
import { sql } from 'kysely';
import type pg from 'pg';
import type { SessionClaims } from '../auth/access-tokens';
import { createBatchLoader } from '../db/batch-loader';
import { precompileBatchQuery } from '../db/precompile';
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

interface ViewerLookup extends SessionClaims {
  now: Instant;
}

const selectViewers = precompileBatchQuery(
  { sessionId: 'uuid', userId: 'uuid', now: 'timestamptz' },
  ({ sessionId, userId, now }) => sql<Viewer>`
    select json_build_object(
      'id', users.id, 'sessionId', sessions.id, 'role', role, 'suspended', suspended, 'locale', locale,
      'profileComplete', profile_complete, 'areaLat', area_lat, 'areaLng', area_lng, 'radiusKm', radius_km,
      'languages', languages, 'interests', interests, 'availabilityMask', availability_mask
    )
    from sessions join users on users.id = sessions.user_id
    where sessions.id = ${sessionId} and users.id = ${userId} and sessions.expires_at > ${now}`,
);

/** Every request reads its viewer, so that a sign-out, suspension or change of role takes effect at once. */
export function createViewerLoader(pool: pg.Pool) {
  return createBatchLoader((lookups: readonly ViewerLookup[]) => selectViewers(pool, lookups));
}
