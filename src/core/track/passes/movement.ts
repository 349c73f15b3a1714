import { max, sum } from 'd3-array';

import { MS_PER_SECOND } from '@core/time/constants';

import { findStepRanges, type IndexRange, sliceSamples } from '../sampleRanges';
import {
  getDurationSec,
  getLastSample,
  getPathLengthM,
  getSample,
  KMH_PER_MS,
  type Sample,
} from '../samples';
import { getStepDistanceM, MAX_ACCURACY_M } from './filter';

const MIN_MOVING_SPEED_MS = 1 / KMH_PER_MS;
const MAX_STOP_SEC = 60;

/** Jitter at rest is slower than this; some receivers report a speed of 0 when they have none. */
const MAX_JITTER_SPEED_MS = 1.5;

const DWELL_SEC = 20;
const DWELL_STRIDE_MS = 10 * MS_PER_SECOND;
const DWELL_RADIUS_M = DWELL_SEC * MIN_MOVING_SPEED_MS;

const MIN_DRIFT_RADIUS_M = 30;
/** Accuracy is one standard deviation, and each of two fixes can be off by two. */
const DRIFT_RADIUS_PER_ACCURACY = 4;
const CONFIRMING_SPEED_MS = 1;

function markMovingSteps(samples: readonly Sample[]): void {
  let wasReceiverStill = false;
  for (const sample of samples) {
    const { speedMs } = sample.point;
    const isReceiverStill = speedMs !== null && speedMs < MIN_MOVING_SPEED_MS && speedMs >= 0;
    const minSpeedMs =
      isReceiverStill && wasReceiverStill ? MAX_JITTER_SPEED_MS : MIN_MOVING_SPEED_MS;
    sample.isMoving = sample.stepM / sample.stepSec >= minSpeedMs;
    wasReceiverStill = isReceiverStill;
  }
}

function markStill(samples: readonly Sample[], { startIndex, endIndex }: IndexRange): void {
  for (let index = startIndex + 1; index <= endIndex; index += 1) {
    getSample(samples, index).isMoving = false;
  }
}

/** The middle sample tells a stop from a turn back to the same position. */
function isDwell(samples: readonly Sample[], { startIndex, endIndex }: IndexRange): boolean {
  const { point } = getSample(samples, startIndex);
  const middleIndex = Math.floor((startIndex + endIndex) / 2);
  return (
    getStepDistanceM(point, getSample(samples, endIndex).point) < DWELL_RADIUS_M &&
    getStepDistanceM(point, getSample(samples, middleIndex).point) < DWELL_RADIUS_M
  );
}

function advanceToTime(samples: readonly Sample[], startIndex: number, t: number): number {
  let index = startIndex;
  while ((samples[index]?.t ?? t) < t) index += 1;
  return index;
}

/** Jitter makes single steps fast, so the 1 km/h limit also applies to the net move in `DWELL_SEC`. */
function markDwells(samples: readonly Sample[]): void {
  let startIndex = 0;
  let endIndex = 0;
  while (startIndex < samples.length) {
    const { t } = getSample(samples, startIndex);
    endIndex = advanceToTime(samples, endIndex, t + DWELL_SEC * MS_PER_SECOND);
    const range = { startIndex, endIndex };
    if (endIndex < samples.length && isDwell(samples, range)) markStill(samples, range);
    // Aligned to the clock, so that the result does not depend on where the samples start.
    startIndex = advanceToTime(samples, startIndex, t - (t % DWELL_STRIDE_MS) + DWELL_STRIDE_MS);
  }
}

/** Drift stays within the position error, and the receiver's speed confirms at most half of it. */
function isDrift(samples: readonly Sample[]): boolean {
  const start = getSample(samples, 0).point;
  const maxRadiusM = DRIFT_RADIUS_PER_ACCURACY * MAX_ACCURACY_M;
  if (getStepDistanceM(start, getLastSample(samples).point) > maxRadiusM) return false;
  const confirmedM = sum(samples.slice(1), ({ point, stepM }) =>
    (point.speedMs ?? 0) >= CONFIRMING_SPEED_MS ? stepM : 0,
  );
  if (confirmedM > getPathLengthM(samples) / 2) return false;
  const worstAccuracyM = max(samples, ({ point }) => point.accuracyM) ?? 0;
  const radiusM = Math.max(MIN_DRIFT_RADIUS_M, DRIFT_RADIUS_PER_ACCURACY * worstAccuracyM);
  return samples.every(({ point }) => getStepDistanceM(start, point) <= radiusM);
}

/** Sets `isMoving` on the samples of one segment. */
export function markMovement(samples: readonly Sample[]): void {
  markMovingSteps(samples);
  markDwells(samples);
  for (const range of findStepRanges(samples, (sample) => sample.isMoving)) {
    if (isDrift(sliceSamples(samples, range))) markStill(samples, range);
  }
}

/** A rest is a stop that is long enough to end a run. */
export function findRests(samples: readonly Sample[]): IndexRange[] {
  return findStepRanges(samples, (sample) => !sample.isMoving).filter(
    (range) => getDurationSec(sliceSamples(samples, range)) > MAX_STOP_SEC,
  );
}
