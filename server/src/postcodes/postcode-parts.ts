// Both functions take a normalized full postcode.

/** "LS6 1JD" gives "LS6 1". */
export function getSector(postcode: string): string {
  return postcode.slice(0, -2);
}

/** "LS6 1JD" gives "LS6". */
export function getDistrict(postcode: string): string {
  return postcode.slice(0, -4);
}
