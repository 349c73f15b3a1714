import { getDistanceM, getLineLengthM, toLatLon } from '@core/geo/distance';
import type { Coordinate3d } from '@core/geo/types';

import type { RouteStep } from './types';

/** A shorter part of a piste is a junction, not a step. */
export const MIN_PISTE_STEP_LENGTH_M = 40;

/** A negative `index` counts from the end. */
export function getCoordinate({ feature, coordinates }: RouteStep, index: number): Coordinate3d {
  const coordinate = coordinates.at(index);
  if (coordinate === undefined) {
    throw new RangeError(`Step with featureId=${feature.id} has no coordinate at index=${index}`);
  }
  return coordinate;
}

/** Negative when the step ends above its start. */
export function getDropM(step: RouteStep): number {
  return getCoordinate(step, 0)[2] - getCoordinate(step, -1)[2];
}

export function getGapM(previous: RouteStep, next: RouteStep): number {
  return getDistanceM(toLatLon(getCoordinate(previous, -1)), toLatLon(getCoordinate(next, 0)));
}

export function isShortPisteStep({ feature, coordinates }: RouteStep): boolean {
  return feature.kind === 'piste' && getLineLengthM(coordinates) < MIN_PISTE_STEP_LENGTH_M;
}
