import type { Instant } from '@volunteer/core/time/instant';
import DataLoader from 'dataloader';
import { sql } from 'kysely';
import type pg from 'pg';
import type { SessionClaims } from '../auth/access-tokens';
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

interface ViewerLookup extends SessionClaims {
  now: Instant;
}

const selectViewers = precompileQuery(
  { lookups: 'jsonb' },
  ({ lookups }) => sql<(Viewer | null)[]>`
    select json_agg((
      select json_build_object(
        'id', users.id, 'sessionId', sessions.id, 'role', role, 'suspended', suspended, 'locale', locale,
        'profileComplete', profile_complete, 'areaLat', area_lat, 'areaLng', area_lng, 'radiusKm', radius_km,
        'languages', languages, 'interests', interests, 'availabilityMask', availability_mask
      )
      from sessions join users on users.id = sessions.user_id
      where sessions.id = lookup."sessionId" and users.id = lookup."userId" and sessions.expires_at > lookup.now
    ) order by lookup.ordinality)
    from rows from (jsonb_to_recordset(${lookups}) as ("sessionId" uuid, "userId" uuid, now timestamptz))
      with ordinality as lookup`,
);

/**
 * Every request reads its viewer, so that a sign-out, suspension or change of role takes effect at once.
 * Requests that arrive in the same iteration of the event loop share one query. Nothing is cached.
 */
export function createViewerLoader(pool: pg.Pool) {
  return new DataLoader<ViewerLookup, Viewer | null>(
    async (lookups) => (await selectViewers(pool, { lookups: JSON.stringify(lookups) })) ?? [],
    { cache: false, batchScheduleFn: setImmediate },
  );
}
