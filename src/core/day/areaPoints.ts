import { bisector } from 'd3-array';

import type { DayAnalysis, TrackPoint } from '@core/track/types';

const timeBisector = bisector((point: TrackPoint) => point.t);

/**
 * The points that decide a day's area: those of its descents, or all for a day without one. A lift
 * ridden down is included, because it is a run until the map is known, and the map must not change
 * the area that it came from.
 */
export function selectAreaPoints(
  points: readonly TrackPoint[],
  { runs, exclusions }: DayAnalysis,
): readonly TrackPoint[] {
  const descents = [...runs, ...exclusions.filter(({ reason }) => reason === 'liftDown')];
  if (descents.length === 0) {
    return points;
  }
  return descents.flatMap(({ startT, endT }) =>
    points.slice(timeBisector.left(points, startT), timeBisector.right(points, endT)),
  );
}
