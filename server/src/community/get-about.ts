import type { About } from '@volunteer/core/schemas/community';
import type { Context } from '../context';
import { isStyleUrl } from '../map/settings';
import { getPostcodeEdition } from '../postcodes/get-postcode-edition';
import { getCommunity } from './get-community';

export async function getAbout({ db, settings: { MAP_TILES } }: Context): Promise<About> {
  const [community, postcodeEdition] = await Promise.all([getCommunity(db), getPostcodeEdition(db)]);
  return {
    community,
    postcodeCredits: postcodeEdition?.credits ?? [],
    servesStreetMap: MAP_TILES !== undefined && !isStyleUrl(MAP_TILES),
  };
}
