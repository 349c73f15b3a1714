import { median, sum } from 'd3-array';

import type { LiftType, LineFeature } from '@core/area/types';
import { getDistanceM, toLatLon } from '@core/geo/distance';

import { getDistanceToLineM, type LineIndex, MATCH_RADIUS_M } from '../matching/lineIndex';
import {
  findStepRanges,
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
  type Sample,
} from '../samples';

/** The lifts that carry passengers down, with the top speed of each type. */
const MAX_LIFT_SPEEDS_MS: Partial<Record<LiftType, number>> = {
  chair_lift: 6.5,
  mixed_lift: 7,
  gondola: 9,
  cable_car: 13,
  funicular: 14,
  railway: 14,
};

const PROBE_SPACING_M = 100;
const MIN_RIDE_LENGTH_M = 200;
const STATION_RADIUS_M = 100;
/** A ride this long need not start at a station, where the roof often blocks the signal. */
const LONG_RIDE_LENGTH_M = 1000;

const BLOCK_LENGTH_M = 60;
const MIN_STRAIGHTNESS = 0.97;
const MAX_SPEED_DEVIATION = 0.25;
const MIN_CABLE_SHARE = 0.7;
/** Reception in a cabin is poor, and few pistes stay under a lift for `LONG_RIDE_LENGTH_M`. */
const MIN_LONG_RIDE_CABLE_SHARE = 0.5;

/** A cable moves in a straight line at one speed; a skier turns, brakes and accelerates. */
function hasCableMotion(samples: readonly Sample[], maxSpeedMs: number): boolean {
  const blocks = splitByDistance(samples, BLOCK_LENGTH_M).map((range) => {
    const block = sliceSamples(samples, range);
    const chordM = getDistanceM(getSample(block, 0).point, getLastSample(block).point);
    const verticalM = Math.abs(getClimbM(block));
    return {
      verticalM,
      // Along the cable: the horizontal speed varies with the gradient.
      speedMs: Math.hypot(chordM, verticalM) / getDurationSec(block),
      straightness: chordM / getPathLengthM(block),
    };
  });
  const cableSpeedMs = median(blocks, ({ speedMs }) => speedMs) ?? 0;
  const cableBlocks = blocks.filter(
    ({ speedMs, straightness }) =>
      straightness >= MIN_STRAIGHTNESS &&
      Math.abs(speedMs - cableSpeedMs) <= MAX_SPEED_DEVIATION * cableSpeedMs,
  );
  const cableShare =
    sum(cableBlocks, (block) => block.verticalM) / sum(blocks, (block) => block.verticalM);
  const isLong = getPathLengthM(samples) >= LONG_RIDE_LENGTH_M;
  return (
    cableSpeedMs <= maxSpeedMs &&
    cableShare >= (isLong ? MIN_LONG_RIDE_CABLE_SHARE : MIN_CABLE_SHARE)
  );
}

/** A passenger boards at a station, whereas a piste can join the lift's line anywhere. */
function hasRideExtent(samples: readonly Sample[], lift: LineFeature): boolean {
  const start = getSample(samples, 0).point;
  const { coordinates } = lift.geometry;
  const startsAtStation = [...coordinates.slice(0, 1), ...coordinates.slice(-1)].some(
    (station) => getDistanceM(start, toLatLon(station)) <= STATION_RADIUS_M,
  );
  const lengthM = getDistanceM(start, getLastSample(samples).point);
  return lengthM >= (startsAtStation ? MIN_RIDE_LENGTH_M : LONG_RIDE_LENGTH_M);
}

function findRides(descent: readonly Sample[], lift: LineFeature): IndexRange[] {
  const maxSpeedMs = MAX_LIFT_SPEEDS_MS[lift.properties.liftType ?? 'gondola'];
  if (maxSpeedMs === undefined) return [];
  const rangesOnLine = findStepRanges(
    descent,
    ({ point }) => getDistanceToLineM(point, lift) <= MATCH_RADIUS_M,
  );
  return rangesOnLine.filter((range) => {
    const samples = sliceSamples(descent, range);
    return hasRideExtent(samples, lift) && hasCableMotion(samples, maxSpeedMs);
  });
}

/** Finds the parts of a descent that match both a mapped lift's line and a cable's motion. */
export function findLiftDownRides(descent: readonly Sample[], lifts: LineIndex): IndexRange[] {
  if (lifts.isEmpty) return [];
  const nearbyLifts = getSpacedPositions(descent, PROBE_SPACING_M)
    .flatMap((probe) => lifts.findNearbyLines(probe, MATCH_RADIUS_M))
    .map(({ line }) => line);
  return mergeRanges([...new Set(nearbyLifts)].flatMap((lift) => findRides(descent, lift)));
}
