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
const DWELL_PERIOD_MS = (DWELL_SEC / 2) * MS_PER_SECOND;
const DWELL_RADIUS_M = DWELL_SEC * MIN_MOVING_SPEED_MS;

const MIN_DRIFT_RADIUS_M = 30;
/** Accuracy is one standard deviation, and each of two fixes can be off by two. */
const DRIFT_RADIUS_PER_ACCURACY = 4;
const CONFIRMING_SPEED_MS = 1;

function isReceiverStill(sample: Sample | undefined): boolean {
  const speedMs = sample?.point.speedMs ?? null;
  return speedMs !== null && speedMs < MIN_MOVING_SPEED_MS && speedMs >= 0;
}

function markMovingSteps(samples: readonly Sample[]): void {
  samples.forEach((sample, index) => {
    const speedMs = sample.stepM / sample.stepSec;
    if (speedMs >= MAX_JITTER_SPEED_MS) sample.isMoving = true;
    else if (speedMs >= MIN_MOVING_SPEED_MS)
      sample.isMoving = !(isReceiverStill(sample) && isReceiverStill(samples[index - 1]));
  });
}

function markStill(samples: readonly Sample[], { startIndex, endIndex }: IndexRange): void {
  for (let index = startIndex + 1; index <= endIndex; index += 1) {
    getSample(samples, index).isMoving = false;
  }
}

/** Periods are aligned to the clock, so that the result does not depend on where the samples start. */
function findPeriodStartIndexes(samples: readonly Sample[]): number[] {
  const indexes: number[] = [];
  let nextT = -Infinity;
  samples.forEach(({ t }, index) => {
    if (t < nextT) return;
    indexes.push(index);
    nextT = t - (t % DWELL_PERIOD_MS) + DWELL_PERIOD_MS;
  });
  return indexes;
}

function isNear(samples: readonly Sample[], fromIndex: number, toIndex: number): boolean {
  const { point } = getSample(samples, fromIndex);
  return getStepDistanceM(point, getSample(samples, toIndex).point) < DWELL_RADIUS_M;
}

/**
 * Jitter makes single steps fast, so the 1 km/h limit also applies to the net move in two periods.
 * The sample between them tells a stop from a turn back to the same position.
 */
function markDwells(samples: readonly Sample[]): void {
  findPeriodStartIndexes(samples).forEach((startIndex, periodIndex, indexes) => {
    const middleIndex = indexes[periodIndex + 1];
    const endIndex = indexes[periodIndex + 2];
    if (middleIndex === undefined || endIndex === undefined) return;
    if (isNear(samples, startIndex, endIndex) && isNear(samples, startIndex, middleIndex))
      markStill(samples, { startIndex, endIndex });
  });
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
