import { createHash } from 'node:crypto';
import type { Database } from '@volunteer/server/db/database';
import type { Area, Geocoder } from '@volunteer/server/postcodes/geocoder';

function inventArea(areaPostcode: string): Area | null {
  if (areaPostcode.startsWith('ZZ99')) return null;
  const hash = createHash('sha256').update(areaPostcode).digest();
  return {
    areaPostcode,
    areaName: 'Headingley',
    areaLat: 53.8 + (hash.readUInt8(0) / 255) * 0.02,
    areaLng: -1.57 + (hash.readUInt8(1) / 255) * 0.03,
  };
}

export function createDevGeocoder(_db: Database): Geocoder {
  return {
    locatePostcode: (postcode) => Promise.resolve(inventArea(postcode)),
    locateSector: (postcode) => Promise.resolve(inventArea(postcode.slice(0, -2))),
  };
}
