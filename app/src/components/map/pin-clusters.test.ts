import { expect, test } from 'vitest';
import { isInView } from '../../device/map-geometry';
import { canExpandCluster, clusterPins } from './pin-clusters';

function createPin(areaPostcode, areaLat, areaLng, taskCount = 1) {
  return { areaPostcode, areaName: areaPostcode, areaLat, areaLng, taskCount };
}

const CITY_PINS = Array.from({ length: 5000 }, (_, index) =>
  createPin(String(index), 53.76 + (index % 100) * 0.0008, -1.62 + Math.floor(index / 100) * 0.0028),
);

test('clusters count every task once', () => {
  const taskCounts = clusterPins(CITY_PINS, 11.4).map((cluster) => cluster.taskCount);
  expect(taskCounts.reduce((total, count) => total + count)).toBe(5000);
});

test.each([9, 11.4, 13.9, 15])('5,000 pins need at most 30 markers on a phone at zoom %s', (zoom) => {
  const camera = { center: { lat: 53.8, lng: -1.55 }, zoom };
  const visibleClusters = clusterPins(CITY_PINS, zoom).filter(({ position }) =>
    isInView(position, camera, { width: 360, height: 380 }),
  );
  expect(visibleClusters.length).toBeGreaterThan(0);
  expect(visibleClusters.length).toBeLessThanOrEqual(30);
});

test('a cluster is positioned on its busiest pin', () => {
  const pins = [createPin('LS1 1AA', 53.8, -1.55), createPin('LS2 2BB', 53.81, -1.55, 3)];
  expect(clusterPins(pins, 10)).toMatchObject([{ position: { lat: 53.81, lng: -1.55 }, taskCount: 4 }]);
});

test.each([
  ['1 km apart can', 53.809, true],
  ['at one position cannot', 53.8, false],
])('a cluster of two postcodes %s be expanded', (_name, lat, expected) => {
  const [cluster] = clusterPins([createPin('LS1 1AA', 53.8, -1.55), createPin('LS1 1AB', lat, -1.55)], 10);
  expect(canExpandCluster(cluster)).toBe(expected);
});
