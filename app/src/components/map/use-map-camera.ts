import type { TaskPin } from '@volunteer/core/schemas/tasks';
import { useMemo, useState } from 'react';
import type { TravelArea } from '../../device/map';
import {
  clampZoom,
  createCircle,
  fitCamera,
  MIN_ZOOM,
  type Camera,
  type Size,
} from '../../device/map-geometry';
import { PIN_SIZE } from './pin-badge';
import { getPinPosition } from './pin-clusters';

const MIN_ZOOM_STEP = 0.5;
const GREAT_BRITAIN: Camera = { center: { lat: 54, lng: -2.5 }, zoom: MIN_ZOOM };

/** Returns `size` less a margin of `pinFraction` pins, shared between opposite edges. */
function subtractMargin({ width, height }: Size, pinFraction: number): Size {
  return {
    width: Math.max(width - PIN_SIZE.width * pinFraction, 1),
    height: Math.max(height - PIN_SIZE.height * pinFraction, 1),
  };
}

function fitOverview(pins: TaskPin[], travelArea: TravelArea | null, size: Size): Camera {
  const positions = [
    ...pins.map(getPinPosition),
    ...(travelArea ? createCircle(travelArea.center, travelArea.radiusKm) : []),
  ];
  if (positions.length === 0) return GREAT_BRITAIN;
  return fitCamera(positions, subtractMargin(size, 0.5));
}

/** Shows all the pins and the travel area, and does so again whenever their extent changes. */
export function useMapCamera(pins: TaskPin[], travelArea: TravelArea | null, size: Size) {
  const overview = useMemo(() => fitOverview(pins, travelArea, size), [pins, travelArea, size]);
  const overviewKey = JSON.stringify(overview);
  const [appliedOverviewKey, setAppliedOverviewKey] = useState(overviewKey);
  const [targetCamera, setTargetCamera] = useState(overview);
  const [camera, setCamera] = useState(overview);

  function moveCamera({ center, zoom }: Camera) {
    const nextCamera = { center, zoom: clampZoom(zoom) };
    setTargetCamera(nextCamera);
    setCamera(nextCamera);
  }

  if (overviewKey !== appliedOverviewKey) {
    setAppliedOverviewKey(overviewKey);
    moveCamera(overview);
  }
  return {
    camera,
    targetCamera,
    onCameraChange: setCamera,
    showOverview: () => moveCamera(overview),
    changeZoom: (step: number) => moveCamera({ ...camera, zoom: camera.zoom + step }),
    zoomToPins: (targetPins: TaskPin[]) => {
      const { center, zoom } = fitCamera(targetPins.map(getPinPosition), subtractMargin(size, 1));
      // In a very small map the fitted zoom can be no closer than the current one.
      moveCamera({ center, zoom: Math.max(zoom, camera.zoom + MIN_ZOOM_STEP) });
    },
  };
}
