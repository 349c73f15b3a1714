import type { DayEdits } from './types';

export const NO_EDITS: DayEdits = { trim: null, includedRanges: [], excludedRanges: [] };
