import { isLineFeature } from '@core/area/features';
import type { MapFeature } from '@core/area/types';
import { getDistanceM, toLatLon } from '@core/geo/distance';
import type { LatLon } from '@core/geo/types';

import { buildDirectedLine, getCoordinateAtOffset, OFFSET_TOLERANCE_M } from './directedLine';
import { findLineEndpoints, findPointEndpoints } from './endpoints';
import { getUsualSteps } from './featureRules';
import { mergeSteps } from './mergeSteps';
import type { RouteNetwork } from './network';
import { searchNetwork } from './search';
import type { Endpoint, NoRoute, RouteOptions } from './search';
import { getCoordinate, isShortPisteStep } from './stepGeometry';
import type { RouteStep } from './types';

export interface FoundRoute {
  status: 'found';
  /** The steps end where the destination begins; they do not include it. */
  steps: RouteStep[];
  /** The walk to the first step plus the walk from the last. */
  accessDistanceM: number;
  arrivalPosition: LatLon;
}

export type FindRouteResult =
  | FoundRoute
  | NoRoute
  | { status: 'alreadyThere'; walkingDistanceM: number }
  | { status: 'startTooFar' | 'destinationTooFar' };

interface DestinationEndpoint extends Endpoint {
  arrivalPosition: LatLon;
}

function findDestinationEndpoints(
  network: RouteNetwork,
  destination: MapFeature,
): DestinationEndpoint[] {
  if (!isLineFeature(destination)) {
    const arrivalPosition = toLatLon(destination.geometry.coordinates);
    const endpoints = findPointEndpoints(network, arrivalPosition, 'end');
    return endpoints.map((endpoint) => ({ ...endpoint, arrivalPosition }));
  }
  return getUsualSteps(destination).flatMap((step) => {
    const line = buildDirectedLine(step, network.project);
    // A start next to the destination can be far from every other line.
    const directEndpoints = network.index
      .findPositions(line.start, OFFSET_TOLERANCE_M)
      .filter((position) => position.line.feature.id === step.feature.id)
      .map((position) => ({ position, cost: 0, difficultyRank: 0, offsetM: 0 }));
    return [...directEndpoints, ...findLineEndpoints(network, line, 'end')].map((endpoint) => ({
      ...endpoint,
      arrivalPosition: toLatLon(getCoordinateAtOffset(line, endpoint.offsetM)),
    }));
  });
}

/** Finds a route to a lift's boarding station, the top of a piste, a hut or a restaurant. */
export function findRoute(
  network: RouteNetwork,
  start: LatLon,
  destination: MapFeature,
  options: RouteOptions,
): FindRouteResult {
  const starts = findPointEndpoints(network, start, 'start');
  if (starts.length === 0) {
    return { status: 'startTooFar' };
  }
  const ends = findDestinationEndpoints(network, destination);
  if (ends.length === 0) {
    return { status: 'destinationTooFar' };
  }
  const path = searchNetwork(network, starts, ends, options);
  if (path.status === 'noRoute') {
    return path;
  }

  const steps = mergeSteps(path.steps).filter((step, index, { length }) => {
    const isInnerStep = index > 0 && index < length - 1;
    return isInnerStep || !isShortPisteStep(step);
  });
  const { arrivalPosition } = path.end;
  const firstStep = steps[0];
  const lastStep = steps.at(-1);
  if (firstStep === undefined || lastStep === undefined) {
    return { status: 'alreadyThere', walkingDistanceM: getDistanceM(start, arrivalPosition) };
  }
  const accessDistanceM =
    getDistanceM(start, toLatLon(getCoordinate(firstStep, 0))) +
    getDistanceM(toLatLon(getCoordinate(lastStep, -1)), arrivalPosition);
  return { status: 'found', steps, accessDistanceM, arrivalPosition };
}
