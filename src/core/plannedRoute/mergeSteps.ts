import { greatest } from 'd3-array';

import { getPisteKey } from '@core/area/features';
import { DIFFICULTIES } from '@core/area/types';
import type { MapFeatureProperties } from '@core/area/types';

import { OFFSET_TOLERANCE_M } from './directedLine';
import { getGapM, isShortPisteStep } from './stepGeometry';
import type { RouteStep } from './types';

/** A section that several pistes share has a key such as "7, 5, 6" or "6 / 3b". */
function getLabels(feature: MapFeatureProperties): string[] {
  return getPisteKey(feature)?.split(/, | \/ |;/) ?? [];
}

/** Pistes with neither number nor name are distinguished only by difficulty. */
export function isSamePiste(first: MapFeatureProperties, second: MapFeatureProperties): boolean {
  if (first.kind !== 'piste' || second.kind !== 'piste') {
    return false;
  }
  const firstLabels = getLabels(first);
  const secondLabels = getLabels(second);
  return firstLabels.length === 0 && secondLabels.length === 0
    ? first.difficulty === second.difficulty
    : firstLabels.some((label) => secondLabels.includes(label));
}

/** Keeps the more specific label and the harder grade. */
function mergeProperties(
  first: MapFeatureProperties,
  second: MapFeatureProperties,
): MapFeatureProperties {
  const difficulties = [first.difficulty, second.difficulty].filter((value) => value !== null);
  return {
    ...(getLabels(second).length < getLabels(first).length ? second : first),
    difficulty: greatest(difficulties, (value) => DIFFICULTIES.indexOf(value)) ?? null,
    isUngroomed: first.isUngroomed || second.isUngroomed,
  };
}

/** Returns the properties of the merged step, or null to keep the steps separate. */
type MergeRule = (previous: RouteStep, next: RouteStep) => MapFeatureProperties | null;

const mergeSamePiste: MergeRule = (previous, next) =>
  isSamePiste(previous.feature, next.feature)
    ? mergeProperties(previous.feature, next.feature)
    : null;

const mergeShortPiste: MergeRule = (previous, next) => {
  if (previous.feature.kind !== 'piste' || next.feature.kind !== 'piste') {
    return null;
  }
  if (isShortPisteStep(next)) {
    return previous.feature;
  }
  return isShortPisteStep(previous) ? next.feature : null;
};

export function concatenateCoordinates(
  previous: RouteStep,
  next: RouteStep,
): RouteStep['coordinates'] {
  const sharesVertex = getGapM(previous, next) < OFFSET_TOLERANCE_M;
  return previous.coordinates.concat(next.coordinates.slice(sharesVertex ? 1 : 0));
}

function applyMergeRule(steps: readonly RouteStep[], rule: MergeRule): RouteStep[] {
  const mergedSteps: RouteStep[] = [];
  for (const step of steps) {
    const previous = mergedSteps.at(-1);
    const feature = previous === undefined ? null : rule(previous, step);
    if (previous === undefined || feature === null) {
      mergedSteps.push(step);
    } else {
      mergedSteps.splice(-1, 1, { feature, coordinates: concatenateCoordinates(previous, step) });
    }
  }
  return mergedSteps;
}

/** Merges the parts of each piste in `steps`, which must be connected, and removes junctions. */
export function mergeSteps(steps: readonly RouteStep[]): RouteStep[] {
  const stepsWithoutJunctions = applyMergeRule(
    applyMergeRule(steps, mergeSamePiste),
    mergeShortPiste,
  );
  // Removing a junction can make two parts of one piste adjacent.
  return applyMergeRule(stepsWithoutJunctions, mergeSamePiste);
}
