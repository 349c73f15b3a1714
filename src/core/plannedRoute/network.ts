import { mean, pairs } from 'd3-array';
import createGraph from 'ngraph.graph';
import type { Graph } from 'ngraph.graph';

import { isLineFeature } from '@core/area/features';
import type { LineFeature, MapFeature, MapFeatureProperties } from '@core/area/types';

import { getTransferCost, getTravelCost } from './costs';
import { buildDirectedLine, OFFSET_TOLERANCE_M, offsetBisector } from './directedLine';
import type { DirectedLine, LinePosition } from './directedLine';
import { getDirectedSteps } from './featureRules';
import { getGapDifficultyRank, selectNearestPerLine } from './gaps';
import { isSamePiste } from './mergeSteps';
import { createProjection } from './projection';
import type { PlanarPoint, Projection } from './projection';
import { buildSegmentIndex } from './segmentIndex';
import type { SegmentIndex } from './segmentIndex';
import { getCoordinate } from './stepGeometry';
import { findTransfers } from './transfers';
import type { Transfer } from './transfers';

export interface NetworkNode {
  id: number;
  line: DirectedLine;
  offsetM: number;
}

interface NetworkLink {
  cost: number;
  difficultyRank: number;
  isDragLift: boolean;
}

/** The routing graph of one area. It is independent of the skier's level and pace. */
export interface RouteNetwork {
  /** Node data is null only for the source and sink that a search adds temporarily. */
  graph: Graph<NetworkNode | null, NetworkLink>;
  /** Each list is ordered by `offsetM`. */
  nodesByLine: Map<DirectedLine, NetworkNode[]>;
  featuresById: Map<string, LineFeature>;
  index: SegmentIndex;
  project: Projection;
}

/** Links two nodes of one line, unless the line climbs between them. */
export function addTravelLink({ graph }: RouteNetwork, from: NetworkNode, to: NetworkNode): void {
  const lengthM = to.offsetM - from.offsetM;
  if (lengthM <= OFFSET_TOLERANCE_M) {
    graph.addLink(from.id, to.id, { cost: 0, difficultyRank: 0, isDragLift: false });
    return;
  }
  const isUphill = from.line.climbs.some(
    ({ startOffsetM, endOffsetM }) =>
      Math.min(endOffsetM, to.offsetM) - Math.max(startOffsetM, from.offsetM) > OFFSET_TOLERANCE_M,
  );
  if (!isUphill) {
    const { difficultyRank, isDragLift } = from.line;
    const cost = getTravelCost(from.line, lengthM);
    graph.addLink(from.id, to.id, { cost, difficultyRank, isDragLift });
  }
}

export function addNode({ graph }: RouteNetwork, { line, offsetM }: LinePosition): NetworkNode {
  const node = { id: graph.getNodeCount(), line, offsetM };
  graph.addNode(node.id, node);
  return node;
}

function getOrAddNode(network: RouteNetwork, position: LinePosition): NetworkNode {
  const nodes = network.nodesByLine.get(position.line) ?? [];
  const index = offsetBisector.left(nodes, position.offsetM - OFFSET_TOLERANCE_M);
  const existingNode = nodes[index];
  if (existingNode !== undefined && existingNode.offsetM <= position.offsetM + OFFSET_TOLERANCE_M) {
    return existingNode;
  }
  const node = addNode(network, position);
  nodes.splice(index, 0, node);
  network.nodesByLine.set(position.line, nodes);
  return node;
}

function addTransferLink(network: RouteNetwork, transfer: Transfer): void {
  const { from, to } = transfer;
  network.graph.addLink(getOrAddNode(network, from).id, getOrAddNode(network, to).id, {
    cost: getTransferCost(transfer),
    difficultyRank: Math.max(from.line.difficultyRank, getGapDifficultyRank(from, to)),
    isDragLift: false,
  });
}

/** Returns the positions at `point` of the lines that are part of the same piste as `feature`. */
export function findMatchingPositions(
  { index }: RouteNetwork,
  feature: MapFeatureProperties,
  point: PlanarPoint,
): LinePosition[] {
  const positions = index
    .findPositions(point, OFFSET_TOLERANCE_M)
    .filter(({ line }) => isSamePiste(line.feature, feature));
  return selectNearestPerLine(positions, point);
}

export function buildRouteNetwork(features: readonly MapFeature[]): RouteNetwork {
  const lineFeatures = features.filter(isLineFeature);
  const steps = lineFeatures.flatMap(getDirectedSteps);
  const project = createProjection(mean(steps, (step) => getCoordinate(step, 0)[1]) ?? 0);
  const lines = steps.map((step) => buildDirectedLine(step, project));
  const network: RouteNetwork = {
    graph: createGraph(),
    nodesByLine: new Map(),
    featuresById: new Map(lineFeatures.map((feature) => [feature.properties.id, feature])),
    index: buildSegmentIndex(lines),
    project,
  };

  for (const transfer of findTransfers(lines, network.index)) {
    addTransferLink(network, transfer);
  }
  for (const nodes of network.nodesByLine.values()) {
    pairs(nodes).forEach(([from, to]) => addTravelLink(network, from, to));
  }
  return network;
}
