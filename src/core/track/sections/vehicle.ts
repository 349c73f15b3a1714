import { extent, sum } from 'd3-array';

import { getDistanceM } from '@core/geo/distance';

import type { AreaIndex } from '../matching/areaIndex';
import { MATCH_RADIUS_M } from '../matching/lineIndex';
import { matchLift } from '../matching/matchLift';
import { getStepSpeedMs } from '../passes/speed';
import {
  getSpacedPositions,
  type IndexRange,
  mergeRanges,
  sliceSamples,
  splitByDistance,
} from '../sampleRanges';
import {
  getClimbM,
  getDurationSec,
  getLastSample,
  getPathLengthM,
  getSample,
  KMH_PER_MS,
  type Sample,
} from '../samples';

const ROAD_BLOCK_LENGTH_M = 200;
const MAX_ROAD_GRADIENT = 0.15;
const MIN_DRIVING_SPEED_MS = 30 / KMH_PER_MS;

const POWERED_LENGTH_M = 500;
const GRAVITY_MS2 = 9.81;
/** Lower bounds, for a racer in a tuck on hard snow. */
const MIN_SNOW_FRICTION = 0.02;
const MIN_AIR_DRAG_PER_M = 0.0015;

const LEVEL_ROAD_LENGTH_M = 1000;
const MAX_LEVEL_ROAD_RELIEF_M = 25;
const MIN_LEVEL_ROAD_STRAIGHTNESS = 0.4;
const MAX_SKATING_SPEED_MS = 18 / KMH_PER_MS;

const MIN_MOUNTAIN_ROAD_LENGTH_M = 3000;
/** Where pistes are mapped, being off them is further evidence, so less length is needed. */
const MIN_OFF_PISTE_ROAD_LENGTH_M = 1000;
const MAPPED_RADIUS_M = 2000;
const MAX_MOUNTAIN_ROAD_GRADIENT = 0.09;
const MAX_PISTE_SHARE = 0.5;

function isRoadBlock(block: readonly Sample[]): boolean {
  return (
    Math.abs(getClimbM(block)) <=
    MAX_ROAD_GRADIENT * Math.max(ROAD_BLOCK_LENGTH_M, getPathLengthM(block))
  );
}

/** True if friction and drag take more energy than the lost height and speed supply. */
function isPowered(samples: readonly Sample[]): boolean {
  const lengthM = getPathLengthM(samples);
  const speedMs = lengthM / getDurationSec(samples);
  if (lengthM < POWERED_LENGTH_M || speedMs < MIN_DRIVING_SPEED_MS) return false;
  const kineticEnergy =
    (getStepSpeedMs(getSample(samples, 0)) ** 2 - getStepSpeedMs(getLastSample(samples)) ** 2) / 2;
  const potentialEnergy = -GRAVITY_MS2 * getClimbM(samples);
  const resistance = MIN_SNOW_FRICTION * GRAVITY_MS2 + MIN_AIR_DRAG_PER_M * speedMs ** 2;
  return resistance * lengthM > kineticEnergy + potentialEnergy;
}

/** A slow drive: no skier keeps this speed for so long on level ground. */
function isLevelRoad(samples: readonly Sample[]): boolean {
  const lengthM = getPathLengthM(samples);
  if (lengthM < LEVEL_ROAD_LENGTH_M || Math.abs(getClimbM(samples)) > MAX_LEVEL_ROAD_RELIEF_M)
    return false;
  // Indoor positions also jump fast and far, but back and forth.
  const chordM = getDistanceM(getSample(samples, 0).point, getLastSample(samples).point);
  if (chordM < MIN_LEVEL_ROAD_STRAIGHTNESS * lengthM) return false;
  const [minAltM = 0, maxAltM = 0] = extent(samples, ({ altM }) => altM);
  const hasAltitudes = samples.every(({ point }) => point.altM);
  const movingSamples = samples.slice(1).filter(({ isMoving }) => isMoving);
  const speedMs =
    sum(movingSamples, ({ stepM }) => stepM) / sum(movingSamples, ({ stepSec }) => stepSec);
  return (
    hasAltitudes && maxAltM - minAltM <= MAX_LEVEL_ROAD_RELIEF_M && speedMs > MAX_SKATING_SPEED_MS
  );
}

/** A car rolling down a pass needs no power, but is faster for longer than a skier on that gradient. */
function isMountainRoad(samples: readonly Sample[], { pistes }: AreaIndex): boolean {
  const lengthM = getPathLengthM(samples);
  const isFast = lengthM / getDurationSec(samples) >= MIN_DRIVING_SPEED_MS;
  if (!isFast || Math.abs(getClimbM(samples)) >= MAX_MOUNTAIN_ROAD_GRADIENT * lengthM) return false;
  const isMapped = pistes.findNearbyLines(getSample(samples, 0).point, MAPPED_RADIUS_M).length > 0;
  return lengthM >= (isMapped ? MIN_OFF_PISTE_ROAD_LENGTH_M : MIN_MOUNTAIN_ROAD_LENGTH_M);
}

export function isOnPisteOrLift(samples: readonly Sample[], { pistes, lifts }: AreaIndex): boolean {
  const probes = getSpacedPositions(samples, ROAD_BLOCK_LENGTH_M);
  const pisteProbes = probes.filter(
    (probe) => pistes.findNearbyLines(probe, MATCH_RADIUS_M).length > 0,
  );
  return pisteProbes.length > MAX_PISTE_SHARE * probes.length || matchLift(samples, lifts) !== null;
}

function splitIntoBlocks(samples: readonly Sample[], lengthM: number): Sample[][] {
  return splitByDistance(samples, lengthM).map((range) => sliceSamples(samples, range));
}

/** True if the motion on `road` is evidence of a vehicle. */
export function isDrive(road: readonly Sample[], area: AreaIndex): boolean {
  const hasVehicleMotion =
    splitIntoBlocks(road, POWERED_LENGTH_M).some(isPowered) ||
    splitIntoBlocks(road, LEVEL_ROAD_LENGTH_M).some(isLevelRoad) ||
    isMountainRoad(road, area);
  return hasVehicleMotion && !isOnPisteOrLift(road, area);
}

/** Finds the parts of a movement that have the gradient of a road. */
export function findRoads(samples: readonly Sample[]): IndexRange[] {
  return mergeRanges(
    splitByDistance(samples, ROAD_BLOCK_LENGTH_M).filter((range) =>
      isRoadBlock(sliceSamples(samples, range)),
    ),
  );
}
