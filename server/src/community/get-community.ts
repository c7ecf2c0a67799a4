import type { Community } from '@volunteer/core/schemas/community';
import type { Database } from '../db/database';

const UNNAMED_COMMUNITY: Community = { name: null, contactEmail: null, contactPhone: null };

export async function getCommunity(db: Database): Promise<Community> {
  const community = await db
    .selectFrom('community')
    .select(['name', 'contactEmail', 'contactPhone'])
    .executeTakeFirst();
  return community ?? UNNAMED_COMMUNITY;
}
