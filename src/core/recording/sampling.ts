import { sort } from 'd3-array';

import type { TrackFix } from '@core/day/types';
import { MS_PER_SECOND } from '@core/time/constants';

export const FIX_INTERVAL_MS = MS_PER_SECOND;
/** Below `FIX_INTERVAL_MS`, so that jitter does not drop every second fix. */
const MIN_FIX_SPACING_MS = 900;
const CACHED_FIX_WINDOW_MS = 5 * MS_PER_SECOND;

/** Orders `fixes` and keeps about one a second. `previousT` is the time of the last kept fix. */
export function sampleFixes(fixes: readonly TrackFix[], previousT: number): TrackFix[] {
  const sampledFixes: TrackFix[] = [];
  for (const fix of sort(fixes, ({ t }) => t)) {
    if (Math.abs(fix.t - (sampledFixes.at(-1)?.t ?? previousT)) >= MIN_FIX_SPACING_MS) {
      sampledFixes.push(fix);
    }
  }
  return sampledFixes;
}

/**
 * A feed can begin with positions cached during a pause. Only its first seconds are filtered,
 * because a device clock that is ahead of the receiver makes every fix look cached.
 */
export function dropFixesBeforeStart(
  fixes: readonly TrackFix[],
  { feedStartedAt, now }: { feedStartedAt: number; now: number },
): readonly TrackFix[] {
  return now - feedStartedAt < CACHED_FIX_WINDOW_MS
    ? fixes.filter(({ t }) => t >= feedStartedAt)
    : fixes;
}
