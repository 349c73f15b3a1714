import { MS_PER_MINUTE } from '@core/time/constants';
import { MAX_POINT_COUNT, type TrackPoint } from '@core/track/types';

import type { ActiveDay } from './types';

/** The active day has `MAX_POINT_COUNT` points and must be finished. */
export class PointLimitError extends Error {
  constructor() {
    super(`The active day has reached MAX_POINT_COUNT=${MAX_POINT_COUNT}`);
    this.name = 'PointLimitError';
  }
}

/** Excludes pauses. */
export function getRecordedDurationMs(day: ActiveDay, now: number): number {
  const openDurationMs = day.state === 'recording' ? Math.max(0, now - day.segmentStartedAt) : 0;
  return day.closedDurationMs + openDurationMs;
}

/** A receiver can first deliver its last known position, which would move the day to that date. */
export function dropCachedFix(points: TrackPoint[], startedAt: number): TrackPoint[] {
  const [first, second] = points;
  const isCached = first && second && Math.min(startedAt, second.t) - first.t > MS_PER_MINUTE;
  return isCached ? points.slice(1) : points;
}
