import { LABEL_FONT_STACK } from '@core/area/mapLayers';
import type { OverlayLayer } from '@services/mapView';
import { lightColors, mapColors } from '@ui/tokens';

import { ROUND_LINE_LAYOUT, scaleWithZoom } from './lineStyle';

export const AREA_LINE_LAYERS: OverlayLayer[] = [
  {
    id: 'lineCasings',
    type: 'line',
    filter: ['!=', ['get', 'style'], 'station'],
    layout: ROUND_LINE_LAYOUT,
    paint: {
      'line-color': mapColors.casing,
      'line-width': scaleWithZoom(5),
      'line-opacity': ['*', 0.9, ['get', 'opacity']],
    },
  },
  {
    id: 'pistes',
    type: 'line',
    filter: ['==', ['get', 'style'], 'piste'],
    layout: ROUND_LINE_LAYOUT,
    paint: {
      'line-color': ['get', 'color'],
      'line-width': scaleWithZoom(2.8),
      'line-opacity': ['get', 'opacity'],
    },
  },
  {
    id: 'ungroomedPistes',
    type: 'line',
    filter: ['==', ['get', 'style'], 'ungroomed'],
    paint: {
      'line-color': ['get', 'color'],
      'line-width': scaleWithZoom(2.4),
      'line-opacity': ['get', 'opacity'],
      'line-dasharray': [2, 1.2],
    },
  },
  {
    id: 'lifts',
    type: 'line',
    filter: ['==', ['get', 'style'], 'lift'],
    paint: {
      'line-color': mapColors.lift,
      'line-width': scaleWithZoom(1.8),
      'line-opacity': ['get', 'opacity'],
      'line-dasharray': [4, 1.6],
    },
  },
  {
    id: 'liftStations',
    type: 'circle',
    filter: ['==', ['get', 'style'], 'station'],
    minzoom: 11,
    paint: {
      'circle-radius': scaleWithZoom(2.6),
      'circle-color': mapColors.casing,
      'circle-opacity': ['get', 'opacity'],
      'circle-stroke-color': mapColors.lift,
      'circle-stroke-width': scaleWithZoom(1.6),
      'circle-stroke-opacity': ['get', 'opacity'],
    },
  },
];

export const POINT_OF_INTEREST_LAYERS: OverlayLayer[] = [
  {
    id: 'pointsOfInterest',
    type: 'circle',
    minzoom: 10.5,
    paint: {
      'circle-radius': ['case', ['has', 'point_count'], 14, 12],
      'circle-color': lightColors.inverseSurface,
      'circle-stroke-color': mapColors.casing,
      'circle-stroke-width': 2,
    },
  },
  {
    id: 'pointOfInterestIcons',
    type: 'symbol',
    minzoom: 10.5,
    layout: {
      'icon-image': ['match', ['coalesce', ['get', 'kind'], ''], 'hut', 'hut', 'restaurant'],
      'icon-size': 0.32,
      'icon-allow-overlap': true,
    },
  },
];

export const PRESSABLE_LAYER_IDS = ['pistes', 'ungroomedPistes', 'lifts', 'pointsOfInterest'];

// Text layers need sources of their own: without glyphs, MapLibre drops a source's other layers too.

export const LINE_LABEL_LAYERS: OverlayLayer[] = [
  {
    id: 'lineLabels',
    type: 'symbol',
    minzoom: 13.2,
    layout: {
      'symbol-placement': 'line',
      'symbol-spacing': 280,
      'text-field': ['step', ['zoom'], ['get', 'shortLabel'], 14, ['get', 'label']],
      'text-font': [LABEL_FONT_STACK],
      'text-size': 13,
      'text-max-angle': 40,
    },
    paint: {
      'text-color': ['get', 'color'],
      'text-halo-color': mapColors.casing,
      'text-halo-width': 2.4,
    },
  },
];

const BADGE_OFFSET: [number, number] = [13, -13];

export const CLUSTER_COUNT_LAYERS: OverlayLayer[] = [
  {
    id: 'clusterBadges',
    type: 'circle',
    minzoom: 10.5,
    filter: ['has', 'point_count'],
    paint: {
      'circle-radius': 9,
      'circle-color': mapColors.casing,
      'circle-stroke-color': mapColors.label,
      'circle-stroke-width': 1,
      'circle-translate': BADGE_OFFSET,
    },
  },
  {
    id: 'clusterCounts',
    type: 'symbol',
    minzoom: 10.5,
    filter: ['has', 'point_count'],
    layout: {
      'text-field': ['to-string', ['get', 'point_count']],
      'text-font': [LABEL_FONT_STACK],
      'text-size': 12,
      'text-allow-overlap': true,
    },
    paint: { 'text-color': mapColors.label, 'text-translate': BADGE_OFFSET },
  },
];
