import { cross, least } from 'd3-array';

import { getSkippingCost, getWalkingCost } from './costs';
import { buildDirectedLine, OFFSET_TOLERANCE_M, sliceLine } from './directedLine';
import type { DirectedLine, LinePosition } from './directedLine';
import { areStepsConnected } from './gaps';
import { concatenateCoordinates } from './mergeSteps';
import { findMatchingPositions } from './network';
import type { RouteNetwork } from './network';
import { buildSegmentIndex } from './segmentIndex';
import { getCoordinate, MIN_PISTE_STEP_LENGTH_M } from './stepGeometry';
import { findTransfers } from './transfers';
import type { RouteStep } from './types';

/** Finds the network line that contains the segment of `step` that starts at `coordinateIndex`. */
function locateSegment(
  network: RouteNetwork,
  step: RouteStep,
  coordinateIndex: number,
): [from: LinePosition, to: LinePosition] | undefined {
  const findPositions = (index: number): LinePosition[] =>
    findMatchingPositions(network, step.feature, network.project(getCoordinate(step, index)));
  return cross(findPositions(coordinateIndex), findPositions(coordinateIndex + 1)).find(
    ([from, to]) => from.line === to.line && from.offsetM < to.offsetM,
  );
}

/** Restores the end of a piste that was left midway. A step that is not on the map is unchanged. */
export function restoreEnd(network: RouteNetwork, step: RouteStep): RouteStep {
  const end = locateSegment(network, step, -2)?.[1];
  if (end === undefined || end.line.end.offsetM - end.offsetM <= OFFSET_TOLERANCE_M) {
    return step;
  }
  return { ...step, coordinates: concatenateCoordinates(step, sliceLine(end.line, end.offsetM)) };
}

/** Restores the start of a piste that was joined midway. */
export function restoreStart(network: RouteNetwork, step: RouteStep): RouteStep {
  const start = locateSegment(network, step, 0)?.[0];
  if (start === undefined || start.offsetM <= OFFSET_TOLERANCE_M) {
    return step;
  }
  const skippedPart = sliceLine(start.line, 0, start.offsetM);
  return { ...step, coordinates: concatenateCoordinates(skippedPart, step) };
}

function isSignificantPart(line: DirectedLine, lengthM: number): boolean {
  return lengthM >= Math.min(MIN_PISTE_STEP_LENGTH_M, line.end.offsetM / 2);
}

/** Trims `previous` and `next` to the point where they meet. Returns null if they do not meet. */
export function joinSteps(
  { project }: RouteNetwork,
  previous: RouteStep,
  next: RouteStep,
): [RouteStep, RouteStep] | null {
  // A repeated piste overlaps itself everywhere, but it means a second descent.
  if (next.feature.kind === 'piste' && next.feature.id === previous.feature.id) {
    return areStepsConnected(previous, next) ? [previous, next] : null;
  }
  const previousLine = buildDirectedLine(previous, project);
  const nextLine = buildDirectedLine(next, project);
  const lines = [previousLine, nextLine];
  const transfers = findTransfers(lines, buildSegmentIndex(lines)).filter(
    ({ from, to }) =>
      from.line === previousLine &&
      isSignificantPart(previousLine, from.offsetM) &&
      isSignificantPart(nextLine, nextLine.end.offsetM - to.offsetM),
  );
  const transfer = least(transfers, ({ from, to }) => {
    const skippedM = previousLine.end.offsetM - from.offsetM + to.offsetM;
    return getWalkingCost(from, to) + getSkippingCost(skippedM);
  });
  return transfer === undefined
    ? null
    : [sliceLine(previousLine, 0, transfer.from.offsetM), sliceLine(nextLine, transfer.to.offsetM)];
}
