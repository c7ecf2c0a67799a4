import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { useApiQuery } from '../data/use-api-query';
import { useSession } from '../data/use-session';
import type { TravelArea } from '../device/map';
import { Stack } from '../ui/layout';
import { MapFrame } from './map/map-frame';
import { PinMap, type PinMapProps } from './map/pin-map';

const MAX_HEIGHT = 380;
// Dragging the map pans it, so part of the screen must remain for scrolling the list.
const MAX_WINDOW_FRACTION = 0.55;

function useTravelArea(): TravelArea | null {
  const { areaLat: lat, areaLng: lng, radiusKm } = useSession().user ?? {};
  return useMemo(
    () =>
      typeof lat === 'number' && typeof lng === 'number' && radiusKm
        ? { center: { lat, lng }, radiusKm }
        : null,
    [lat, lng, radiusKm],
  );
}

export function TaskMap(props: Pick<PinMapProps, 'pins' | 'selectedPostcode' | 'onSelect' | 'onError'>) {
  const { data: basemap, error } = useApiQuery('/api/map', {});
  const travelArea = useTravelArea();
  const height = Math.min(useWindowDimensions().height * MAX_WINDOW_FRACTION, MAX_HEIGHT);
  const [width, setWidth] = useState(0);
  const size = useMemo(() => ({ width, height }), [width, height]);
  const reportError = useEffectEvent(props.onError);

  useEffect(() => {
    if (error) reportError();
  }, [error]);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A screen under another one measures zero, and must keep its camera for the user's return.
    if (layout.width > 0) setWidth(layout.width);
  }

  return (
    <Stack gap="xs" onLayout={handleLayout}>
      {basemap && width > 0 ? (
        <PinMap {...props} basemap={basemap} travelArea={travelArea} size={size} />
      ) : (
        <MapFrame height={height} />
      )}
    </Stack>
  );
}
