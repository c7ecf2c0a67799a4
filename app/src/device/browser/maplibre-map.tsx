// MapLibre's stylesheet is not imported: Expo would link it from index.html, where it blocks the first paint.
import { addProtocol, Map as MapInstance, setWorkerUrl } from 'maplibre-gl';
import { Protocol } from 'pmtiles';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { MapProps } from '../map';
import { MAX_ZOOM, MIN_ZOOM } from '../map-geometry';
import { MaplibreMarker } from './maplibre-marker';
import { addTravelArea, createBaseStyle } from './maplibre-style';

// scripts/copy-map-worker.ts puts this file in public/.
setWorkerUrl('/maplibre-gl-worker.mjs');

/** Throws if the browser has no WebGL. */
function createMap(container: HTMLElement, { label, targetCamera }: MapProps): MapInstance {
  // A `Protocol` caches failed requests too, so each map gets a new one.
  addProtocol('pmtiles', new Protocol().tile);
  const map = new MapInstance({
    container,
    ...targetCamera,
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    maxPitch: 0,
    dragRotate: false,
    // The wheel scrolls the list that contains the map.
    scrollZoom: false,
    attributionControl: false,
    locale: { 'Map.Title': label },
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  Object.assign(map.getCanvasContainer().style, { touchAction: 'none', cursor: 'grab' });
  Object.assign(map.getCanvas().style, { position: 'absolute', outlineOffset: '-4px' });
  return map;
}

/** A style's attributions are HTML from a third party, so only their text is kept. */
function getCredits(map: MapInstance): string {
  const attributions = Object.keys(map.getStyle().sources).flatMap(
    (sourceId) => map.getSource(sourceId)?.attribution ?? [],
  );
  const html = [...new Set(attributions)].join(' ');
  return new DOMParser().parseFromString(html, 'text/html').body.textContent;
}

export function MaplibreMap(props: MapProps) {
  const { targetCamera, basemap, colors, markers, travelArea } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<MapInstance>();

  const reportError = useEffectEvent(props.onError);
  const reportCamera = useEffectEvent(props.onCameraChange);
  const reportCredits = useEffectEvent(props.onCreditsChange);
  const mountMap = useEffectEvent((container: HTMLElement) => {
    const newMap = createMap(container, props);
    setMap(newMap);
    return newMap;
  });

  useEffect(() => {
    if (!containerRef.current) return;
    try {
      const newMap = mountMap(containerRef.current);
      newMap.on('error', () => reportError());
      newMap.on('webglcontextlost', () => reportError());
      newMap.on('moveend', () => reportCamera({ center: newMap.getCenter(), zoom: newMap.getZoom() }));
      newMap.on('sourcedata', ({ sourceDataType }) => {
        if (sourceDataType === 'metadata') reportCredits(getCredits(newMap));
      });
      return () => newMap.remove();
    } catch {
      reportError();
    }
  }, []);

  useEffect(() => {
    map?.setStyle(createBaseStyle(basemap, colors), {
      transformStyle: (_previous, style) => (travelArea ? addTravelArea(style, travelArea, colors) : style),
    });
  }, [map, basemap, colors, travelArea]);

  useEffect(() => {
    map?.easeTo(targetCamera);
  }, [map, targetCamera]);

  return (
    <div ref={containerRef} dir="ltr" style={{ position: 'absolute', inset: 0, overflow: 'clip' }}>
      {map && markers.map((marker) => <MaplibreMarker key={marker.key} map={map} marker={marker} />)}
    </div>
  );
}
