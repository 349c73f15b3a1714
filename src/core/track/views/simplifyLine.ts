import simplify from 'simplify-js';

import { METERS_PER_DEGREE_LAT } from '@core/geo/distance';
import type { Coordinate, LatLon } from '@core/geo/types';

/** Five decimals are about 1 m. */
const COORDINATE_SCALE = 1e5;

function roundDegrees(degrees: number): number {
  // Adding 0 turns -0, which JSON cannot hold, into 0.
  return Math.round(degrees * COORDINATE_SCALE) / COORDINATE_SCALE + 0;
}

/** Works in degrees, so the east-west tolerance is below `toleranceM` away from the equator. */
export function simplifyLine(positions: readonly LatLon[], toleranceM: number): Coordinate[] {
  const vertices = positions.map(({ lat, lon }) => ({ x: lon, y: lat }));
  return simplify(vertices, toleranceM / METERS_PER_DEGREE_LAT).map(({ x, y }) => [
    roundDegrees(x),
    roundDegrees(y),
  ]);
}
