import type { TaskPin } from '@volunteer/core/schemas/tasks';
import Supercluster from 'supercluster';
import { MAX_ZOOM, type Position } from '../../device/map-geometry';

/** Pins nearer than this merge, which leaves room for each area name. */
const CLUSTER_RADIUS_PIXELS = 80;

export interface PinCluster {
  position: Position;
  /** Most tasks first. */
  pins: [TaskPin, ...TaskPin[]];
  taskCount: number;
}

export function getPinPosition(pin: TaskPin): Position {
  return { lat: pin.areaLat, lng: pin.areaLng };
}

function comparePins(a: TaskPin, b: TaskPin): number {
  return b.taskCount - a.taskCount || (a.areaPostcode < b.areaPostcode ? -1 : 1);
}

/**
 * Groups the pins that would overlap at `zoom`. Each cluster is seeded by its busiest pin and stays at that
 * pin's position, so its area name is accurate and no two clusters are nearer than the radius.
 */
export function clusterPins(pins: TaskPin[], zoom: number): PinCluster[] {
  // Supercluster's levels are whole zooms. One level with a scaled radius fits a fractional zoom exactly.
  const index = new Supercluster<TaskPin>({ maxZoom: 0, radius: CLUSTER_RADIUS_PIXELS / 2 ** zoom }).load(
    [...pins].sort(comparePins).map((pin) => ({
      type: 'Feature',
      properties: pin,
      geometry: { type: 'Point', coordinates: [pin.areaLng, pin.areaLat] },
    })),
  );

  return index.getClusters([-180, -90, 180, 90], 0).flatMap(({ properties }) => {
    const members =
      'cluster_id' in properties
        ? index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties)
        : [properties];
    const [firstPin, ...otherPins] = members.sort(comparePins);
    if (!firstPin) return [];
    return {
      position: getPinPosition(firstPin),
      pins: [firstPin, ...otherPins],
      taskCount: members.reduce((total, pin) => total + pin.taskCount, 0),
    };
  });
}

/** False for one pin, and for postcodes that overlap at every zoom, as those of one building do. */
export function canExpandCluster(cluster: PinCluster): boolean {
  const [seedPin, ...otherPins] = cluster.pins;
  return otherPins.some((pin) => clusterPins([seedPin, pin], MAX_ZOOM).length > 1);
}
