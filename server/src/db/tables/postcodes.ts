import type { Instant } from '@volunteer/core/time/instant';
import type { Area } from '../../postcodes/geocoder';

export interface PostcodesTables {
  postcodes: Area;
  postcodeEdition: { version: string; postcodeCount: number; credits: string[]; loadedAt: Instant };
  addedPostcodes: Area & { neighbourPostcode: string; createdAt: Instant };
}
