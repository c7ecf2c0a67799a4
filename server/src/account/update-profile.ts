import { revealsReligion } from '@volunteer/core/accounts/agreement';
import type { Me, ProfileUpdate } from '@volunteer/core/schemas/account';
import { getAvailabilityMask } from '@volunteer/core/tasks/availability';
import { toSearchKey } from '@volunteer/core/text/normalize';
import type { Instant } from '@volunteer/core/time/instant';
import type { Context } from '../context';
import type { UserRow } from '../db/tables/accounts';
import { withTransaction } from '../db/transactions';
import { ApiError } from '../http/api-error';
import { lockPerson } from '../people/lock-person';
import { getMe } from './get-me';

/** Withdrawing the agreement also removes the stored interests that needed it. */
function resolveAgreement(user: UserRow, update: ProfileUpdate, now: Instant) {
  const interests = update.interests ?? user.interests;
  if (update.privacyAgreed ?? user.privacyAgreedAt !== null) {
    return { interests, privacyAgreedAt: user.privacyAgreedAt ?? now };
  }
  if (update.interests?.some(revealsReligion)) {
    throw new ApiError('interest_needs_agreement', { field: 'privacyAgreed' });
  }
  return { interests: interests.filter((category) => !revealsReligion(category)), privacyAgreedAt: null };
}

export async function updateProfile(context: Context, userId: string, update: ProfileUpdate): Promise<Me> {
  const { privacyAgreed, ...columns } = update;
  const geocoder = context.createGeocoder(context.db);
  const area = update.postcode === undefined ? undefined : await geocoder.locatePostcode(update.postcode);
  if (area === null) throw new ApiError('postcode_not_found', { field: 'postcode' });

  await withTransaction(context, async (tx) => {
    const user = await lockPerson(tx, userId);
    // Coordinators must still be able to find a suspended person by name.
    const isRenamed = update.displayName !== undefined && update.displayName !== user.displayName;
    if (user.suspended && isRenamed) throw new ApiError('account_suspended');

    await tx.db
      .updateTable('users')
      .set({
        ...columns,
        ...resolveAgreement(user, update, tx.now),
        areaName: area?.areaName,
        areaLat: area?.areaLat,
        areaLng: area?.areaLng,
        searchName: update.displayName && toSearchKey(update.displayName),
        availabilityMask: update.availability && getAvailabilityMask(update.availability),
      })
      .where('id', '=', userId)
      .execute();
  });
  return getMe(context.db, userId);
}
