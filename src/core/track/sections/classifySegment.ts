import type { AreaIndex } from '../matching/areaIndex';
import { findLongGaps } from '../passes/gaps';
import { findRests } from '../passes/movement';
import { type IndexRange, type Part, partitionSamples, sliceSamples } from '../sampleRanges';
import { getTimeRange, type Sample } from '../samples';
import type { DayEdits, TimeRange } from '../types';
import { findDescents, isLiftRide, isRun } from './descents';
import { findDrives } from './drives';
import { joinLeadIns } from './leadIns';
import { findLiftDownRides } from './liftDown';
import { createSection, type Section } from './section';

interface ClassificationContext {
  area: AreaIndex;
  edits: DayEdits;
}

function containsMidpoint(outer: TimeRange, { startT, endT }: TimeRange): boolean {
  const middleT = (startT + endT) / 2;
  return outer.startT <= middleT && middleT <= outer.endT;
}

/** Tests midpoints, so that an edit still applies after a trim has shortened or restored `samples`. */
function isCoveredBy(samples: readonly Sample[], ranges: readonly TimeRange[]): boolean {
  const sampleRange = getTimeRange(samples);
  return ranges.some(
    (range) => containsMidpoint(range, sampleRange) || containsMidpoint(sampleRange, range),
  );
}

function omitIncludedRanges(
  samples: Sample[],
  ranges: IndexRange[],
  edits: DayEdits,
): IndexRange[] {
  return ranges.filter((range) => !isCoveredBy(sliceSamples(samples, range), edits.includedRanges));
}

function classifyNonDescent(samples: Sample[]): Section {
  return createSection(isLiftRide(samples) ? 'lift' : 'traverse', samples);
}

function classifyDescent(descent: Sample[], { area, edits }: ClassificationContext): Section[] {
  const rides = omitIncludedRanges(descent, findLiftDownRides(descent, area.lifts), edits);
  return partitionSamples(descent, rides).map(({ samples, isInRange }) => {
    if (isInRange) return createSection('liftDown', samples);
    return createSection(isRun(samples) ? 'run' : 'traverse', samples);
  });
}

function splitAtDescents(movement: Sample[], context: ClassificationContext): Section[] {
  return partitionSamples(movement, findDescents(movement)).flatMap(({ samples, isInRange }) =>
    isInRange ? classifyDescent(samples, context) : classifyNonDescent(samples),
  );
}

function splitAtLongGaps(movement: Sample[], context: ClassificationContext): Section[] {
  return partitionSamples(movement, findLongGaps(movement)).flatMap(({ samples, isInRange }) =>
    isInRange ? classifyNonDescent(samples) : splitAtDescents(samples, context),
  );
}

function partitionAtRests(samples: Sample[]): Part[] {
  return partitionSamples(samples, findRests(samples));
}

function classifyRestsAndMovements(parts: Part[], context: ClassificationContext): Section[] {
  return parts.flatMap(({ samples, isInRange }) =>
    isInRange ? createSection('rest', samples) : splitAtLongGaps(samples, context),
  );
}

function splitAtDrives(segment: Sample[], context: ClassificationContext): Section[] {
  const parts = partitionAtRests(segment);
  const movements = parts.filter(({ isInRange }) => !isInRange);
  const drives = omitIncludedRanges(segment, findDrives(movements, context.area), context.edits);
  if (drives.length === 0) return classifyRestsAndMovements(parts, context);
  return partitionSamples(segment, drives).flatMap(({ samples, isInRange }) =>
    isInRange
      ? createSection('vehicle', samples)
      : classifyRestsAndMovements(partitionAtRests(samples), context),
  );
}

/** Covers a segment with sections. It splits at drives, rests, long gaps and descents, in that order. */
export function classifySegment(segment: Sample[], context: ClassificationContext): Section[] {
  return joinLeadIns(splitAtDrives(segment, context)).map((section) => {
    const isExcluded =
      section.kind === 'run' && isCoveredBy(section.samples, context.edits.excludedRanges);
    return isExcluded ? { ...section, kind: 'userExcluded' } : section;
  });
}
