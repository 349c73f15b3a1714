import type { ActiveDay } from '@core/day/types';
import { MS_PER_HOUR, MS_PER_MINUTE } from '@core/time/constants';
import { getLocalDate } from '@core/time/localDate';
import type { DayAnalysis, TimeRange } from '@core/track/types';
import { getTimeSpan } from '@core/track/views/timeline';

/** Night skiing belongs to the previous date until this time of day. */
const NIGHT_END_MS = 4 * MS_PER_HOUR;
const MIN_EXCESS_DURATION_MS = 3 * MS_PER_HOUR;
/** Longer than the stop that ends a run, so that the trim does not change the last run. */
const TRIM_MARGIN_MS = 2 * MS_PER_MINUTE;

interface TrimSuggestion {
  range: TimeRange;
  /** From the end of the last run to the end of the track. */
  excessDurationMs: number;
}

export function isFromEarlierDay(
  { startedAt, utcOffsetMin }: Pick<ActiveDay, 'startedAt' | 'utcOffsetMin'>,
  currentTime: number,
): boolean {
  return (
    getLocalDate(startedAt, utcOffsetMin) < getLocalDate(currentTime - NIGHT_END_MS, utcOffsetMin)
  );
}

/** Null unless an untrimmed track continues for `MIN_EXCESS_DURATION_MS` after its last run. */
export function suggestTrim({ runs, intervals, edits }: DayAnalysis): TrimSuggestion | null {
  const timeSpan = getTimeSpan(intervals);
  const lastRun = runs.at(-1);
  if (edits.trim || !timeSpan || !lastRun) {
    return null;
  }
  const range = { startT: timeSpan.startT, endT: lastRun.endT + TRIM_MARGIN_MS };
  const excessDurationMs = timeSpan.endT - lastRun.endT;
  return excessDurationMs >= MIN_EXCESS_DURATION_MS ? { range, excessDurationMs } : null;
}
