import { MIN_DROP_M } from '../passes/altitude';
import { getStepSpeedMs } from '../passes/speed';
import { type IndexRange } from '../sampleRanges';
import { getClimbM, getDurationSec, getSample, type Sample } from '../samples';

const MAX_CLIMB_IN_RUN_M = 10;
const MIN_RUN_SEC = 30;
const MIN_RUN_VERTICAL_M = 20;
const MIN_LIFT_SEC = 30;

const MIN_GLIDING_SPEED_MS = 2;
const MAX_ALTITUDE_DRIFT_M_PER_SEC = 0.2;

function isGliding(sample: Sample): boolean {
  const receiverSpeedMs = sample.point.speedMs ?? 0;
  const speedMs = receiverSpeedMs > 0 ? receiverSpeedMs : getStepSpeedMs(sample);
  return sample.isMoving && speedMs >= MIN_GLIDING_SPEED_MS;
}

/**
 * On a walk across a summit the highest altitude is an error's peak. Before the first glide, a loss
 * of height that is slower than altitude drift therefore does not start the descent.
 */
function trimLevelWalk(samples: readonly Sample[], descent: IndexRange): IndexRange {
  let { startIndex } = descent;
  for (let index = startIndex + 1; index < descent.endIndex; index += 1) {
    const sample = getSample(samples, index);
    if (isGliding(sample)) break;
    const walk = [getSample(samples, startIndex), sample];
    if (-getClimbM(walk) <= MAX_ALTITUDE_DRIFT_M_PER_SEC * getDurationSec(walk)) startIndex = index;
  }
  return { ...descent, startIndex };
}

/** Returns the end of the level run-out that follows the lowest point of a descent. */
function findRunOutEndIndex(samples: readonly Sample[], bottomIndex: number): number {
  const maxAltM = getSample(samples, bottomIndex).altM + MIN_DROP_M;
  for (let index = bottomIndex + 1; index < samples.length; index += 1) {
    const { altM, isMoving } = getSample(samples, index);
    if (!isMoving || altM >= maxAltM) return index - 1;
  }
  return samples.length - 1;
}

/**
 * Finds the descents between two rests. Each extends from its summit to a climb of more than 10 m
 * or to the last sample, and includes the level glides at its ends.
 */
export function findDescents(samples: readonly Sample[]): IndexRange[] {
  const descents: IndexRange[] = [];
  let summitIndex = 0;
  let bottomIndex = 0;
  // The altitude at the later of the two indexes.
  let extremeAltM = -Infinity;
  samples.forEach(({ altM, isMoving }, index) => {
    if (bottomIndex <= summitIndex) {
      const isWaitingAtSummit = !isMoving && summitIndex === index - 1;
      if (altM >= extremeAltM || isWaitingAtSummit) summitIndex = index;
      else if (extremeAltM - altM > MAX_CLIMB_IN_RUN_M) bottomIndex = index;
    } else if (isMoving && altM < extremeAltM) {
      bottomIndex = index;
    } else if (isMoving && altM - extremeAltM > MAX_CLIMB_IN_RUN_M) {
      descents.push({
        startIndex: summitIndex,
        endIndex: findRunOutEndIndex(samples, bottomIndex),
      });
      summitIndex = index;
    }
    if (index === summitIndex || index === bottomIndex) extremeAltM = altM;
  });
  if (bottomIndex > summitIndex)
    descents.push({ startIndex: summitIndex, endIndex: samples.length - 1 });
  const [first] = descents;
  if (first && getClimbM(samples.slice(0, first.startIndex + 1)) < MIN_DROP_M) first.startIndex = 0;
  return descents.map((descent) => trimLevelWalk(samples, descent));
}

function getHighestSample(samples: readonly Sample[]): Sample {
  return samples.reduce((highest, sample) => (sample.altM >= highest.altM ? sample : highest));
}

function getLowestSample(samples: readonly Sample[]): Sample {
  return samples.reduce((lowest, sample) => (sample.altM < lowest.altM ? sample : lowest));
}

/** Judges the part from the highest to the lowest point: level ground does not make a descent last. */
export function isRun(descent: readonly Sample[]): boolean {
  const drop = [getHighestSample(descent), getLowestSample(descent)];
  return getDurationSec(drop) >= MIN_RUN_SEC && -getClimbM(drop) >= MIN_RUN_VERTICAL_M;
}

export function isLiftRide(samples: readonly Sample[]): boolean {
  return getDurationSec(samples) >= MIN_LIFT_SEC && getClimbM(samples) > MAX_CLIMB_IN_RUN_M;
}
