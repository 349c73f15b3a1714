import type { OverlayLayer } from '@services/mapView';
import { mapColors } from '@ui/tokens';

import { ROUND_LINE_LAYOUT, scaleWithZoom } from './lineStyle';

export const BAND_LAYERS: OverlayLayer[] = [
  {
    id: 'bands',
    type: 'line',
    layout: ROUND_LINE_LAYOUT,
    paint: { 'line-color': ['get', 'color'], 'line-width': scaleWithZoom(15) },
  },
];

export const TRACK_LAYERS: OverlayLayer[] = [
  {
    id: 'trackCasings',
    type: 'line',
    layout: ROUND_LINE_LAYOUT,
    paint: { 'line-color': mapColors.casing, 'line-width': ['*', 1.8, ['get', 'width']] },
  },
  {
    id: 'tracks',
    type: 'line',
    layout: { ...ROUND_LINE_LAYOUT, 'line-sort-key': ['get', 'width'] },
    paint: { 'line-color': ['get', 'color'], 'line-width': ['get', 'width'] },
  },
];

export const OPEN_TRACK_LAYERS: OverlayLayer[] = TRACK_LAYERS.map((layer) => ({
  ...layer,
  id: `${layer.id}Open`,
}));

export const POSITION_LAYERS: OverlayLayer[] = [
  {
    id: 'positionHalo',
    type: 'circle',
    paint: { 'circle-radius': 21, 'circle-color': mapColors.position, 'circle-opacity': 0.18 },
  },
  {
    id: 'position',
    type: 'circle',
    paint: {
      'circle-radius': 7.5,
      'circle-color': mapColors.position,
      'circle-stroke-color': mapColors.casing,
      'circle-stroke-width': 3,
    },
  },
];
