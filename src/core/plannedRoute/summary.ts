import { extent, sum } from 'd3-array';

import { getBoundingBox } from '@core/geo/boundingBox';
import { getDistanceM, getLineLengthM, toLatLon } from '@core/geo/distance';
import type { BoundingBox, LatLon } from '@core/geo/types';

import { isLiftDown } from './featureRules';
import { areStepsConnected } from './gaps';
import { getCoordinate, getDropM, getGapM } from './stepGeometry';
import { estimateDurationSec, LIFT_WAIT_SEC, roundUpToMinute, WALKING_SPEED_MS } from './timing';
import type { Pace } from './timing';
import type { PlannedRoute, RouteStep } from './types';

export interface StepSummary extends RouteStep {
  /** One-based. */
  number: number;
  startPosition: LatLon;
  distanceM: number;
  /** Descended on skis; zero for a lift. */
  verticalM: number;
  /** Excludes waiting and walking. */
  durationSec: number;
  isLiftDown: boolean;
  /** Whether the step starts where its predecessor ends. True for the first step. */
  isConnected: boolean;
  /** The walk from the predecessor; zero when the steps are not connected. */
  walkingDistanceM: number;
}

export interface ProfilePoint {
  /** From the start of the route. */
  distanceM: number;
  elevationM: number;
}

export interface ElevationProfile {
  /** One per step. */
  sections: { feature: RouteStep['feature']; points: ProfilePoint[] }[];
  minElevationM: number;
  maxElevationM: number;
}

export interface RouteSummary {
  steps: StepSummary[];
  distanceM: number;
  verticalM: number;
  /** Includes waiting at lifts and walking, rounded up to a whole minute. */
  durationSec: number;
  /** Null for a route without steps. */
  bbox: BoundingBox | null;
}

function getVerticalM(step: RouteStep): number {
  return step.feature.kind === 'piste' ? Math.max(0, getDropM(step)) : 0;
}

function summarizeStep(
  step: RouteStep,
  previous: RouteStep | undefined,
  pace: Pace,
): Omit<StepSummary, 'number'> {
  const isConnected = previous === undefined || areStepsConnected(previous, step);
  const distanceM = getLineLengthM(step.coordinates);
  return {
    ...step,
    startPosition: toLatLon(getCoordinate(step, 0)),
    distanceM,
    verticalM: getVerticalM(step),
    durationSec: estimateDurationSec(step.feature, distanceM, pace),
    isLiftDown: isLiftDown(step),
    isConnected,
    walkingDistanceM: previous !== undefined && isConnected ? getGapM(previous, step) : 0,
  };
}

/** Accepts a `PlannedRoute`, a `FoundRoute` or the steps of a draft. It needs no map data. */
export function summarizeRoute(
  route: { steps: readonly RouteStep[]; accessDistanceM?: number },
  pace: Pace,
): RouteSummary {
  const steps = route.steps.map((step, index) => ({
    ...summarizeStep(step, route.steps[index - 1], pace),
    number: index + 1,
  }));
  const liftCount = steps.filter(({ feature }) => feature.kind === 'lift').length;
  const walkingDistanceM =
    (route.accessDistanceM ?? 0) + sum(steps, (step) => step.walkingDistanceM);
  const durationSec =
    sum(steps, (step) => step.durationSec) +
    liftCount * LIFT_WAIT_SEC +
    walkingDistanceM / WALKING_SPEED_MS;
  return {
    steps,
    distanceM: sum(steps, (step) => step.distanceM),
    verticalM: sum(steps, (step) => step.verticalM),
    durationSec: roundUpToMinute(durationSec),
    bbox: getBoundingBox(steps.flatMap((step) => step.coordinates)),
  };
}

/** Returns null for a route without steps. */
export function buildElevationProfile(steps: readonly RouteStep[]): ElevationProfile | null {
  let distanceM = 0;
  const sections = steps.map(({ feature, coordinates }) => ({
    feature,
    points: coordinates.map((coordinate, index) => {
      distanceM += getDistanceM(
        toLatLon(coordinates[index - 1] ?? coordinate),
        toLatLon(coordinate),
      );
      return { distanceM, elevationM: coordinate[2] };
    }),
  }));
  const [minElevationM, maxElevationM] = extent(
    sections.flatMap(({ points }) => points),
    ({ elevationM }) => elevationM,
  );
  return minElevationM === undefined ? null : { sections, minElevationM, maxElevationM };
}

/** Returns the fields of a `PlannedRoute` that derive from its steps. */
export function buildRouteContent(
  steps: readonly RouteStep[],
): Pick<PlannedRoute, 'featureIds' | 'steps' | 'distanceM' | 'verticalM'> {
  return {
    featureIds: steps.map(({ feature }) => feature.id),
    steps: steps.map(({ feature, coordinates }) => ({ feature, coordinates })),
    distanceM: sum(steps, ({ coordinates }) => getLineLengthM(coordinates)),
    verticalM: sum(steps, getVerticalM),
  };
}
