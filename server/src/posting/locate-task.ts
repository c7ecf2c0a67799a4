import type { TaskFields } from '@volunteer/core/schemas/posting';
import type { Context } from '../context';
import { ApiError } from '../http/api-error';
import type { Area } from '../postcodes/geocoder';

/** A home's public area is its postcode sector, because the centroid of a full postcode can identify it. */
export async function locateTask(context: Context, { atHome, areaPostcode }: TaskFields): Promise<Area> {
  const geocoder = context.createGeocoder(context.db);
  const area = await (atHome ? geocoder.locateSector(areaPostcode) : geocoder.locatePostcode(areaPostcode));
  if (!area) throw new ApiError('postcode_not_found', { field: 'areaPostcode' });
  return area;
}
