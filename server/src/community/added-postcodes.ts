import type { AddedPostcode, NewPostcode } from '@volunteer/core/schemas/community';
import type { Context } from '../context';
import { ApiError } from '../http/api-error';

const MAX_LISTED_COUNT = 100;
const COLUMNS = ['areaPostcode as postcode', 'neighbourPostcode', 'areaName'] as const;

/** Newest first. Omits the postcodes that a later edition has made official. */
export function listAddedPostcodes({ db }: Context): Promise<AddedPostcode[]> {
  return db
    .selectFrom('addedPostcodes')
    .select(COLUMNS)
    .where((eb) =>
      eb.not(
        eb.exists(
          eb
            .selectFrom('postcodes')
            .select('postcodes.areaPostcode')
            .whereRef('postcodes.areaPostcode', '=', 'addedPostcodes.areaPostcode'),
        ),
      ),
    )
    .orderBy('createdAt', 'desc')
    .limit(MAX_LISTED_COUNT)
    .execute();
}

/** Gives `postcode` the position and area name of its neighbour. Adding it again corrects the neighbour. */
export async function addPostcode(
  { db, now }: Context,
  { postcode, neighbourPostcode }: NewPostcode,
): Promise<AddedPostcode> {
  const officialAreas = await db
    .selectFrom('postcodes')
    .selectAll()
    .where('areaPostcode', 'in', [postcode, neighbourPostcode])
    .execute();
  if (officialAreas.some((area) => area.areaPostcode === postcode)) {
    throw new ApiError('postcode_already_known', { field: 'postcode' });
  }
  const [neighbour] = officialAreas;
  if (!neighbour) throw new ApiError('postcode_not_found', { field: 'neighbourPostcode' });

  const row = { ...neighbour, areaPostcode: postcode, neighbourPostcode, createdAt: now };
  return db
    .insertInto('addedPostcodes')
    .values(row)
    .onConflict((conflict) => conflict.column('areaPostcode').doUpdateSet(row))
    .returning(COLUMNS)
    .executeTakeFirstOrThrow();
}

/** Profiles and tasks that use `postcode` keep their position. */
export async function removeAddedPostcode({ db }: Context, postcode: string): Promise<{ postcode: string }> {
  await db.deleteFrom('addedPostcodes').where('areaPostcode', '=', postcode).execute();
  return { postcode };
}
