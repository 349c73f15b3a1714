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

/** A car rolling down a pass needs no power, but is faster for longer than a skier on that gradient. */
function isMountainRoad(samples: readonly Sample[], { pistes }: AreaIndex): boolean {
  const lengthM = getPathLengthM(samples);
  const isFast = lengthM / getDurationSec(samples) >= MIN_DRIVING_SPEED_MS;
  if (!isFast || Math.abs(getClimbM(samples)) >= MAX_MOUNTAIN_ROAD_GRADIENT * lengthM) return false;
  const isMapped = pistes.findNearbyLines(getSample(samples, 0).point, MAPPED_RADIUS_M).length > 0;
  return lengthM >= (isMapped ? MIN_OFF_PISTE_ROAD_LENGTH_M : MIN_MOUNTAIN_ROAD_LENGTH_M);
}

function isOnPisteOrLift(samples: readonly Sample[], { pistes, lifts }: AreaIndex): boolean {
  const probes = getSpacedPositions(samples, ROAD_BLOCK_LENGTH_M);
  const pisteProbes = probes.filter(
    (probe) => pistes.findNearbyLines(probe, MATCH_RADIUS_M).length > 0,
  );
  return pisteProbes.length > MAX_PISTE_SHARE * probes.length || matchLift(samples, lifts) !== null;
}

function isDrive(samples: readonly Sample[], area: AreaIndex): boolean {
  const hasPoweredPart = splitByDistance(samples, POWERED_LENGTH_M).some((range) =>
    isPowered(sliceSamples(samples, range)),
  );
  return (hasPoweredPart || isMountainRoad(samples, area)) && !isOnPisteOrLift(samples, area);
}

/** Finds the drives between two rests. A drive extends as far as the gradient is that of a road. */
export function findDrives(samples: readonly Sample[], area: AreaIndex): IndexRange[] {
  const roadBlocks = splitByDistance(samples, ROAD_BLOCK_LENGTH_M).filter((range) =>
    isRoadBlock(sliceSamples(samples, range)),
  );
  return mergeRanges(roadBlocks).filter((range) => isDrive(sliceSamples(samples, range), area));
}
