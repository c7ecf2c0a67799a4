import { getDistrict, getSector } from './postcode-parts';

/** The centroid of a smaller sector could identify a home, so its district stands for it. */
const MIN_SECTOR_POSTCODE_COUNT = 20;

/** A postcode, sector or district on the British National Grid, in metres. */
export interface GridPoint {
  code: string;
  areaName: string;
  easting: number;
  northing: number;
}

function groupPoints(points: GridPoint[], getCode: (postcode: string) => string): [string, GridPoint[]][] {
  const groups = new Map<string, GridPoint[]>();
  for (const point of points) {
    const code = getCode(point.code);
    const group = groups.get(code) ?? [];
    group.push(point);
    groups.set(code, group);
  }
  return [...groups];
}

function computeCentroid(code: string, points: GridPoint[]): GridPoint {
  const easting = points.reduce((sum, point) => sum + point.easting, 0) / points.length;
  const northing = points.reduce((sum, point) => sum + point.northing, 0) / points.length;
  const getSquaredDistance = (point: GridPoint) =>
    (point.easting - easting) ** 2 + (point.northing - northing) ** 2;
  const nearestPoint = points.reduce((nearest, point) =>
    getSquaredDistance(point) < getSquaredDistance(nearest) ? point : nearest,
  );
  // A sector can span wards, so the name of a home's own ward would narrow its location.
  return { code, areaName: nearestPoint.areaName, easting, northing };
}

/** Returns the centroid of each district in `postcodes`, and of each sector that is large enough. */
export function computeCentroids(postcodes: GridPoint[]): GridPoint[] {
  const sectors = groupPoints(postcodes, getSector).filter(
    ([, points]) => points.length >= MIN_SECTOR_POSTCODE_COUNT,
  );
  return [...sectors, ...groupPoints(postcodes, getDistrict)].map(([code, points]) =>
    computeCentroid(code, points),
  );
}
