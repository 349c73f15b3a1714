import { bisector } from 'd3-array';

import type { LatLon } from '@core/geo/types';

import { getSample, type Sample } from './samples';
import type { TimeRange } from './types';

const pathBisector = bisector((sample: Sample) => sample.pathM);
const timeBisector = bisector((sample: Sample) => sample.t);

/** Both ends are inclusive. */
export interface IndexRange {
  startIndex: number;
  endIndex: number;
}

export function sliceSamples(samples: readonly Sample[], range: IndexRange): Sample[] {
  return samples.slice(range.startIndex, range.endIndex + 1);
}

/** Returns the index of the first sample at or after `t`, or `samples.length` if there is none. */
export function findIndexAtTime(samples: readonly Sample[], t: number): number {
  return timeBisector.left(samples, t);
}

export function sliceByTime(samples: readonly Sample[], { startT, endT }: TimeRange): Sample[] {
  return samples.slice(findIndexAtTime(samples, startT), timeBisector.right(samples, endT));
}

/** Returns the longest ranges whose every step satisfies `predicate`. */
export function findStepRanges(
  samples: readonly Sample[],
  predicate: (sample: Sample) => boolean,
): IndexRange[] {
  const ranges: IndexRange[] = [];
  let openRange: IndexRange | null = null;
  samples.forEach((sample, index) => {
    if (index === 0 || !predicate(sample)) {
      openRange = null;
    } else if (openRange) {
      openRange.endIndex = index;
    } else {
      openRange = { startIndex: index - 1, endIndex: index };
      ranges.push(openRange);
    }
  });
  return ranges;
}

/** Cuts `samples` into the ordered, disjoint `ranges` and the parts between them. */
export function partitionSamples(
  samples: readonly Sample[],
  ranges: readonly IndexRange[],
): { samples: Sample[]; isInRange: boolean }[] {
  const boundaries = [0, ...ranges.flatMap(({ startIndex, endIndex }) => [startIndex, endIndex])];
  return boundaries
    .map((startIndex, index) => {
      const endIndex = boundaries[index + 1] ?? samples.length - 1;
      return {
        samples: sliceSamples(samples, { startIndex, endIndex }),
        isInRange: index % 2 === 1,
      };
    })
    .filter((part) => part.samples.length > 1);
}

/** Covers `samples` with adjacent ranges of at least `lengthM`; the last may be shorter. */
export function splitByDistance(samples: readonly Sample[], lengthM: number): IndexRange[] {
  const ranges: IndexRange[] = [];
  const lastIndex = samples.length - 1;
  let startIndex = 0;
  while (startIndex < lastIndex) {
    const endPathM = getSample(samples, startIndex).pathM + lengthM;
    const endIndex = pathBisector.left(samples, endPathM, startIndex + 1, lastIndex);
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
