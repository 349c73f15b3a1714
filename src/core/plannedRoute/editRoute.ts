import type { LineFeature } from '@core/area/types';
import { getLineLengthM } from '@core/geo/distance';

import { buildDirectedLine, OFFSET_TOLERANCE_M, sliceLine } from './directedLine';
import type { DirectedLine } from './directedLine';
import { findLineEndpoints } from './endpoints';
import { getDirectedSteps, getUsualSteps } from './featureRules';
import { areStepsConnected } from './gaps';
import { joinSteps, restoreEnd, restoreStart } from './joinSteps';
import { isSamePiste, mergeSteps } from './mergeSteps';
import type { RouteNetwork } from './network';
import { searchNetwork } from './search';
import type { NoRoute, RouteOptions } from './search';
import { MAX_ROUTE_FEATURE_COUNT } from './types';
import type { RouteStep } from './types';

export type EditResult =
  { status: 'edited'; steps: RouteStep[] } | { status: 'tooManySteps'; maxStepCount: number };

function checkStepCount(steps: RouteStep[]): EditResult {
  return steps.length > MAX_ROUTE_FEATURE_COUNT
    ? { status: 'tooManySteps', maxStepCount: MAX_ROUTE_FEATURE_COUNT }
    : { status: 'edited', steps };
}

/** Appends the first of `candidates` that meets the last of `steps`. Returns null if none does. */
function appendConnected(
  network: RouteNetwork,
  steps: readonly RouteStep[],
  candidates: readonly RouteStep[],
): RouteStep[] | null {
  const lastStep = steps.at(-1);
  if (lastStep === undefined) {
    return candidates.slice(0, 1);
  }
  for (const candidate of candidates) {
    const joinedSteps = joinSteps(network, restoreEnd(network, lastStep), candidate);
    if (joinedSteps !== null) {
      return [...steps.slice(0, -1), ...joinedSteps];
    }
  }
  return null;
}

/** Returns null unless the feature of `step` is on the map and is usually traveled both ways. */
function getTwoWayDirections(network: RouteNetwork, step: RouteStep): RouteStep[] | null {
  const feature = network.featuresById.get(step.feature.id);
  if (feature === undefined) {
    return null;
  }
  const directions = getUsualSteps(feature);
  const extraLengthM =
    getLineLengthM(step.coordinates) - getLineLengthM(feature.geometry.coordinates);
  // A merged step is longer than its feature, and replacing it would lose the other parts.
  return directions.length === 2 && extraLengthM < OFFSET_TOLERANCE_M ? directions : null;
}

/** The direction of a two-way step is known only once the step after it is selected. */
function appendAfterReversal(
  network: RouteNetwork,
  steps: readonly RouteStep[],
  candidates: readonly RouteStep[],
): RouteStep[] | null {
  const lastStep = steps.at(-1);
  const directions = lastStep && getTwoWayDirections(network, lastStep);
  for (const direction of directions ?? []) {
    const redirectedSteps = appendConnected(network, steps.slice(0, -1), [direction]);
    const result = redirectedSteps && appendConnected(network, redirectedSteps, candidates);
    if (result !== null) {
      return result;
    }
  }
  return null;
}

/** A feature that does not meet the last step is appended whole. */
export function appendStep(
  network: RouteNetwork,
  steps: readonly RouteStep[],
  feature: LineFeature,
): EditResult {
  const candidates = getDirectedSteps(feature);
  return checkStepCount(
    appendConnected(network, steps, candidates) ??
      appendAfterReversal(network, steps, candidates) ?? [...steps, candidates[0]],
  );
}

/** The adjacent steps regain the parts that were trimmed to meet the removed step. */
export function removeStep(
  network: RouteNetwork,
  steps: readonly RouteStep[],
  index: number,
): RouteStep[] {
  if (steps[index] === undefined) {
    throw new RangeError(`index=${index} is out of range for stepCount=${steps.length}`);
  }
  const previous = steps[index - 1];
  const next = steps[index + 1];
  const restoredPrevious = previous && restoreEnd(network, previous);
  const restoredNext = next && restoreStart(network, next);
  const joinedSteps =
    restoredPrevious && restoredNext && joinSteps(network, restoredPrevious, restoredNext);
  return [
    ...steps.slice(0, Math.max(0, index - 1)),
    ...(joinedSteps ?? [restoredPrevious, restoredNext].filter((step) => step !== undefined)),
    ...steps.slice(index + 2),
  ];
}

function hasConnection(steps: readonly RouteStep[], index: number): boolean {
  const previous = steps[index - 1];
  const next = steps[index];
  return previous !== undefined && next !== undefined && areStepsConnected(previous, next);
}

function getDirectedLines(
  network: RouteNetwork,
  step: RouteStep,
  isDirectionFixed: boolean,
): DirectedLine[] {
  const directions = (isDirectionFixed ? null : getTwoWayDirections(network, step)) ?? [step];
  return directions.map((direction) => buildDirectedLine(direction, network.project));
}

/** Inserts the pistes and lifts that lead from the step before `index` to the step at `index`. */
export function connectStep(
  network: RouteNetwork,
  steps: readonly RouteStep[],
  index: number,
  options: RouteOptions,
): EditResult | NoRoute {
  const previous = steps[index - 1];
  const next = steps[index];
  if (previous === undefined || next === undefined) {
    throw new RangeError(`index=${index} must be from 1 to ${steps.length - 1}`);
  }
  const starts = getDirectedLines(network, previous, hasConnection(steps, index - 1)).flatMap(
    (line) => findLineEndpoints(network, line, 'start'),
  );
  const ends = getDirectedLines(network, next, hasConnection(steps, index + 1)).flatMap((line) =>
    findLineEndpoints(network, line, 'end'),
  );
  // Trimming two descents of one piste would reduce them to a single descent.
  const canTrim = !isSamePiste(previous.feature, next.feature);
  const path = searchNetwork(
    network,
    starts.filter(({ selectedLine, offsetM }) => canTrim || offsetM === selectedLine.end.offsetM),
    ends.filter(({ offsetM }) => canTrim || offsetM === 0),
    options,
  );
  if (path.status === 'noRoute') {
    return path;
  }
  const connectedSteps = mergeSteps([
    sliceLine(path.start.selectedLine, 0, path.start.offsetM),
    ...path.steps,
    sliceLine(path.end.selectedLine, path.end.offsetM),
  ]);
  return checkStepCount([
    ...steps.slice(0, index - 1),
    ...connectedSteps,
    ...steps.slice(index + 1),
  ]);
}
