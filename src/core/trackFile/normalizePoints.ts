import type { TrackPoint } from '@core/track/types';

import { roundTrackPoint } from './trackCodec';
import { TrackFileError } from './trackFileError';
import type { ParsedPoint } from './types';

/** Exporters write the years 1, 1970 or 1980 for an unknown time. */
const MIN_TIMESTAMP = Date.UTC(1990, 0);
const MAX_TIMESTAMP = Date.UTC(2099, 0);
const MIN_ALTITUDE_M = -1000;
const MAX_ALTITUDE_M = 20_000;
const MAX_ACCURACY_M = 1_000_000;
const MAX_SPEED_MS = 1000;

function hasValidPosition({ lat, lon }: ParsedPoint): boolean {
  // Receivers report 0, 0 before their first fix.
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat !== 0 || lon !== 0);
}

/** Returns the points that have a position and a time, sorted, with the first of each timestamp. */
export function selectValidPoints(points: readonly ParsedPoint[]): ParsedPoint[] {
  const positionedPoints = points.filter(hasValidPosition);
  if (positionedPoints.length === 0) {
    throw new TrackFileError('no_points', 'the file has no track point with a valid position');
  }
  const validPoints = positionedPoints
    .filter(({ t }) => t >= MIN_TIMESTAMP && t <= MAX_TIMESTAMP)
    .sort((first, second) => first.t - second.t)
    .filter((point, index, sortedPoints) => point.t !== sortedPoints[index - 1]?.t);
  // Some route planners give every point the time of the export.
  if (validPoints.length < Math.min(2, positionedPoints.length)) {
    throw new TrackFileError(
      'no_times',
      `${positionedPoints.length} points have ${validPoints.length} distinct valid times`,
    );
  }
  return validPoints;
}

/**
 * Converts sorted valid points to rounded track points. Segments are renumbered from 0 in order of
 * time, and segments that overlap in time are merged.
 */
export function normalizePoints(points: readonly ParsedPoint[]): TrackPoint[] {
  const endTimeBySegment = new Map<number, number>();
  for (const point of points) {
    endTimeBySegment.set(point.segmentIndex, point.t);
  }
  let segmentIndex = -1;
  let segmentEndT = -Infinity;
  return points.map((point) => {
    const { t, lat, lon, altM, accuracyM, speedMs } = point;
    if (t > segmentEndT) {
      segmentIndex += 1;
    }
    segmentEndT = Math.max(segmentEndT, endTimeBySegment.get(point.segmentIndex) ?? t);
    return roundTrackPoint({
      t,
      lat,
      lon,
      altM: altM >= MIN_ALTITUDE_M && altM <= MAX_ALTITUDE_M ? altM : null,
      accuracyM: accuracyM >= 0 ? Math.min(accuracyM, MAX_ACCURACY_M) : null,
      speedMs: speedMs >= 0 && speedMs <= MAX_SPEED_MS ? speedMs : null,
      segmentIndex,
    });
  });
}
