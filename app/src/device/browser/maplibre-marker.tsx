import { Marker, type Map as MapInstance } from 'maplibre-gl';
import { useLayoutEffect, useState } from 'react';
import { createPortal } from 'react-dom';
import type { MapMarker } from '../map';

const buttonStyle = {
  display: 'block',
  padding: 0,
  border: 0,
  borderRadius: 12,
  background: 'none',
  cursor: 'pointer',
  // Only the visible parts of the content take clicks, so its margins never cover a neighbouring marker.
  pointerEvents: 'none',
} as const;

function createMarkerElement(): HTMLElement {
  const element = document.createElement('div');
  Object.assign(element.style, { position: 'absolute', top: '0', left: '0', pointerEvents: 'none' });
  return element;
}

export function MaplibreMarker({ map, marker }: { map: MapInstance; marker: MapMarker }) {
  const [element] = useState(createMarkerElement);
  const { lat, lng } = marker.position;

  useLayoutEffect(() => {
    const instance = new Marker({ element }).setLngLat({ lat, lng }).addTo(map);
    return () => {
      // Keyboard focus stays in the map when the focused marker leaves the view.
      if (element.contains(document.activeElement)) map.getCanvas().focus({ preventScroll: true });
      instance.remove();
    };
  }, [map, element, lat, lng]);

  return createPortal(
    <button
      type="button"
      aria-label={marker.label}
      aria-current={marker.isSelected}
      onClick={marker.onPress}
      style={buttonStyle}
    >
      {marker.content}
    </button>,
    element,
  );
}
