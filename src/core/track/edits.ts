import { MS_PER_MINUTE } from '@core/time/constants';

import type { DayEdits, TimeRange } from './types';

const MIN_TRIM_DURATION_MS = MS_PER_MINUTE;

export const NO_EDITS: DayEdits = { trim: null, includedRanges: [], excludedRanges: [] };

function removeRange(ranges: readonly TimeRange[], { startT, endT }: TimeRange): TimeRange[] {
  return ranges.filter((range) => range.endT <= startT || range.startT >= endT);
}

/** Stores only the times, although callers pass a whole run or exclusion. */
function addRange(ranges: readonly TimeRange[], { startT, endT }: TimeRange): TimeRange[] {
  return [...removeRange(ranges, { startT, endT }), { startT, endT }].sort(
    (first, second) => first.startT - second.startT,
  );
}

export function trimDay(edits: DayEdits, { startT, endT }: TimeRange): DayEdits {
  if (!(startT < endT)) throw new RangeError(`startT=${startT} must be less than endT=${endT}`);
  return { ...edits, trim: { startT: Math.floor(startT), endT: Math.ceil(endT) } };
}

export function undoTrimDay(edits: DayEdits): DayEdits {
  return { ...edits, trim: null };
}

/** Moves one edge of `trim`, but neither out of `bounds` nor within a minute of the other edge. */
export function moveTrimEdge(
  { startT, endT }: TimeRange,
  { edge, offsetMs }: { edge: keyof TimeRange; offsetMs: number },
  bounds: TimeRange,
): TimeRange {
  if (edge === 'startT') {
    const movedT = Math.min(startT + offsetMs, endT - MIN_TRIM_DURATION_MS);
    return { startT: Math.max(bounds.startT, movedT), endT };
  }
  const movedT = Math.max(endT + offsetMs, startT + MIN_TRIM_DURATION_MS);
  return { startT, endT: Math.min(bounds.endT, movedT) };
}

/** Counts a drive or a lift ridden down after all, even if it was once excluded as a run. */
export function includeExclusion(edits: DayEdits, exclusion: TimeRange): DayEdits {
  return {
    ...undoExcludeRun(edits, exclusion),
    includedRanges: addRange(edits.includedRanges, exclusion),
  };
}

export function undoIncludeExclusion(edits: DayEdits, includedRange: TimeRange): DayEdits {
  return { ...edits, includedRanges: removeRange(edits.includedRanges, includedRange) };
}

export function excludeRun(edits: DayEdits, run: TimeRange): DayEdits {
  return { ...edits, excludedRanges: addRange(edits.excludedRanges, run) };
}

export function undoExcludeRun(edits: DayEdits, exclusion: TimeRange): DayEdits {
  return { ...edits, excludedRanges: removeRange(edits.excludedRanges, exclusion) };
}
