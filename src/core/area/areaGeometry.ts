import { getDistanceM } from '@core/geo/distance';
import type { BoundingBox, LatLon } from '@core/geo/types';

import type { SkiArea } from './types';

/** Returns 0 inside `bbox`. */
export function getDistanceToBoundsM(position: LatLon, bbox: BoundingBox): number {
  const [west, south, east, north] = bbox;
  return getDistanceM(position, {
    lat: Math.min(Math.max(position.lat, south), north),
    lon: Math.min(Math.max(position.lon, west), east),
  });
}

/** Comparable only between neighboring areas. */
export function getAreaSizeSquareDeg({ bbox: [west, south, east, north] }: SkiArea): number {
  return (east - west) * (north - south);
}

export function intersectsBounds(
  { bbox }: SkiArea,
  [west, south, east, north]: BoundingBox,
): boolean {
  return bbox[0] <= east && bbox[1] <= north && bbox[2] >= west && bbox[3] >= south;
}
