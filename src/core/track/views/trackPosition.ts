import type { LatLon } from '@core/geo/types';

import { getAverageSpeedsMs, toRoundedKmh } from '../passes/speed';
import { findFirstIndex } from '../sampleRanges';
import { getSample, type Sample } from '../samples';
import type { TrackView } from './trackView';

/** Enough neighbors for the 3 s average and its outlier tests. */
const SPEED_CONTEXT_COUNT = 15;

export interface TrackPosition extends LatLon {
  altM: number | null;
  speedKmh: number;
}

function getSpeedMs(samples: readonly Sample[], index: number): number {
  const startIndex = Math.max(0, index - SPEED_CONTEXT_COUNT);
  return (
    getAverageSpeedsMs(samples.slice(startIndex, index + SPEED_CONTEXT_COUNT))[
      index - startIndex
    ] ?? 0
  );
}

/**
 * Interpolates between the samples around `t`. In a pause it holds the last position, and outside
 * the track the nearest end. Returns null for a track without samples.
 */
export function getPositionAtTime(
  { samples }: Pick<TrackView, 'samples'>,
  t: number,
): TrackPosition | null {
  if (samples.length === 0) return null;
  const index = Math.min(findFirstIndex(samples, 't', t), samples.length - 1);
  const to = getSample(samples, index);
  const from = t < to.t ? (samples[index - 1] ?? to) : to;
  const fraction = from === to || to.stepSec === 0 ? 0 : (t - from.t) / (to.t - from.t);
  const interpolate = (start: number, end: number): number => start + fraction * (end - start);
  return {
    lat: interpolate(from.point.lat, to.point.lat),
    lon: interpolate(from.point.lon, to.point.lon),
    altM: from.altM === 0 ? null : interpolate(from.altM, to.altM),
    speedKmh: toRoundedKmh(getSpeedMs(samples, index)),
  };
}
