import { getSample, type Sample } from '../samples';

const MAX_TERRAIN_GRADIENT = 1.5;
const MAX_ALTITUDE_ERROR_M = 20;

const MIN_OFFSET_M = 14;
const MAX_OFFSET_SAMPLE_COUNT = 5;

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

function getStepClimbM(samples: readonly Sample[], index: number): number {
  return getSample(samples, index).altM - getSample(samples, Math.max(0, index - 1)).altM;
}

/**
 * Some phones offset a few altitudes by about 20 m. Given the sudden step that may end such an
 * offset, returns the index of the sudden opposite step that started it, else `endIndex`.
 */
function findOffsetStartIndex(samples: readonly Sample[], endIndex: number): number {
  const isSudden = (index: number): boolean =>
    Math.abs(getStepClimbM(samples, index)) >= MIN_OFFSET_M;
  for (
    let index = endIndex - 1;
    index >= Math.max(1, endIndex - MAX_OFFSET_SAMPLE_COUNT);
    index -= 1
  ) {
    if (!isSudden(index)) continue;
    const isOpposite = getStepClimbM(samples, index) * getStepClimbM(samples, endIndex) < 0;
    return isOpposite && !isSudden(index - 1) ? index : endIndex;
  }
  return endIndex;
}

/**
 * Interpolates the altitudes that are missing (null or 0.0), that no slope could reach from the
 * previous one, or that are briefly offset.
 */
export function repairAltitudes(samples: readonly Sample[], fallbackAltM: number): void {
  let validIndex = -1;
  let validAltM: number | undefined;
  samples.forEach((sample, index) => {
    const { altM } = sample;
    if (!altM) return;
    const changeM = Math.abs(altM - (validAltM ?? altM));
    if (changeM >= MIN_OFFSET_M) {
      const distanceM = sample.pathM - getSample(samples, validIndex).pathM;
      if (changeM > MAX_ALTITUDE_ERROR_M + MAX_TERRAIN_GRADIENT * distanceM) return;
      if (validIndex === index - 1) validIndex = findOffsetStartIndex(samples, index) - 1;
    }
    if (validIndex < index - 1) interpolateAltitudes(samples, validIndex, index, fallbackAltM);
    validIndex = index;
    validAltM = altM;
  });
  interpolateAltitudes(samples, validIndex, samples.length, fallbackAltM);
}
