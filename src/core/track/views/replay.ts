import type { IntervalKind, TrackInterval } from '../types';
import { endTimeBisector } from './timeline';

/** Recorded time per unit of playback time. A full ski day replays in one to two minutes. */
const PLAYBACK_RATES: Record<IntervalKind, number> = {
  run: 80,
  lift: 300,
  vehicle: 600,
  stationary: 1500,
  signalGap: 1500,
};

/** Returns the time `playbackMs` of replay after `t`, or null at the end. Pauses are skipped. */
export function advanceReplayTime(
  intervals: readonly TrackInterval[],
  t: number,
  playbackMs: number,
): number | null {
  const interval = intervals[endTimeBisector.right(intervals, t)];
  if (!interval) return null;
  const advancedT = Math.max(t, interval.startT) + playbackMs * PLAYBACK_RATES[interval.kind];
  return Math.min(advancedT, interval.endT);
}
