import { findFirstIndex } from '../sampleRanges';
import { getSample, type Sample } from '../samples';

export const MIN_DROP_M = 2;

const MAX_TERRAIN_GRADIENT = 1.5;
const MAX_ALTITUDE_ERROR_M = 20;

const MIN_SPARSE_STEP_SEC = 2;
const MAX_CORNER_CUT_M = 5;

/** Sets the altitudes strictly between two indexes. Either index may be one past the array. */
function interpolateAltitudes(
  samples: readonly Sample[],
  fromIndex: number,
  toIndex: number,
  fallbackAltM: number,
): void {
  const fromAltM = samples[fromIndex]?.altM ?? samples[toIndex]?.altM ?? fallbackAltM;
  const toAltM = samples[toIndex]?.altM ?? fromAltM;
  for (let index = fromIndex + 1; index < toIndex; index += 1) {
    const fraction = (index - fromIndex) / (toIndex - fromIndex);
    getSample(samples, index).altM = fromAltM + fraction * (toAltM - fromAltM);
  }
}

/**
 * Replaces the altitudes that are missing, which receivers report as null or 0.0, and those that no
 * slope could reach from the previous one.
 */
function repairAltitudes(samples: readonly Sample[], fallbackAltM: number): void {
  let validIndex = -1;
  for (let index = 0; index < samples.length; index += 1) {
    const sample = samples[index];
    if (!sample?.altM) continue;
    const valid = samples[validIndex] ?? sample;
    const climbM = sample.altM - valid.altM;
    const maxClimbM = MAX_ALTITUDE_ERROR_M + MAX_TERRAIN_GRADIENT * (sample.pathM - valid.pathM);
    if (climbM > maxClimbM || climbM < -maxClimbM) continue;
    if (index > validIndex + 1) interpolateAltitudes(samples, validIndex, index, fallbackAltM);
    validIndex = index;
  }
  interpolateAltitudes(samples, validIndex, samples.length, fallbackAltM);
}

/**
 * With few fixes, the average would cut up to 30 m off a summit or a valley. Such a corner differs
 * from a spike in that the outer steps of the window continue its slopes.
 */
function isCorner(cutM: number, outerStepsM: number): boolean {
  return Math.abs(cutM) > MAX_CORNER_CUT_M && outerStepsM / cutM >= 1;
}

/** The 5-point moving average. The two samples at each end keep their altitude. */
function applyMovingAverage(samples: readonly Sample[]): void {
  let [firstM = 0, secondM = 0, thirdM = 0, fourthM = 0] = samples
    .slice(0, 4)
    .map(({ altM }) => altM);
  for (let index = 2; index < samples.length; index += 1) {
    const sample = samples[index];
    const fifthM = samples[index + 2]?.altM;
    if (!sample || fifthM === undefined) return;
    const averageM = (firstM + secondM + thirdM + fourthM + fifthM) / 5;
    const isSparse = sample.stepSec >= MIN_SPARSE_STEP_SEC;
    if (!isSparse || !isCorner(thirdM - averageM, secondM - firstM + fourthM - fifthM))
      sample.altM = averageM;
    firstM = secondM;
    secondM = thirdM;
    thirdM = fourthM;
    fourthM = fifthM;
  }
}

/** Smooths `altM` of one segment's samples. The two sides of a long step are smoothed separately. */
export function smoothAltitudes(samples: readonly Sample[]): void {
  const firstAltM = samples.find(({ altM }) => altM !== 0)?.altM ?? 0;
  let startIndex = 0;
  while (startIndex < samples.length) {
    const { longStepCount } = getSample(samples, startIndex);
    const endIndex = findFirstIndex(samples, 'longStepCount', longStepCount + 1);
    const part = samples.slice(startIndex, endIndex);
    repairAltitudes(part, samples[startIndex - 1]?.altM ?? firstAltM);
    applyMovingAverage(part);
    startIndex = endIndex;
  }
}

/**
 * Sums the descent of the moving samples. The threshold is a hysteresis: a drop counts in full once
 * it reaches `MIN_DROP_M`, and a rise of that size ends it.
 */
export function getVerticalM(samples: readonly Sample[]): number {
  let verticalM = 0;
  let isDropping = false;
  // The lowest altitude while dropping, else the highest.
  let extremeAltM = getSample(samples, 0).altM;
  for (const { altM, isMoving } of samples) {
    if (!isMoving) continue;
    const dropM = extremeAltM - altM;
    if (isDropping ? dropM > 0 : dropM >= MIN_DROP_M) {
      verticalM += dropM;
      isDropping = true;
      extremeAltM = altM;
    } else if (isDropping ? dropM <= -MIN_DROP_M : dropM < 0) {
      isDropping = false;
      extremeAltM = altM;
    }
  }
  return verticalM;
}
