import { getSample, KMH_PER_MS, type Sample } from '../samples';
import { MAX_SPEED_MS } from './filter';

const AVERAGE_WINDOW_SEC = 3;
/** A receiver's speed this far above both neighbors is a spike, however far apart the fixes are. */
const MAX_EXCESS_SPEED_MS = 5;

/** A position error spoils up to two steps, which the median of five ignores. */
const MEDIAN_RADIUS = 2;

export function toRoundedKmh(speedMs: number): number {
  return Math.round(speedMs * KMH_PER_MS * 10) / 10;
}

/** Returns null for a missing speed, and for a spike above both neighbors. */
function getReceiverSpeedMs(samples: readonly Sample[], index: number): number | null {
  const { speedMs } = getSample(samples, index).point;
  if (!speedMs || speedMs < 0 || speedMs > MAX_SPEED_MS) return null;
  const minNeighborSpeedMs = speedMs - MAX_EXCESS_SPEED_MS;
  const isPlausible =
    index === 0 ||
    (samples[index - 1]?.point.speedMs ?? 0) >= minNeighborSpeedMs ||
    (samples[index + 1]?.point.speedMs ?? 0) >= minNeighborSpeedMs;
  return isPlausible ? speedMs : null;
}

export function getStepSpeedMs(sample: Sample | undefined): number {
  return sample?.isMoving ? sample.stepM / sample.stepSec : 0;
}

function getPositionSpeedMs(samples: readonly Sample[], index: number): number {
  const speedsMs: number[] = [];
  for (let offset = -MEDIAN_RADIUS; offset <= MEDIAN_RADIUS; offset += 1) {
    speedsMs.push(getStepSpeedMs(samples[index + offset]));
  }
  return speedsMs.sort((first, second) => first - second)[MEDIAN_RADIUS] ?? 0;
}

/** Returns the speed at each sample: the time-weighted mean of the 3 s before it. */
export function getAverageSpeedsMs(samples: readonly Sample[]): number[] {
  const speedsMs: number[] = [];
  return samples.map(({ isMoving }, endIndex) => {
    speedsMs.push(
      isMoving
        ? (getReceiverSpeedMs(samples, endIndex) ?? getPositionSpeedMs(samples, endIndex))
        : 0,
    );
    if (!isMoving) return 0;
    let remainingSec = AVERAGE_WINDOW_SEC;
    let distanceM = 0;
    for (let index = endIndex; index > 0 && remainingSec > 0; index -= 1) {
      const stepSec = samples[index]?.stepSec ?? 0;
      distanceM += (speedsMs[index] ?? 0) * (stepSec < remainingSec ? stepSec : remainingSec);
      remainingSec -= stepSec;
    }
    return distanceM / AVERAGE_WINDOW_SEC;
  });
}
