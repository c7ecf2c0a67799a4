export interface Area {
  /** A full postcode ("LS6 1JD"), a sector ("LS6 1") or a district ("LS6"). */
  areaPostcode: string;
  areaName: string;
  areaLat: number;
  areaLng: number;
}

/** Both methods take a normalized full postcode, and return null if it does not exist. */
export interface Geocoder {
  locatePostcode(postcode: string): Promise<Area | null>;
  /** Returns the sector of `postcode`, or its district if the sector has under 20 postcodes. */
  locateSector(postcode: string): Promise<Area | null>;
}
