import type { LatLon } from '@core/geo/types';

const DEGREES_PER_HOUR = 15;

/** Estimates the UTC offset of a position from its longitude. */
export function findUtcOffsetMin({ lon }: LatLon): number {
  return Math.round(lon / DEGREES_PER_HOUR) * 60;
}
