import { getMetersPerDegreeLon, METERS_PER_DEGREE_LAT } from '@core/geo/distance';
import type { Coordinate3d } from '@core/geo/types';

/** `x` and `y` are meters east and north. */
export interface PlanarPoint {
  x: number;
  y: number;
  elevationM: number;
}

export type Projection = (coordinate: Coordinate3d) => PlanarPoint;

/** Equirectangular; its scale error is below 1% across a ski area at `referenceLat`. */
export function createProjection(referenceLat: number): Projection {
  const metersPerDegreeLon = getMetersPerDegreeLon(referenceLat);
  return (coordinate) => ({
    x: coordinate[0] * metersPerDegreeLon,
    y: coordinate[1] * METERS_PER_DEGREE_LAT,
    elevationM: coordinate[2],
  });
}

export function getPlanarDistanceM(from: PlanarPoint, to: PlanarPoint): number {
  return Math.sqrt((to.x - from.x) ** 2 + (to.y - from.y) ** 2);
}
