import { getDistanceM } from '@core/geo/distance';
import type { LatLon } from '@core/geo/types';

import type { SkiArea } from './types';

/** Returns 0 inside the area's `bbox`. */
export function getDistanceToAreaM(position: LatLon, { bbox }: SkiArea): number {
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
