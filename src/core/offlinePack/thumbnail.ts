import { sort } from 'd3-array';
import simplify from 'simplify-js';

import { isLineFeature } from '@core/area/features';
import type { LineFeature, MapFeature } from '@core/area/types';
import type { BoundingBox } from '@core/geo/types';

import type { ThumbnailLine } from './types';

const MAX_LINE_COUNT = 60;
const RESOLUTION_PX = 100;

function getEndpointDistanceDeg({ geometry: { coordinates } }: LineFeature): number {
  const start = coordinates[0];
  const end = coordinates.at(-1);
  return start && end ? Math.hypot(end[0] - start[0], end[1] - start[1]) : 0;
}

/** Returns the longest pistes and lifts, simplified for a list row. */
export function createPackThumbnail(
  features: readonly MapFeature[],
  [west, south, east, north]: BoundingBox,
): ThumbnailLine[] {
  const toleranceDeg = Math.max(east - west, north - south) / RESOLUTION_PX;
  return sort(features.filter(isLineFeature), (line) => -getEndpointDistanceDeg(line))
    .slice(0, MAX_LINE_COUNT)
    .map(({ geometry, properties }) => {
      const points = geometry.coordinates.map(([x, y]) => ({ x, y }));
      return {
        isLift: properties.kind === 'lift',
        difficulty: properties.difficulty,
        coordinates: simplify(points, toleranceDeg).map(({ x, y }) => [x, y]),
      };
    });
}
