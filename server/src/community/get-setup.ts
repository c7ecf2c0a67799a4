import type { Setup } from '@volunteer/core/schemas/community';
import type { Context } from '../context';
import { getDeliveryStatus } from '../delivery/delivery-status';
import { getSweepStatus } from '../health/sweep-status';
import { getPostcodeEdition } from '../postcodes/get-postcode-edition';
import { listAddedPostcodes } from './added-postcodes';
import { getCommunity } from './get-community';

export async function getSetup(context: Context): Promise<Setup> {
  const [community, postcodeEdition, addedPostcodes, delivery, sweep] = await Promise.all([
    getCommunity(context.db),
    getPostcodeEdition(context.db),
    listAddedPostcodes(context),
    getDeliveryStatus(context),
    getSweepStatus(context),
  ]);
  return { community, postcodeEdition, addedPostcodes, delivery, sweep };
}
