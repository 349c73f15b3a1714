import { MS_PER_SECOND } from '@core/time/constants';

import type { TimeRange, TrackPoint } from './types';

export const KMH_PER_MS = 3.6;
export const LONG_STEP_SEC = 60;

/**
 * A kept point with the values that the passes derive. Each pass writes its field in place, which
 * avoids copying the track. A step is the movement from the previous sample to this one, so the
 * step of a slice's first sample is not part of that slice, and adjacent slices share a sample.
 */
export interface Sample {
  t: number;
  point: TrackPoint;
  stepM: number;
  /** 0 for the first sample of a segment. */
  stepSec: number;
  /** The sum of `stepM` since the start of the segment. */
  pathM: number;
  /** The number of steps above `LONG_STEP_SEC` since the start of the segment. */
  longStepCount: number;
  isMoving: boolean;
  /** Smoothed; 0 if the segment has no altitudes. */
  altM: number;
}

export function getSample(samples: readonly Sample[], index: number): Sample {
  const sample = samples[index];
  if (!sample) throw new RangeError(`index=${index} is outside samples.length=${samples.length}`);
  return sample;
}

export function getLastSample(samples: readonly Sample[]): Sample {
  return getSample(samples, samples.length - 1);
}

export function getTimeRange(samples: readonly Sample[]): TimeRange {
  return { startT: getSample(samples, 0).t, endT: getLastSample(samples).t };
}

export function getDurationSec(samples: readonly Sample[]): number {
  return (getLastSample(samples).t - getSample(samples, 0).t) / MS_PER_SECOND;
}

/** Negative for a descent. */
export function getClimbM(samples: readonly Sample[]): number {
  return getLastSample(samples).altM - getSample(samples, 0).altM;
}

export function getPathLengthM(samples: readonly Sample[]): number {
  return getLastSample(samples).pathM - getSample(samples, 0).pathM;
}
