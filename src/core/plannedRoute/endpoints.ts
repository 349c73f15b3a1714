import { least } from 'd3-array';

import type { LatLon } from '@core/geo/types';

import { getLateEntryCost, getSkippingCost, getTransferCost, getWalkingCost } from './costs';
import { sampleLine } from './directedLine';
import type { DirectedLine, LinePosition } from './directedLine';
import {
  getGapDifficultyRank,
  getGapLimits,
  isPassableElevationChange,
  selectNearestPerLine,
  STATION_GAP_LIMITS,
} from './gaps';
import { findMatchingPositions } from './network';
import type { RouteNetwork } from './network';
import { getPlanarDistanceM } from './projection';
import type { Endpoint } from './search';
import { MIN_PISTE_STEP_LENGTH_M } from './stepGeometry';
import { findEntryTransfers, findExitTransfers } from './transfers';

/** The maximum distance from a start or a destination to the nearest piste or lift station. */
const MAX_ACCESS_DISTANCE_M = 500;
/** The number of equal parts in which a search can skip a selected piste. */
const SAMPLE_INTERVAL_COUNT = 20;

type EndpointRole = 'start' | 'end';

interface LineEndpoint extends Endpoint {
  selectedLine: DirectedLine;
  /** Where `selectedLine` is left or joined. */
  offsetM: number;
}

/** Returns one endpoint per line that is within the gap limits of `anchor` plus `extraDistanceM`. */
function findNearbyEndpoints(
  { index }: RouteNetwork,
  anchor: LinePosition,
  role: EndpointRole,
  extraDistanceM: number,
): Endpoint[] {
  const orderPositions = (position: LinePosition): [LinePosition, LinePosition] =>
    role === 'start' ? [anchor, position] : [position, anchor];
  const positions = index
    .findPositions(anchor, STATION_GAP_LIMITS.distanceM + extraDistanceM)
    .filter((position) => {
      const limits = getGapLimits(anchor.line.feature.kind, position.line.feature.kind);
      return (
        getPlanarDistanceM(anchor, position) <= limits.distanceM + extraDistanceM &&
        isPassableElevationChange(...orderPositions(position))
      );
    });
  return selectNearestPerLine(positions, anchor).map((position) => ({
    position,
    cost: getWalkingCost(...orderPositions(position)),
    difficultyRank: getGapDifficultyRank(...orderPositions(position)),
  }));
}

/** Returns an empty list when no piste or station is within `MAX_ACCESS_DISTANCE_M`. */
export function findPointEndpoints(
  network: RouteNetwork,
  { lat, lon }: LatLon,
  role: EndpointRole,
): Endpoint[] {
  const point = network.project([lon, lat, 0]);
  const nearest = least(network.index.findPositions(point, MAX_ACCESS_DISTANCE_M), (position) =>
    getPlanarDistanceM(point, position),
  );
  if (nearest === undefined) {
    return [];
  }
  // The point has no elevation, so it takes that of the nearest line. The farther away that line
  // is, the more likely another is as convenient.
  const anchor = { ...nearest, x: point.x, y: point.y };
  const extraDistanceM = Math.min(2 * getPlanarDistanceM(point, nearest), MAX_ACCESS_DISTANCE_M);
  return findNearbyEndpoints(network, anchor, role, extraDistanceM);
}

/**
 * Returns the endpoints of a search that starts by leaving `line` or ends by joining it. `line` is
 * matched to the network by geometry, so it can come from an older version of the map.
 */
export function findLineEndpoints(
  network: RouteNetwork,
  line: DirectedLine,
  role: EndpointRole,
): LineEndpoint[] {
  const [terminal, opposite] = role === 'start' ? [line.end, line.start] : [line.start, line.end];
  const findTerminalTransfers = role === 'start' ? findExitTransfers : findEntryTransfers;
  const transfers = findTerminalTransfers(line, network.index, ['piste', 'lift']);
  const terminalEndpoints = transfers.map((transfer) => ({
    position: role === 'start' ? transfer.to : transfer.from,
    cost: getTransferCost(transfer),
    difficultyRank: getGapDifficultyRank(transfer.from, transfer.to),
    offsetM: terminal.offsetM,
  }));
  const midwayEndpoints = sampleLine(line, SAMPLE_INTERVAL_COUNT, network.project)
    .filter(({ offsetM }) => Math.abs(offsetM - opposite.offsetM) > MIN_PISTE_STEP_LENGTH_M)
    .flatMap((vertex) =>
      findMatchingPositions(network, line.feature, vertex).map((position) => ({
        position,
        cost:
          role === 'start'
            ? getSkippingCost(terminal.offsetM - vertex.offsetM)
            : getLateEntryCost(line, vertex.offsetM),
        difficultyRank: 0,
        offsetM: vertex.offsetM,
      })),
    );
  return [...terminalEndpoints, ...midwayEndpoints].map((endpoint) => ({
    ...endpoint,
    selectedLine: line,
  }));
}
