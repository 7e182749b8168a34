import { mapColors } from '@streetglow/mobile/ui/tokens.ts';
import type { ExpressionSpecification, LayerSpecification, StyleSpecification } from 'maplibre-gl';

export const OVERLAY_SOURCE_ID = 'overlays';

const ROUND_LINE = { 'line-cap': 'round', 'line-join': 'round' } as const;
const LABEL_FONT = ['Inter_500Medium', 'sans-serif'];

/** The demo data has no coastline, so the streets beside the water are drawn 190 m wide in the land colour. */
const SHORE_WIDTH: ExpressionSpecification = ['interpolate', ['exponential', 2], ['zoom'], 10, 3, 18, 768];

function selectByStreetClass(majorValue: number, minorValue: number, pathValue: number): ExpressionSpecification {
  return ['match', ['get', 'streetClass'], 'major', majorValue, 'minor', minorValue, pathValue];
}

function createFillLayer(id: string, color: string): LayerSpecification {
  return {
    id,
    type: 'fill',
    source: 'city',
    'source-layer': id,
    paint: { 'fill-color': color, 'fill-antialias': false },
  };
}

const BASE_LAYERS: LayerSpecification[] = [
  createFillLayer('sea', mapColors.water),
  createFillLayer('land', mapColors.land),
  {
    id: 'shore',
    type: 'line',
    source: 'city',
    'source-layer': 'shore',
    layout: ROUND_LINE,
    paint: { 'line-color': mapColors.land, 'line-width': SHORE_WIDTH },
  },
  createFillLayer('parks', mapColors.park),
  createFillLayer('lakes', mapColors.water),
  {
    id: 'streets',
    type: 'line',
    source: 'city',
    'source-layer': 'streets',
    paint: {
      'line-color': mapColors.street,
      'line-width': [
        'interpolate',
        ['exponential', 1.6],
        ['zoom'],
        11,
        selectByStreetClass(1.1, 0.5, 0.2),
        14,
        selectByStreetClass(3, 1.4, 0.7),
        18,
        selectByStreetClass(26, 16, 4),
      ],
    },
  },
  {
    id: 'street-labels',
    type: 'symbol',
    source: 'city',
    'source-layer': 'streets',
    minzoom: 14.2,
    layout: {
      'symbol-placement': 'line',
      'symbol-spacing': 400,
      'text-field': ['get', 'name'],
      'text-font': LABEL_FONT,
      'text-size': 10,
      'text-padding': 14,
    },
    paint: {
      'text-color': mapColors.label,
      'text-opacity': 0.75,
      'text-halo-color': mapColors.land,
      'text-halo-width': 1.2,
    },
  },
  {
    id: 'district-labels',
    type: 'symbol',
    source: 'city',
    'source-layer': 'districts',
    minzoom: 11,
    maxzoom: 14.2,
    layout: {
      'text-field': ['get', 'name'],
      'text-font': LABEL_FONT,
      'text-size': 9.5,
      'text-transform': 'uppercase',
      'text-letter-spacing': 0.12,
      'text-max-width': 7,
      'text-padding': 18,
    },
    paint: {
      'text-color': mapColors.label,
      'text-opacity': 0.75,
      'text-halo-color': mapColors.land,
      'text-halo-width': 1.2,
    },
  },
];

const OVERLAY_LAYERS: LayerSpecification[] = [
  {
    id: 'overlay-fills',
    type: 'fill',
    source: OVERLAY_SOURCE_ID,
    filter: ['has', 'fillColor'],
    paint: { 'fill-color': ['get', 'fillColor'], 'fill-antialias': false },
  },
  {
    id: 'overlay-lines',
    type: 'line',
    source: OVERLAY_SOURCE_ID,
    layout: { ...ROUND_LINE, 'line-sort-key': ['get', 'drawIndex'] },
    paint: { 'line-color': ['get', 'color'], 'line-width': ['get', 'width'] },
  },
];

/** The style has no background layer, so the container's grid shows wherever there is no tile. */
export function createMapStyle(): StyleSpecification {
  return {
    version: 8,
    sources: {
      city: { type: 'vector', tiles: [`${location.origin}/_preview/tiles/{z}/{x}/{y}`], minzoom: 8, maxzoom: 14 },
      [OVERLAY_SOURCE_ID]: { type: 'geojson', data: { type: 'FeatureCollection', features: [] }, tolerance: 0 },
    },
    layers: [...BASE_LAYERS, ...OVERLAY_LAYERS],
  };
}
