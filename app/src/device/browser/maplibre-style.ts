import { STREET_MAP_CREDIT } from '@volunteer/core/map-credit';
import type { Basemap } from '@volunteer/core/schemas/map';
import type { ExpressionSpecification, LayerSpecification, StyleSpecification } from 'maplibre-gl';
import type { MapColors, TravelArea } from '../map';
import { createCircle } from '../map-geometry';

// With no `glyphs` URL in the style, MapLibre draws labels with the page's fonts.
const LABEL_FONTS = ['Rubik_400Regular', 'sans-serif'];

/** Selects features of a layer in the OpenMapTiles schema, optionally by their `class`. */
function selectFeatures(id: string, sourceLayer: string, classes?: string[]) {
  const filter: ExpressionSpecification | true = classes
    ? ['in', ['get', 'class'], ['literal', classes]]
    : true;
  return { id, source: 'streets', 'source-layer': sourceLayer, filter };
}

function createRoadLayer(id: string, classes: string[], color: string, width: number): LayerSpecification {
  return {
    ...selectFeatures(id, 'transportation', classes),
    type: 'line',
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: {
      'line-color': color,
      'line-width': ['interpolate', ['exponential', 1.5], ['zoom'], 9, width / 7, 15, width],
    },
  };
}

function createStreetLayers(colors: MapColors): LayerSpecification[] {
  const labelPaint = { 'text-color': colors.muted, 'text-halo-color': colors.page, 'text-halo-width': 1.5 };
  const labelText: ExpressionSpecification = ['coalesce', ['get', 'name:latin'], ['get', 'name']];
  const labelLayout = { 'text-field': labelText, 'text-font': LABEL_FONTS };
  return [
    {
      ...selectFeatures('built-up', 'landuse', ['residential', 'commercial', 'retail', 'industrial']),
      type: 'fill',
      paint: { 'fill-color': colors.sunken, 'fill-opacity': 0.45 },
    },
    {
      ...selectFeatures('green-space', 'landcover', ['grass', 'wood']),
      type: 'fill',
      paint: { 'fill-color': colors.primarySoft },
    },
    {
      ...selectFeatures('water', 'water'),
      type: 'fill',
      paint: { 'fill-color': colors.info, 'fill-opacity': 0.25 },
    },
    {
      ...selectFeatures('waterways', 'waterway', ['river', 'canal']),
      type: 'line',
      paint: { 'line-color': colors.info, 'line-opacity': 0.3, 'line-width': 1.5 },
    },
    { ...createRoadLayer('minor-roads', ['minor'], colors.line, 3), minzoom: 12 },
    createRoadLayer('secondary-roads', ['secondary', 'tertiary'], colors.line, 6),
    createRoadLayer('main-roads', ['motorway', 'trunk', 'primary'], colors.line, 10),
    {
      ...selectFeatures('railways', 'transportation', ['rail']),
      type: 'line',
      paint: { 'line-color': colors.outline, 'line-opacity': 0.5, 'line-dasharray': [4, 3] },
    },
    {
      ...selectFeatures('road-names', 'transportation_name'),
      type: 'symbol',
      minzoom: 13,
      layout: { ...labelLayout, 'symbol-placement': 'line', 'text-size': 12 },
      paint: labelPaint,
    },
    {
      ...selectFeatures('place-names', 'place', ['city', 'town', 'village', 'suburb']),
      type: 'symbol',
      layout: {
        ...labelLayout,
        'text-size': ['match', ['get', 'class'], 'city', 16, 13],
        'text-padding': 14,
        'text-max-width': 7,
      },
      paint: labelPaint,
    },
  ];
}

/** Returns a style, or the URL of one. */
export function createBaseStyle(basemap: Basemap, colors: MapColors): StyleSpecification | string {
  if (basemap.kind === 'style') return basemap.url;

  const ground: LayerSpecification = {
    id: 'ground',
    type: 'background',
    paint: { 'background-color': colors.page },
  };
  if (basemap.kind === 'none') return { version: 8, sources: {}, layers: [ground] };

  const url = `pmtiles://${location.origin}${basemap.path}`;
  return {
    version: 8,
    sources: { streets: { type: 'vector', url, attribution: STREET_MAP_CREDIT } },
    layers: [ground, ...createStreetLayers(colors)],
  };
}

export function addTravelArea(
  style: StyleSpecification,
  { center, radiusKm }: TravelArea,
  colors: MapColors,
): StyleSpecification {
  const ring = createCircle(center, radiusKm).map(({ lat, lng }) => [lng, lat]);
  return {
    ...style,
    sources: {
      ...style.sources,
      'travel-area': { type: 'geojson', data: { type: 'Polygon', coordinates: [ring] } },
      'travel-origin': { type: 'geojson', data: { type: 'Point', coordinates: [center.lng, center.lat] } },
    },
    layers: [
      ...style.layers,
      {
        id: 'travel-area-fill',
        source: 'travel-area',
        type: 'fill',
        paint: { 'fill-color': colors.primary, 'fill-opacity': 0.05 },
      },
      {
        id: 'travel-area-edge',
        source: 'travel-area',
        type: 'line',
        paint: { 'line-color': colors.primary, 'line-width': 2, 'line-dasharray': [3, 2] },
      },
      {
        id: 'travel-origin',
        source: 'travel-origin',
        type: 'circle',
        paint: {
          'circle-color': colors.primary,
          'circle-radius': 6,
          'circle-stroke-color': colors.card,
          'circle-stroke-width': 2,
        },
      },
    ],
  };
}
