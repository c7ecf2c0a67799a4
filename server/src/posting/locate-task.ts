import type { TaskFields } from '@volunteer/core/schemas/posting';
import { ApiError } from '../http/api-error';
import type { Area, Geocoder } from '../postcodes/geocoder';

/** A home's public area is its postcode sector, because the centroid of a full postcode can identify it. */
export async function locateTask(geocoder: Geocoder, { atHome, areaPostcode }: TaskFields): Promise<Area> {
  const area = await (atHome ? geocoder.locateSector(areaPostcode) : geocoder.locatePostcode(areaPostcode));
  if (!area) throw new ApiError('postcode_not_found', { field: 'areaPostcode' });
  return area;
}
