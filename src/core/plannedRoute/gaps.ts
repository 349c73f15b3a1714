import { least, rollup } from 'd3-array';

import { DIFFICULTIES } from '@core/area/types';

import type { LinePosition } from './directedLine';
import type { FeatureKind } from './featureRules';
import { getPlanarDistanceM } from './projection';
import type { PlanarPoint } from './projection';
import { getCoordinate, getGapM } from './stepGeometry';
import type { RouteStep } from './types';

interface GapLimits {
  distanceM: number;
  riseM: number;
  /** Prevents a gap from bypassing a steep piste or crossing a cliff. */
  dropM: number;
}

export const STATION_GAP_LIMITS: GapLimits = { distanceM: 150, riseM: 10, dropM: 25 };
const STATION_TO_STATION_GAP_LIMITS: GapLimits = { ...STATION_GAP_LIMITS, distanceM: 250 };
const PISTE_GAP_LIMITS: GapLimits = { distanceM: 40, riseM: 3, dropM: 10 };
const MAX_EASY_GRADIENT = 0.25;
/** Covers the difference between projected and spherical distances. */
const CONNECTION_TOLERANCE_M = 2;

export function getGapLimits(fromKind: FeatureKind, toKind: FeatureKind): GapLimits {
  if (fromKind !== toKind) {
    return STATION_GAP_LIMITS;
  }
  return fromKind === 'lift' ? STATION_TO_STATION_GAP_LIMITS : PISTE_GAP_LIMITS;
}

export function isPassableElevationChange(from: LinePosition, to: LinePosition): boolean {
  const limits = getGapLimits(from.line.feature.kind, to.line.feature.kind);
  const riseM = to.elevationM - from.elevationM;
  return riseM <= limits.riseM && -riseM <= limits.dropM;
}

export function isPassableGap(from: LinePosition, to: LinePosition): boolean {
  return (
    getPlanarDistanceM(from, to) <=
      getGapLimits(from.line.feature.kind, to.line.feature.kind).distanceM &&
    isPassableElevationChange(from, to)
  );
}

/** A steep gap counts as an intermediate piste, so that it is no shortcut for a beginner. */
export function getGapDifficultyRank(from: PlanarPoint, to: PlanarPoint): number {
  const maxEasyDropM = Math.max(
    PISTE_GAP_LIMITS.dropM,
    getPlanarDistanceM(from, to) * MAX_EASY_GRADIENT,
  );
  return from.elevationM - to.elevationM > maxEasyDropM ? DIFFICULTIES.indexOf('intermediate') : 0;
}

/** Uses only the steps' own geometry, so it needs no map data. */
export function areStepsConnected(previous: RouteStep, next: RouteStep): boolean {
  const limits = getGapLimits(previous.feature.kind, next.feature.kind);
  const riseM = getCoordinate(next, 0)[2] - getCoordinate(previous, -1)[2];
  const excessM = Math.max(
    getGapM(previous, next) - limits.distanceM,
    riseM - limits.riseM,
    -riseM - limits.dropM,
  );
  return excessM <= CONNECTION_TOLERANCE_M;
}

export function selectNearestPerLine(
  positions: readonly LinePosition[],
  point: PlanarPoint,
): LinePosition[] {
  const nearestByLine = rollup(
    positions,
    (linePositions) => least(linePositions, (position) => getPlanarDistanceM(point, position)),
    ({ line }) => line,
  );
  return [...nearestByLine.values()].filter((position) => position !== undefined);
}
