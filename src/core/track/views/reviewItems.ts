import { sort } from 'd3-array';

import { includeExclusion, undoExcludeRun, undoIncludeExclusion, undoTrimDay } from '../edits';
import type { DayAnalysis, DayEdits, Exclusion, TimeRange } from '../types';

/** A decision about what counts, made by the analyzer or by the user. */
export type ReviewItem = Exclusion | (TimeRange & { reason: 'included' | 'trim' });

/** In order of time, after the trim. */
export function listReviewItems({
  exclusions,
  edits: { trim, includedRanges },
}: Pick<DayAnalysis, 'exclusions' | 'edits'>): ReviewItem[] {
  const includedItems = includedRanges
    .filter(({ startT, endT }) => trim === null || (startT < trim.endT && endT > trim.startT))
    .map((range): ReviewItem => ({ ...range, reason: 'included' }));
  const items = sort([...exclusions, ...includedItems], ({ startT }) => startT);
  return trim ? [{ ...trim, reason: 'trim' }, ...items] : items;
}

export function revertReviewItem(edits: DayEdits, item: ReviewItem): DayEdits {
  switch (item.reason) {
    case 'liftDown':
    case 'vehicle':
      return includeExclusion(edits, item);
    case 'userExcluded':
      return undoExcludeRun(edits, item);
    case 'included':
      return undoIncludeExclusion(edits, item);
    case 'trim':
      return undoTrimDay(edits);
  }
}
