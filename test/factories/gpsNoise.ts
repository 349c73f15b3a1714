import { getMetersPerDegreeLon, METERS_PER_DEGREE_LAT } from '@core/geo/distance';
import type { TrackPoint } from '@core/track/types';

const POSITION_DEVIATION_M = 3;
const ALTITUDE_DEVIATION_M = 4;
const SPEED_DEVIATION_MS = 0.2;
const CORRELATION_PER_FIX = 0.98;

/** Park-Miller generator with a Box-Muller transform: standard normal values. */
function createNormalGenerator(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  let state = (seed + 1) * 1_000_003;
  const getUniform = () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
  return () => Math.sqrt(-2 * Math.log(getUniform())) * Math.cos(2 * Math.PI * getUniform());
}

/** A receiver's error drifts slowly, so each axis is a first-order autoregressive process. */
export function addGpsNoise(points: readonly TrackPoint[], seed: number): TrackPoint[] {
  const getNormal = createNormalGenerator(seed);
  const getNextError = (error: number, deviation: number) =>
    error * CORRELATION_PER_FIX + deviation * Math.sqrt(1 - CORRELATION_PER_FIX ** 2) * getNormal();
  let northM = 0;
  let eastM = 0;
  let upM = 0;

  return points.map((point) => {
    northM = getNextError(northM, POSITION_DEVIATION_M);
    eastM = getNextError(eastM, POSITION_DEVIATION_M);
    upM = getNextError(upM, ALTITUDE_DEVIATION_M);
    const speedErrorMs = SPEED_DEVIATION_MS * getNormal();
    return {
      ...point,
      lat: point.lat + northM / METERS_PER_DEGREE_LAT,
      lon: point.lon + eastM / getMetersPerDegreeLon(point.lat),
      altM: point.altM === null ? null : point.altM + upM,
      speedMs: point.speedMs === null ? null : Math.abs(point.speedMs + speedErrorMs),
    };
  });
}
