import { sum } from 'd3-array';

import { findFirstIndex } from '../sampleRanges';
import { getSample, type Sample } from '../samples';
import { repairAltitudes } from './altitudeRepair';

export const MIN_DROP_M = 2;

const MIN_SPARSE_STEP_SEC = 2;
const MAX_CORNER_CUT_M = 5;

/**
 * With few fixes, the average would cut up to 30 m off a summit or a valley. Unlike a spike or a
 * shift, such a corner has two steps toward it on each side, the outer ones as large as the cut.
 */
function isCorner(cutM: number, innerStepsM: number[], outerStepsM: number[]): boolean {
  const isMonotonic = [...innerStepsM, ...outerStepsM].every((stepM) => stepM / cutM > 0);
  return isMonotonic && sum(outerStepsM) / cutM >= 1;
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
    const keepsAltitude =
      sample.stepSec >= MIN_SPARSE_STEP_SEC &&
      Math.abs(thirdM - averageM) > MAX_CORNER_CUT_M &&
      isCorner(
        thirdM - averageM,
        [thirdM - secondM, thirdM - fourthM],
        [secondM - firstM, fourthM - fifthM],
      );
    if (!keepsAltitude) sample.altM = averageM;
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
  samples.forEach(({ altM, isMoving }) => {
    if (!isMoving) return;
    const dropM = extremeAltM - altM;
    if (isDropping ? dropM > 0 : dropM >= MIN_DROP_M) {
      verticalM += dropM;
      isDropping = true;
      extremeAltM = altM;
    } else if (isDropping ? dropM <= -MIN_DROP_M : dropM < 0) {
      isDropping = false;
      extremeAltM = altM;
    }
  });
  return verticalM;
}
