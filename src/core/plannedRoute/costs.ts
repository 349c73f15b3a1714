/** Search costs are seconds at the default pace, plus penalties for what skiers avoid. */
import type { DirectedLine } from './directedLine';
import { isSamePiste } from './mergeSteps';
import { getPlanarDistanceM } from './projection';
import type { PlanarPoint } from './projection';
import { getDropM } from './stepGeometry';
import { DEFAULT_PACE, estimateDurationSec, LIFT_WAIT_SEC, WALKING_SPEED_MS } from './timing';
import type { Transfer } from './transfers';

const LINE_CHANGE_COST = 45;
const WALKING_COST_FACTOR = 2;
const UNGROOMED_COST_FACTOR = 2;
const COST_PER_METER_CLIMBED = 15;
const COST_PER_METER_RIDDEN_DOWN = 4;
const COST_PER_METER_SKIPPED = 0.5;
const MISSED_DESTINATION_COST = 3600;

export function getTravelCost(line: DirectedLine, lengthM: number): number {
  const durationSec = estimateDurationSec(line.feature, lengthM, DEFAULT_PACE);
  if (line.feature.kind === 'lift') {
    return LIFT_WAIT_SEC + durationSec + Math.max(0, getDropM(line)) * COST_PER_METER_RIDDEN_DOWN;
  }
  return line.feature.isUngroomed ? durationSec * UNGROOMED_COST_FACTOR : durationSec;
}

export function getWalkingCost(from: PlanarPoint, to: PlanarPoint): number {
  return (
    (getPlanarDistanceM(from, to) / WALKING_SPEED_MS) * WALKING_COST_FACTOR +
    Math.max(0, to.elevationM - from.elevationM) * COST_PER_METER_CLIMBED
  );
}

export function getTransferCost({ from, to }: Transfer): number {
  const changeCost = isSamePiste(from.line.feature, to.line.feature) ? 0 : LINE_CHANGE_COST;
  return changeCost + getWalkingCost(from, to);
}

/** The cost of omitting `lengthM` of a piste that the user selected. */
export function getSkippingCost(lengthM: number): number {
  return lengthM * COST_PER_METER_SKIPPED;
}

/** The cost of joining a destination piste below its top. Half of it outweighs several lifts. */
export function getLateEntryCost(line: DirectedLine, offsetM: number): number {
  return (MISSED_DESTINATION_COST * offsetM) / line.end.offsetM;
}
