import { bisector } from 'd3-array';

import type { TimeRange, TrackPoint } from '@core/track/types';

const timeBisector = bisector((point: TrackPoint) => point.t);

/** The points that decide a day's area: those of its runs, or all for a day without runs. */
export function selectRunPoints(
  points: readonly TrackPoint[],
  runs: readonly TimeRange[],
): readonly TrackPoint[] {
  if (runs.length === 0) {
    return points;
  }
  return runs.flatMap(({ startT, endT }) =>
    points.slice(timeBisector.left(points, startT), timeBisector.right(points, endT)),
  );
}
