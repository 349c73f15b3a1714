import { findStepRanges, type IndexRange } from '../sampleRanges';
import { getLastSample, getSample, LONG_STEP_SEC, type Sample } from '../samples';

/** Across a longer gap the skier may have done anything: it ends a run and adds no moving time. */
export const LONG_GAP_SEC = 300;

function findLongSteps(
  samples: readonly Sample[],
  predicate: (sample: Sample) => boolean = () => true,
): IndexRange[] {
  if (getLastSample(samples).longStepCount === getSample(samples, 0).longStepCount) return [];
  return findStepRanges(samples, (sample) => sample.stepSec > LONG_STEP_SEC && predicate(sample));
}

export function findLongGaps(samples: readonly Sample[]): IndexRange[] {
  return findLongSteps(samples, ({ stepSec }) => stepSec > LONG_GAP_SEC);
}

/** Other apps store no points during a stop, so a few minutes without movement are not a gap. */
export function findSignalGaps(samples: readonly Sample[]): IndexRange[] {
  return findLongSteps(samples, ({ isMoving, stepSec }) => isMoving || stepSec > LONG_GAP_SEC);
}
