// The map covers one city, so a locally flat approximation of Web Mercator is accurate enough.

export interface Position {
  lat: number;
  lng: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Camera {
  center: Position;
  zoom: number;
}

export const MIN_ZOOM = 4;
/** Pins mark areas, so the map stops short of showing single houses. */
export const MAX_ZOOM = 15;

/** The width of the world at zoom 0. */
const WORLD_PIXELS = 512;
const KM_PER_LATITUDE_DEGREE = 111.3;
const CIRCLE_SEGMENT_COUNT = 64;

function getLongitudeScale(lat: number): number {
  return Math.cos((lat * Math.PI) / 180);
}

export function clampZoom(zoom: number): number {
  return Math.min(Math.max(zoom, MIN_ZOOM), MAX_ZOOM);
}

/** Returns the degrees that a map of `size` spans. */
export function getSpan({ center, zoom }: Camera, size: Size) {
  const degreesPerPixel = 360 / (WORLD_PIXELS * 2 ** zoom);
  return {
    latSpan: size.height * degreesPerPixel * getLongitudeScale(center.lat),
    lngSpan: size.width * degreesPerPixel,
  };
}

export function isInView(position: Position, camera: Camera, size: Size): boolean {
  const { latSpan, lngSpan } = getSpan(camera, size);
  return (
    Math.abs(position.lat - camera.center.lat) <= latSpan / 2 &&
    Math.abs(position.lng - camera.center.lng) <= lngSpan / 2
  );
}

/** Returns the zoom at which `lngSpan` degrees cover `width` pixels. */
export function getZoom(lngSpan: number, width: number): number {
  return Math.log2((360 * width) / (WORLD_PIXELS * lngSpan));
}

/** Returns the closest camera that shows all of `positions`, which must not be empty. */
export function fitCamera(positions: Position[], size: Size): Camera {
  const lats = positions.map((position) => position.lat);
  const lngs = positions.map((position) => position.lng);
  const [south, north] = [Math.min(...lats), Math.max(...lats)];
  const [west, east] = [Math.min(...lngs), Math.max(...lngs)];
  const center = { lat: (south + north) / 2, lng: (west + east) / 2 };
  const horizontalZoom = getZoom(east - west, size.width);
  const verticalZoom = getZoom((north - south) / getLongitudeScale(center.lat), size.height);
  return { center, zoom: clampZoom(Math.min(horizontalZoom, verticalZoom)) };
}

/** Returns a closed ring of positions `radiusKm` from `center`. */
export function createCircle(center: Position, radiusKm: number): Position[] {
  const latRadius = radiusKm / KM_PER_LATITUDE_DEGREE;
  const lngRadius = latRadius / getLongitudeScale(center.lat);
  return Array.from({ length: CIRCLE_SEGMENT_COUNT + 1 }, (_, index) => {
    const angle = (2 * Math.PI * (index % CIRCLE_SEGMENT_COUNT)) / CIRCLE_SEGMENT_COUNT;
    return { lat: center.lat + latRadius * Math.sin(angle), lng: center.lng + lngRadius * Math.cos(angle) };
  });
}
