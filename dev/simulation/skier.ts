import type { PointFeature } from '@core/area/types';
import { getLineLengthM } from '@core/geo/distance';
import type { Coordinate3d } from '@core/geo/types';
import { getCoordinate } from '@core/plannedRoute/stepGeometry';
import { DEFAULT_PACE, estimateDurationSec, WALKING_SPEED_MS } from '@core/plannedRoute/timing';
import type { RouteStep } from '@core/plannedRoute/types';

import { simulateDescent, simulateSteadyMotion, simulateStop } from './motion';
import type { RandomGenerator } from './random';

const QUEUE_DURATION = { minSec: 60, maxSec: 540 };
const TOP_STATION_DURATION = { minSec: 40, maxSec: 300 };
const LUNCH_DURATION = { minSec: 40 * 60, maxSec: 65 * 60 };

/** Accumulates the true positions of a day. */
export interface Skier {
  /** One for every second so far. */
  positions: readonly Coordinate3d[];
  getPosition(): Coordinate3d;
  /** Skis consecutive pistes as one descent. */
  followSteps(steps: readonly RouteStep[]): void;
  eatLunch(restaurant: PointFeature): void;
}

export function createSkier(
  start: Coordinate3d,
  speedFactor: number,
  random: RandomGenerator,
): Skier {
  const positions = [start];

  function getPosition(): Coordinate3d {
    return positions.at(-1) ?? start;
  }

  function appendPositions(newPositions: readonly Coordinate3d[]): void {
    newPositions.forEach((position) => positions.push(position));
  }

  function appendStop({ minSec, maxSec }: { minSec: number; maxSec: number }): void {
    appendPositions(simulateStop(getPosition(), random.getNumber(minSec, maxSec)));
  }

  function appendWalk(destination: Coordinate3d): void {
    const path = [getPosition(), destination];
    appendPositions(simulateSteadyMotion(path, getLineLengthM(path) / WALKING_SPEED_MS));
  }

  function rideLift(step: RouteStep): void {
    const lengthM = getLineLengthM(step.coordinates);
    const durationSec = estimateDurationSec(step.feature, lengthM, DEFAULT_PACE);
    appendWalk(getCoordinate(step, 0));
    appendStop(QUEUE_DURATION);
    appendPositions(simulateSteadyMotion(step.coordinates, durationSec));
    appendStop(TOP_STATION_DURATION);
  }

  function skiPistes(steps: readonly RouteStep[]): void {
    if (steps.length > 0) {
      const path = [getPosition(), ...steps.flatMap((step) => step.coordinates)];
      appendPositions(simulateDescent(path, speedFactor, random));
    }
  }

  return {
    positions,
    getPosition,
    followSteps(steps) {
      let pendingPistes: RouteStep[] = [];
      for (const step of steps) {
        if (step.feature.kind === 'lift') {
          skiPistes(pendingPistes);
          pendingPistes = [];
          rideLift(step);
        } else {
          pendingPistes.push(step);
        }
      }
      skiPistes(pendingPistes);
    },
    eatLunch(restaurant) {
      const pistePosition = getPosition();
      appendWalk(restaurant.geometry.coordinates);
      appendStop(LUNCH_DURATION);
      appendWalk(pistePosition);
    },
  };
}
