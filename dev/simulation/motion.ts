/** Each `simulate` function returns the true position for every second of one activity. */
import { cumsum, pairs, range } from 'd3-array';
import { scaleLinear } from 'd3-scale';

import {
  getDistanceM,
  getLineLengthM,
  METERS_PER_DEGREE_LAT,
  RADIANS_PER_DEGREE,
  toLatLon,
} from '@core/geo/distance';
import type { Coordinate3d } from '@core/geo/types';

import type { RandomGenerator } from './random';

const ACCELERATION_MS2 = 1.1;
const BRAKING_MS2 = 1.6;
const LOOK_AHEAD_M = 20;
const TURN_WAVELENGTH_M = 85;
const TURN_AMPLITUDE_M = 6;
const LONG_STOP_PROBABILITY = 0.12;

const getCruisingSpeedMs = scaleLinear([0, 0.12, 0.3, 0.6], [4, 7.5, 11.5, 8]).clamp(true);

type PathSampler = (distanceM: number) => Coordinate3d;

function createPathSampler(path: readonly Coordinate3d[]): PathSampler {
  const distancesM = cumsum([0].concat(pairs(path.map(toLatLon), getDistanceM)));
  const interpolateCoordinate = scaleLinear(distancesM, path).clamp(true);
  // The scale reuses its result array.
  return (distanceM) => [...interpolateCoordinate(distanceM)];
}

function getGradient(samplePath: PathSampler, distanceM: number): number {
  return (samplePath(distanceM)[2] - samplePath(distanceM + LOOK_AHEAD_M)[2]) / LOOK_AHEAD_M;
}

function getOffsetPosition(
  samplePath: PathSampler,
  distanceM: number,
  leftM: number,
): Coordinate3d {
  const [lon, lat, elevationM] = samplePath(distanceM);
  const [behindLon, behindLat] = samplePath(distanceM - LOOK_AHEAD_M);
  const [aheadLon, aheadLat] = samplePath(distanceM + LOOK_AHEAD_M);
  const lonScale = Math.cos(lat * RADIANS_PER_DEGREE);
  const angleRad = Math.atan2(aheadLat - behindLat, (aheadLon - behindLon) * lonScale);
  const leftDeg = leftM / METERS_PER_DEGREE_LAT;
  return [
    lon - (leftDeg * Math.sin(angleRad)) / lonScale,
    lat + leftDeg * Math.cos(angleRad),
    elevationM,
  ];
}

/** Turns of varying width that narrow to the center line at both ends of the descent. */
function getTurnOffsetM(distanceM: number, lengthM: number, phaseRad: number): number {
  const taper = Math.min(TURN_WAVELENGTH_M, distanceM, lengthM - distanceM) / TURN_WAVELENGTH_M;
  const turnRad = phaseRad + (2 * Math.PI * distanceM) / TURN_WAVELENGTH_M;
  return TURN_AMPLITUDE_M * taper * Math.sin(turnRad) * (1 + 0.4 * Math.sin(turnRad / 4.3));
}

export function simulateStop(position: Coordinate3d, durationSec: number): Coordinate3d[] {
  return range(durationSec).map(() => position);
}

export function simulateSteadyMotion(
  path: readonly Coordinate3d[],
  durationSec: number,
): Coordinate3d[] {
  const samplePath = createPathSampler(path);
  const speedMs = getLineLengthM(path) / durationSec;
  return range(durationSec).map((second) => samplePath((second + 1) * speedMs));
}

/** Starts and ends at rest. `speedFactor` scales the speed that suits each gradient. */
export function simulateDescent(
  path: readonly Coordinate3d[],
  speedFactor: number,
  random: RandomGenerator,
): Coordinate3d[] {
  const samplePath = createPathSampler(path);
  const lengthM = getLineLengthM(path);
  const phaseRad = random.getNumber(0, 100);
  const positions: Coordinate3d[] = [];
  let distanceM = 0;

  while (distanceM < lengthM) {
    const stopDistanceM = Math.min(lengthM, distanceM + random.getNumber(350, 1400));
    const sectionSpeedFactor = speedFactor * random.getNumber(0.65, 1.25);
    let speedMs = 0;
    let position = samplePath(distanceM);
    while (distanceM < stopDistanceM) {
      const variation = 1 + 0.2 * Math.sin(phaseRad + positions.length / 7);
      const cruisingSpeedMs = getCruisingSpeedMs(getGradient(samplePath, distanceM));
      speedMs = Math.min(
        Math.max(cruisingSpeedMs * sectionSpeedFactor * variation, speedMs - BRAKING_MS2),
        speedMs + ACCELERATION_MS2,
        Math.sqrt(2 * BRAKING_MS2 * (stopDistanceM - distanceM)),
      );
      distanceM = Math.min(stopDistanceM, distanceM + speedMs);
      const leftM = getTurnOffsetM(distanceM, lengthM, phaseRad);
      position = getOffsetPosition(samplePath, distanceM, leftM);
      positions.push(position);
    }
    const isLongStop = random.getBoolean(LONG_STOP_PROBABILITY);
    const stopSec = isLongStop ? random.getNumber(90, 300) : random.getNumber(8, 40);
    positions.push(...simulateStop(position, stopSec));
  }
  return positions;
}
