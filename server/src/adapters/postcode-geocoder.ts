import type { Database } from '../db/database';
import type { Area, Geocoder } from '../postcodes/geocoder';
import { getDistrict, getSector } from '../postcodes/postcode-parts';

const AREA_COLUMNS = ['areaPostcode', 'areaName', 'areaLat', 'areaLng'] as const;

/** Looks in the Ordnance Survey table first, then among the postcodes that coordinators added. */
export function createPostcodeGeocoder(db: Database): Geocoder {
  function findArea(table: 'postcodes' | 'addedPostcodes', code: string): Promise<Area | undefined> {
    return db.selectFrom(table).select(AREA_COLUMNS).where('areaPostcode', '=', code).executeTakeFirst();
  }

  /** The table has no row for a sector that is too small to use. */
  async function findCentroid(postcode: string): Promise<Area | undefined> {
    return (await findArea('postcodes', getSector(postcode))) ?? findArea('postcodes', getDistrict(postcode));
  }

  /** For an added postcode whose whole district is newer than the table. */
  async function findNeighbourCentroid(postcode: string): Promise<Area | undefined> {
    const added = await db
      .selectFrom('addedPostcodes')
      .select('neighbourPostcode')
      .where('areaPostcode', '=', postcode)
      .executeTakeFirst();
    return added && findCentroid(added.neighbourPostcode);
  }

  async function locatePostcode(postcode: string): Promise<Area | null> {
    return (await findArea('postcodes', postcode)) ?? (await findArea('addedPostcodes', postcode)) ?? null;
  }

  async function locateSector(postcode: string): Promise<Area | null> {
    if (!(await locatePostcode(postcode))) return null;
    return (await findCentroid(postcode)) ?? (await findNeighbourCentroid(postcode)) ?? null;
  }

  return { locatePostcode, locateSector };
}
