import { pairs, sum } from 'd3-array';

import type { Coordinate, Coordinate3d, LatLon } from './types';

const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METERS_PER_DEGREE_LAT = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

export function getMetersPerDegreeLon(lat: number): number {
  return METERS_PER_DEGREE_LAT * Math.cos(lat * RADIANS_PER_DEGREE);
}

/** Haversine distance. It allocates nothing, unlike Turf's, because it runs once per track point. */
export function getDistanceM(from: LatLon, to: LatLon): number {
  const sinHalfLat = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const sinHalfLon = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const cosLatProduct =
    Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = sinHalfLat * sinHalfLat + cosLatProduct * sinHalfLon * sinHalfLon;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

export function toLatLon([lon, lat]: Coordinate | Coordinate3d): LatLon {
  return { lat, lon };
}

export function toCoordinate({ lat, lon }: LatLon): Coordinate {
  return [lon, lat];
}

/** Horizontal length. */
export function getLineLengthM(line: readonly (Coordinate | Coordinate3d)[]): number {
  return sum(pairs(line.map(toLatLon), getDistanceM));
}
