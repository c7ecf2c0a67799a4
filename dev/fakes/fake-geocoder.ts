import { createHash } from 'node:crypto';
import { createPostcodeGeocoder } from '@volunteer/server/adapters/postcode-geocoder';
import type { Database } from '@volunteer/server/db/database';
import type { Area, Geocoder } from '@volunteer/server/postcodes/geocoder';
import { getPostcodeEdition } from '@volunteer/server/postcodes/get-postcode-edition';
import { getDistrict, getSector } from '@volunteer/server/postcodes/postcode-parts';

type District = [areaName: string, lat: number, lng: number];

const CITY_CENTRE: District = ['City Centre', 53.799, -1.548];

const LEEDS_DISTRICTS: Record<string, District> = {
  LS1: CITY_CENTRE,
  LS2: ['Woodhouse', 53.805, -1.549],
  LS3: ['Little Woodhouse', 53.802, -1.563],
  LS4: ['Burley', 53.809, -1.583],
  LS5: ['Kirkstall', 53.819, -1.603],
  LS6: ['Headingley', 53.818, -1.569],
  LS7: ['Chapel Allerton', 53.821, -1.538],
  LS8: ['Harehills', 53.821, -1.511],
  LS9: ['Burmantofts', 53.8, -1.51],
  LS10: ['Hunslet', 53.775, -1.532],
  LS11: ['Beeston', 53.778, -1.556],
  LS12: ['Armley', 53.793, -1.594],
  LS13: ['Bramley', 53.811, -1.634],
  LS16: ['Weetwood', 53.845, -1.598],
  LS17: ['Moortown', 53.851, -1.535],
};

// About 450 m in each direction.
const MAX_LAT_OFFSET = 0.004;
const MAX_LNG_OFFSET = 0.007;

/**
 * Puts `areaPostcode` at a stable offset from the centre of `district`. Any other district counts as the
 * city centre, so that a newcomer's own postcode matches the sample tasks. ZZ99 does not exist.
 */
function generateArea(district: string, areaPostcode: string): Area | null {
  if (district === 'ZZ99') return null;
  const [areaName, lat, lng] = LEEDS_DISTRICTS[district] ?? CITY_CENTRE;
  const hash = createHash('sha256').update(areaPostcode).digest();
  return {
    areaPostcode,
    areaName,
    areaLat: lat + (hash.readInt8(0) / 128) * MAX_LAT_OFFSET,
    areaLng: lng + (hash.readInt8(1) / 128) * MAX_LNG_OFFSET,
  };
}

const fakeGeocoder: Geocoder = {
  locatePostcode: (postcode) => Promise.resolve(generateArea(getDistrict(postcode), postcode)),
  locateSector: (postcode) => Promise.resolve(generateArea(getDistrict(postcode), getSector(postcode))),
};

/** Uses the postcode table as soon as it has rows, without a restart, and the fake until then. */
export function createDevGeocoder(db: Database): Geocoder {
  const realGeocoder = createPostcodeGeocoder(db);
  const selectGeocoder = async () => ((await getPostcodeEdition(db)) ? realGeocoder : fakeGeocoder);
  return {
    locatePostcode: async (postcode) => (await selectGeocoder()).locatePostcode(postcode),
    locateSector: async (postcode) => (await selectGeocoder()).locateSector(postcode),
  };
}
