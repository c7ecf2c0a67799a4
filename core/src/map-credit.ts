/** The wording that the licences of the street map's schema and data require. */
export const STREET_MAP_CREDIT = '© OpenMapTiles © OpenStreetMap contributors';
