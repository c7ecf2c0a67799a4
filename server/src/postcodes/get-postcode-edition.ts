import type { Database } from '../db/database';

/** Returns null until `npm run postcodes` has filled the table. */
export async function getPostcodeEdition(db: Database) {
  const edition = await db
    .selectFrom('postcodeEdition')
    .select(['version', 'postcodeCount', 'credits', 'loadedAt'])
    .where((eb) => eb.exists(eb.selectFrom('postcodes').select('areaPostcode')))
    .executeTakeFirst();
  return edition ?? null;
}
