import type { LineFeature } from '@core/area/types';

import { buildDirectedLine, sliceLine } from './directedLine';
import { findLineEndpoints } from './endpoints';
import { getDirectedSteps, getUsualSteps } from './featureRules';
import { joinSteps, restoreEnd, restoreStart } from './joinSteps';
import { mergeSteps } from './mergeSteps';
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

/** The direction of a two-way step is known only once the step after it is selected. */
function appendAfterReversal(
  network: RouteNetwork,
  steps: readonly RouteStep[],
  candidates: readonly RouteStep[],
): RouteStep[] | null {
  const lastStep = steps.at(-1);
  const lastFeature = lastStep && network.featuresById.get(lastStep.feature.id);
  const directions = lastFeature === undefined ? [] : getUsualSteps(lastFeature);
  if (directions.length < 2) {
    return null;
  }
  for (const direction of directions) {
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
  const previousLine = buildDirectedLine(previous, network.project);
  const nextLine = buildDirectedLine(next, network.project);
  const path = searchNetwork(
    network,
    findLineEndpoints(network, previousLine, 'start'),
    findLineEndpoints(network, nextLine, 'end'),
    options,
  );
  if (path.status === 'noRoute') {
    return path;
  }
  const connectedSteps = mergeSteps([
    sliceLine(previousLine, 0, path.start.offsetM),
    ...path.steps,
    sliceLine(nextLine, path.end.offsetM),
  ]);
  return checkStepCount([
    ...steps.slice(0, index - 1),
    ...connectedSteps,
    ...steps.slice(index + 1),
  ]);
}
