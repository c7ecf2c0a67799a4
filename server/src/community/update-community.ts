import type { Community, CommunityUpdate } from '@volunteer/core/schemas/community';
import type { Context } from '../context';

export async function updateCommunity({ db }: Context, update: CommunityUpdate): Promise<Community> {
  const community = {
    name: update.name,
    contactEmail: update.contactEmail || null,
    contactPhone: update.contactPhone || null,
  };
  await db
    .insertInto('community')
    .values(community)
    .onConflict((conflict) => conflict.constraint('community_pkey').doUpdateSet(community))
    .execute();
  return community;
}
