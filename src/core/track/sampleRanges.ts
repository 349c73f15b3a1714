import type { LatLon } from '@core/geo/types';

import { getSample, type Sample } from './samples';
import type { TimeRange } from './types';

const MIN_RANGE_LENGTH_M = 1;

/** Both ends are inclusive. */
export interface IndexRange {
  startIndex: number;
  endIndex: number;
}

export function sliceSamples(samples: readonly Sample[], range: IndexRange): Sample[] {
  return samples.slice(range.startIndex, range.endIndex + 1);
}

/**
 * Returns the index of the first sample whose ascending `field` is at least `value`, else
 * `samples.length`. Without a JIT this is several times faster than a bisector's callbacks.
 */
export function findFirstIndex(
  samples: readonly Sample[],
  field: 't' | 'pathM' | 'longStepCount',
  value: number,
): number {
  let lowIndex = 0;
  let highIndex = samples.length;
  while (lowIndex < highIndex) {
    const index = (lowIndex + highIndex) >> 1;
    if ((samples[index]?.[field] ?? value) < value) lowIndex = index + 1;
    else highIndex = index;
  }
  return lowIndex;
}

export function sliceByTime(samples: readonly Sample[], { startT, endT }: TimeRange): Sample[] {
  return samples.slice(
    findFirstIndex(samples, 't', startT),
    findFirstIndex(samples, 't', endT + 1),
  );
}

/** Returns the longest ranges whose every step satisfies `predicate`. */
export function findStepRanges(
  samples: readonly Sample[],
  predicate: (sample: Sample) => boolean,
): IndexRange[] {
  const matches = samples.map(predicate);
  const ranges: IndexRange[] = [];
  let matchIndex = matches.indexOf(true, 1);
  while (matchIndex !== -1) {
    const mismatchIndex = matches.indexOf(false, matchIndex);
    const endIndex = (mismatchIndex === -1 ? samples.length : mismatchIndex) - 1;
    ranges.push({ startIndex: matchIndex - 1, endIndex });
    matchIndex = matches.indexOf(true, endIndex + 1);
  }
  return ranges;
}

export interface Part extends IndexRange {
  samples: Sample[];
  isInRange: boolean;
}

/** Cuts `samples` into the ordered, disjoint `ranges` and the parts between them. */
export function partitionSamples(
  samples: readonly Sample[],
  ranges: readonly IndexRange[],
): Part[] {
  const parts: Part[] = [];
  let startIndex = 0;
  const appendPart = (endIndex: number, isInRange: boolean): void => {
    if (endIndex <= startIndex) return;
    const range = { startIndex, endIndex };
    parts.push({ ...range, samples: sliceSamples(samples, range), isInRange });
    startIndex = endIndex;
  };
  for (const range of ranges) {
    appendPart(range.startIndex, false);
    appendPart(range.endIndex, true);
  }
  appendPart(samples.length - 1, false);
  return parts;
}

/** Covers `samples` with adjacent ranges of at least `lengthM`; the last may be shorter. */
export function splitByDistance(samples: readonly Sample[], lengthM: number): IndexRange[] {
  const ranges: IndexRange[] = [];
  const lastIndex = samples.length - 1;
  let startIndex = 0;
  while (startIndex < lastIndex) {
    const endPathM = getSample(samples, startIndex).pathM + Math.max(lengthM, MIN_RANGE_LENGTH_M);
    const endIndex = Math.min(findFirstIndex(samples, 'pathM', endPathM), lastIndex);
    ranges.push({ startIndex, endIndex });
    startIndex = endIndex;
  }
  return ranges;
}

/** Returns both ends of `samples` and a position every `spacingM` between them. */
export function getSpacedPositions(samples: readonly Sample[], spacingM: number): LatLon[] {
  const endIndexes = splitByDistance(samples, spacingM).map(({ endIndex }) => endIndex);
  return [0, ...endIndexes].map((index) => getSample(samples, index).point);
}

/** Orders `ranges` and joins those that touch or overlap. */
export function mergeRanges(ranges: readonly IndexRange[]): IndexRange[] {
  const merged: IndexRange[] = [];
  for (const range of [...ranges].sort((first, second) => first.startIndex - second.startIndex)) {
    const last = merged.at(-1);
    if (last && range.startIndex <= last.endIndex)
      last.endIndex = Math.max(last.endIndex, range.endIndex);
    else merged.push({ ...range });
  }
  return merged;
}
