/** Decides where the simulated skier goes. */
import { minIndex, sort } from 'd3-array';

import { getLifts, getPistes, isPointFeature } from '@core/area/features';
import { DIFFICULTIES } from '@core/area/types';
import type { Difficulty, LineFeature, MapFeature, PointFeature } from '@core/area/types';
import { getLineLengthM, toLatLon } from '@core/geo/distance';
import type { Coordinate3d } from '@core/geo/types';
import { getDifficultyRank, getDirectedSteps, isLiftDown } from '@core/plannedRoute/featureRules';
import { findRoute } from '@core/plannedRoute/findRoute';
import { buildRouteNetwork } from '@core/plannedRoute/network';
import { getCoordinate, getDropM } from '@core/plannedRoute/stepGeometry';
import type { RouteStep } from '@core/plannedRoute/types';

import type { RandomGenerator } from './random';

/** Per meter that a piste ends below the summit. */
const VALLEY_PENALTY_FACTOR = 2;
const REPEAT_PENALTY_M = 2500;
const MAX_RANDOM_PENALTY_M = 6000;

export interface Itinerary {
  base: Coordinate3d;
  summit: Coordinate3d;
  /** The steps to a random piste, followed by that piste. */
  planNextPiste(position: Coordinate3d): RouteStep[];
  /** Undefined when no restaurant is reachable. */
  planLunch(position: Coordinate3d): { restaurant: PointFeature; steps: RouteStep[] } | undefined;
  planReturn(position: Coordinate3d, prefersLiftDown: boolean): RouteStep[];
}

/** Returns null when `destination` is unreachable. */
type StepFinder = (start: Coordinate3d, destination: MapFeature) => RouteStep[] | null;

function createStepFinder(features: readonly MapFeature[], maxDifficulty: Difficulty): StepFinder {
  const network = buildRouteNetwork(features);
  const options = { maxDifficulty, avoidDragLifts: false };
  return (start, destination) => {
    const result = findRoute(network, toLatLon(start), destination, options);
    if (result.status === 'found') {
      return result.steps;
    }
    return result.status === 'alreadyThere' ? [] : null;
  };
}

function getStep(line: LineFeature): RouteStep {
  return getDirectedSteps(line)[0];
}

function getStart(line: LineFeature): Coordinate3d {
  return getCoordinate(getStep(line), 0);
}

function getEnd(line: LineFeature): Coordinate3d {
  return getCoordinate(getStep(line), -1);
}

/** A route can join a piste below its top. */
function getRemainingStep(piste: LineFeature, position: Coordinate3d): RouteStep {
  const { feature, coordinates } = getStep(piste);
  const index = minIndex(coordinates.slice(0, -1), (vertex) => getLineLengthM([vertex, position]));
  return { feature, coordinates: coordinates.slice(index) };
}

/** Returns the lowest lift that leads to the middle of the area, which skips isolated ones. */
function findBaseLift(lifts: readonly LineFeature[], findSteps: StepFinder): LineFeature {
  const sortedLifts = sort(
    lifts,
    (lift) => getStart(lift)[2],
    (lift) => getDropM(getStep(lift)),
  );
  const medianLift = sortedLifts[Math.floor(lifts.length / 2)];
  if (!medianLift) {
    throw new Error('features contain no lift');
  }
  return sortedLifts.find((lift) => findSteps(getStart(lift), medianLift)) ?? medianLift;
}

export function createItinerary(
  features: readonly MapFeature[],
  maxDifficulty: Difficulty,
  random: RandomGenerator,
): Itinerary {
  const findSteps = createStepFinder(features, maxDifficulty);
  const baseLift = findBaseLift(getLifts(features), findSteps);
  const base = getStart(baseLift);
  const pistes = getPistes(features).filter(
    (piste) => getDifficultyRank(getStep(piste)) <= DIFFICULTIES.indexOf(maxDifficulty),
  );

  /** Returns the first of `candidates` with a route from `position` and one back to the base. */
  function findSkiablePiste(
    candidates: readonly LineFeature[],
    position: Coordinate3d,
  ): { piste: LineFeature; steps: RouteStep[] } {
    for (const piste of candidates) {
      const steps = findSteps(position, piste);
      if (steps && findSteps(getEnd(piste), baseLift)) {
        return { piste, steps };
      }
    }
    throw new Error(`features contain no lift-served piste up to maxDifficulty=${maxDifficulty}`);
  }

  const pistesFromHighest = sort(pistes, (piste) => -getStart(piste)[2]);
  const summitPiste = findSkiablePiste(pistesFromHighest, base).piste;
  const skiedPistes = new Set<LineFeature>();

  return {
    base,
    summit: getStart(summitPiste),
    planNextPiste(position) {
      // Favoring new pistes that end nearby keeps the skier in one sector for a few laps.
      const candidates = sort(pistes, (candidate) => {
        const distanceM = getLineLengthM([position, getEnd(candidate)]);
        const valleyPenaltyM =
          (getStart(summitPiste)[2] - getEnd(candidate)[2]) * VALLEY_PENALTY_FACTOR;
        const repeatPenaltyM = skiedPistes.has(candidate) ? REPEAT_PENALTY_M : 0;
        return (
          distanceM + valleyPenaltyM + repeatPenaltyM + random.getNumber(0, MAX_RANDOM_PENALTY_M)
        );
      });
      const { piste, steps } = findSkiablePiste(candidates, position);
      skiedPistes.add(piste);
      return [...steps, getRemainingStep(piste, steps.at(-1)?.coordinates.at(-1) ?? position)];
    },
    planLunch(position) {
      const lunches = features
        .filter(isPointFeature)
        .filter(({ properties }) => properties.kind === 'restaurant')
        .filter(({ geometry }) => findSteps(geometry.coordinates, baseLift))
        .flatMap((restaurant) => {
          const steps = findSteps(position, restaurant);
          return steps ? { restaurant, steps } : [];
        });
      return random.pickItem(lunches);
    },
    planReturn(position, prefersLiftDown) {
      const rideDown = getDirectedSteps(baseLift).find(isLiftDown);
      if (!prefersLiftDown || !rideDown) {
        return findSteps(position, baseLift) ?? [];
      }
      const topStation: MapFeature = {
        ...baseLift,
        geometry: { type: 'Point', coordinates: getEnd(baseLift) },
      };
      // Without a last descent, a skier at the base would ride up only to ride down.
      const stepsToSummit = findSteps(position, summitPiste) ?? [];
      const stepsToStation = findSteps(getStart(summitPiste), topStation) ?? [];
      return [...stepsToSummit, ...stepsToStation, rideDown];
    },
  };
}
