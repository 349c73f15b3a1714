import { maxIndex, mean, range } from 'd3-array';

import { RADIANS_PER_DEGREE, toCoordinate } from '@core/geo/distance';
import type { Coordinate } from '@core/geo/types';

import { getAverageSpeedsMs, toRoundedKmh } from '../passes/speed';
import { sliceByTime, sliceSamples, splitByDistance } from '../sampleRanges';
import type { Run } from '../types';
import type { TrackView } from './trackView';

const MAX_BUCKET_COUNT = 300;
const TARGET_PIECE_COUNT = 80;

export interface SpeedPoint {
  t: number;
  speedKmh: number;
}

export interface SpeedPiece {
  coordinates: Coordinate[];
  speedKmh: number;
}

/** Keeps both ends and the peak of each bucket, so the highest point is the run's `maxSpeedKmh`. */
export function getRunSpeedSeries(view: TrackView, run: Run): SpeedPoint[] {
  const samples = sliceByTime(view.samples, run);
  const speedsMs = getAverageSpeedsMs(samples);
  const bucketSize = Math.ceil(samples.length / MAX_BUCKET_COUNT);
  const peakIndexes = range(0, samples.length, bucketSize).map(
    (startIndex) => startIndex + maxIndex(speedsMs.slice(startIndex, startIndex + bucketSize)),
  );
  const keptIndexes = new Set([0, ...peakIndexes, samples.length - 1]);
  return samples
    .map(({ t }, index) => ({ t, speedKmh: toRoundedKmh(speedsMs[index] ?? 0) }))
    .filter((_, index) => keptIndexes.has(index));
}

/** Cuts the run's line into pieces of equal length, each with its mean speed. */
export function getRunSpeedPieces(view: TrackView, run: Run): SpeedPiece[] {
  const runSamples = sliceByTime(view.samples, run);
  const isDrawn = (_: unknown, index: number): boolean =>
    index === 0 || runSamples[index]?.isMoving === true;
  const samples = runSamples.filter(isDrawn);
  const speedsMs = getAverageSpeedsMs(runSamples).filter(isDrawn);
  return splitByDistance(samples, run.distanceM / TARGET_PIECE_COUNT).map((piece) => ({
    coordinates: sliceSamples(samples, piece).map(({ point }) => toCoordinate(point)),
    speedKmh: toRoundedKmh(mean(speedsMs.slice(piece.startIndex + 1, piece.endIndex + 1)) ?? 0),
  }));
}

export function getMeanSlopeDeg({
  verticalM,
  distanceM,
}: Pick<Run, 'verticalM' | 'distanceM'>): number {
  return Math.atan2(verticalM, distanceM) / RADIANS_PER_DEGREE;
}
