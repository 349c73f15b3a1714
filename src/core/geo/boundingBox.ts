import { extent } from 'd3-array';

import { getMetersPerDegreeLon, METERS_PER_DEGREE_LAT } from './distance';
import type { BoundingBox, Coordinate, Coordinate3d, LatLon } from './types';

/** Returns null for an empty list. */
export function getBoundingBox(
  coordinates: readonly (Coordinate | Coordinate3d)[],
): BoundingBox | null {
  const [west, east] = extent(coordinates, (coordinate) => coordinate[0]);
  const [south, north] = extent(coordinates, (coordinate) => coordinate[1]);
  return west === undefined || south === undefined ? null : [west, south, east, north];
}

export function getCenter([west, south, east, north]: BoundingBox): LatLon {
  return { lat: (south + north) / 2, lon: (west + east) / 2 };
}

export function containsPosition(
  [west, south, east, north]: BoundingBox,
  { lat, lon }: LatLon,
): boolean {
  return lon >= west && lon <= east && lat >= south && lat <= north;
}

export function expandBoundingBox(
  [west, south, east, north]: BoundingBox,
  marginM: number,
): BoundingBox {
  const latMargin = marginM / METERS_PER_DEGREE_LAT;
  const lonMargin = marginM / getMetersPerDegreeLon(south);
  return [west - lonMargin, south - latMargin, east + lonMargin, north + latMargin];
}
