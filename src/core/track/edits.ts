import type { DayEdits, TimeRange } from './types';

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

/** Counts a drive or a lift ridden down after all. */
export function includeExclusion(edits: DayEdits, exclusion: TimeRange): DayEdits {
  return { ...edits, includedRanges: addRange(edits.includedRanges, exclusion) };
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
