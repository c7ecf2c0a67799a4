import type { Me, ProfileUpdate } from '@volunteer/core/schemas/account';
import { getAvailabilityMask } from '@volunteer/core/tasks/availability';
import { toSearchKey } from '@volunteer/core/text/normalize';
import type { Context } from '../context';
import { ApiError } from '../http/api-error';
import { getMe } from './get-me';

export async function updateProfile(context: Context, userId: string, update: ProfileUpdate): Promise<Me> {
  const { privacyAgreed, ...columns } = update;
  const area =
    update.postcode === undefined ? undefined : await context.geocoder.locatePostcode(update.postcode);
  if (area === null) throw new ApiError('postcode_not_found', { field: 'postcode' });

  await context.db
    .updateTable('users')
    .set({
      id: userId,
      ...columns,
      areaName: area?.areaName,
      areaLat: area?.areaLat,
      areaLng: area?.areaLng,
      searchName: update.displayName && toSearchKey(update.displayName),
      availabilityMask: update.availability && getAvailabilityMask(update.availability),
      privacyAgreedAt: privacyAgreed ? context.now : undefined,
    })
    .where('id', '=', userId)
    .execute();
  return getMe(context.db, userId);
}
