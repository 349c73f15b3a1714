import { DIFFICULTIES } from '@core/area/types';
import type { Difficulty, LiftType, LineFeature, MapFeatureProperties } from '@core/area/types';
import { getLineLengthM } from '@core/geo/distance';

import { getDropM } from './stepGeometry';
import type { RouteStep } from './types';

export type FeatureKind = MapFeatureProperties['kind'];

/** Elevations come from a terrain model, so a smaller difference does not show a direction. */
const LEVEL_TOLERANCE_M = 6;
const MAX_INTERMEDIATE_AVERAGE_GRADIENT = 0.3;
/** A flatter lift links two mountains and is boarded equally at both ends. */
const MAX_CONNECTING_LIFT_GRADIENT = 0.07;
const DOWNHILL_LIFT_TYPES: readonly (LiftType | null)[] = ['gondola', 'cable_car', 'funicular'];
const DRAG_LIFT_TYPES: readonly (LiftType | null)[] = [
  'drag_lift',
  't-bar',
  'j-bar',
  'platter',
  'rope_tow',
];

function getAverageGradient(step: RouteStep): number {
  return getDropM(step) / getLineLengthM(step.coordinates);
}

export function isDragLift({ liftType }: MapFeatureProperties): boolean {
  return DRAG_LIFT_TYPES.includes(liftType);
}

export function isLiftDown(step: RouteStep): boolean {
  return step.feature.kind === 'lift' && getDropM(step) > LEVEL_TOLERANCE_M;
}

/** Returns the whole feature as one step per permitted direction, the usual direction first. */
export function getDirectedSteps({
  properties,
  geometry,
}: LineFeature): [RouteStep, ...RouteStep[]] {
  const forward = { feature: properties, coordinates: geometry.coordinates };
  const backward = { feature: properties, coordinates: [...geometry.coordinates].reverse() };
  const dropM = getDropM(forward);
  const [downhill, uphill] = dropM > 0 ? [forward, backward] : [backward, forward];

  if (DOWNHILL_LIFT_TYPES.includes(properties.liftType)) {
    return properties.oneway === true ? [forward] : [uphill, downhill];
  }
  const [usual, opposite] = properties.kind === 'lift' ? [uphill, downhill] : [downhill, uphill];
  if (Math.abs(dropM) > LEVEL_TOLERANCE_M) {
    return [usual];
  }
  return properties.oneway === false ? [usual, opposite] : [forward];
}

/** Returns `getDirectedSteps` without the ride down a lift that climbs a mountain. */
export function getUsualSteps(feature: LineFeature): RouteStep[] {
  return getDirectedSteps(feature).filter(
    (step, index) => index === 0 || getAverageGradient(step) <= MAX_CONNECTING_LIFT_GRADIENT,
  );
}

function estimateDifficulty(step: RouteStep): Difficulty {
  if (step.feature.isUngroomed) {
    return 'expert';
  }
  return getAverageGradient(step) > MAX_INTERMEDIATE_AVERAGE_GRADIENT ? 'advanced' : 'intermediate';
}

/** Returns the index in `DIFFICULTIES` of the lowest level at which a route may use `step`. */
export function getDifficultyRank(step: RouteStep): number {
  const { kind, difficulty, isUngroomed } = step.feature;
  if (kind === 'lift') {
    return 0;
  }
  const rank = DIFFICULTIES.indexOf(difficulty ?? estimateDifficulty(step));
  return isUngroomed ? Math.max(rank, DIFFICULTIES.indexOf('advanced')) : rank;
}
