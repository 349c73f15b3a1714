import { cross } from 'd3-array';
import type { NodeId } from 'ngraph.graph';
import { nba } from 'ngraph.path';

import { DIFFICULTIES } from '@core/area/types';
import type { Difficulty } from '@core/area/types';

import { OFFSET_TOLERANCE_M, offsetBisector, sliceLine } from './directedLine';
import type { LinePosition } from './directedLine';
import { addNode, addTravelLink } from './network';
import type { NetworkNode, RouteNetwork } from './network';
import type { RouteStep } from './types';

export interface RouteOptions {
  maxDifficulty: Difficulty;
  avoidDragLifts: boolean;
}

export interface NoRoute {
  status: 'noRoute';
  /**
   * The smallest changes to the options that give a route: harder pistes, drag lifts, or both when
   * neither is enough. Empty when no options give one.
   */
  alternatives: RouteAlternative[];
}

export interface RouteAlternative {
  change: 'harderPistes' | 'dragLifts' | 'harderPistesAndDragLifts';
  options: RouteOptions;
}

/** A candidate start or end of a search. */
export interface Endpoint {
  position: LinePosition;
  cost: number;
  difficultyRank: number;
}

interface Path<Start, End> {
  status: 'found';
  start: Start;
  end: End;
  /** One step per line, unmerged. A piste step can have zero length. */
  steps: RouteStep[];
}

const SOURCE_ID = -1;
const SINK_ID = -2;

function attachEndpoint(network: RouteNetwork, { position }: Endpoint): NetworkNode {
  const node = addNode(network, position);
  const lineNodes = network.nodesByLine.get(position.line) ?? [];
  const previous =
    lineNodes[offsetBisector.right(lineNodes, position.offsetM + OFFSET_TOLERANCE_M) - 1];
  const next = lineNodes[offsetBisector.left(lineNodes, position.offsetM - OFFSET_TOLERANCE_M)];
  if (previous !== undefined) {
    addTravelLink(network, previous, node);
  }
  if (next !== undefined) {
    addTravelLink(network, node, next);
  }
  return node;
}

/** Visits each node once, level by level, which is much cheaper than one search per level. */
function findMinDifficulty({ graph }: RouteNetwork, avoidDragLifts: boolean): Difficulty | null {
  const visitedIds = new Set<NodeId>();
  const levels = DIFFICULTIES.map((difficulty): { difficulty: Difficulty; queue: NodeId[] } => ({
    difficulty,
    queue: [SOURCE_ID],
  }));
  for (const [rank, { difficulty, queue }] of levels.entries()) {
    for (const nodeId of queue) {
      if (nodeId === SINK_ID) {
        return difficulty;
      }
      if (!visitedIds.has(nodeId)) {
        visitedIds.add(nodeId);
        graph.getLinks(nodeId)?.forEach(({ toId, data }) => {
          if (toId !== nodeId && !(avoidDragLifts && data.isDragLift)) {
            levels[Math.max(rank, data.difficultyRank)]?.queue.push(toId);
          }
        });
      }
    }
  }
  return null;
}

function findAlternatives(network: RouteNetwork, options: RouteOptions): RouteAlternative[] {
  const alternatives: RouteAlternative[] = [];
  const maxDifficulty = findMinDifficulty(network, options.avoidDragLifts);
  if (maxDifficulty !== null) {
    alternatives.push({ change: 'harderPistes', options: { ...options, maxDifficulty } });
  }
  const dragLiftDifficulty = options.avoidDragLifts ? findMinDifficulty(network, false) : null;
  if (dragLiftDifficulty === null) {
    return alternatives;
  }
  if (DIFFICULTIES.indexOf(dragLiftDifficulty) <= DIFFICULTIES.indexOf(options.maxDifficulty)) {
    alternatives.push({ change: 'dragLifts', options: { ...options, avoidDragLifts: false } });
  } else if (maxDifficulty === null) {
    alternatives.push({
      change: 'harderPistesAndDragLifts',
      options: { maxDifficulty: dragLiftDifficulty, avoidDragLifts: false },
    });
  }
  return alternatives;
}

function findShortestPath({ graph }: RouteNetwork, options: RouteOptions): NetworkNode[] {
  const maxRank = DIFFICULTIES.indexOf(options.maxDifficulty);
  const pathFinder = nba(graph, {
    oriented: true,
    distance: (_from, _to, { data }) => data.cost,
    blocked: (_from, _to, { data }) =>
      data.difficultyRank > maxRank || (options.avoidDragLifts && data.isDragLift),
  });
  // ngraph.path lists the nodes from the sink to the source.
  return pathFinder
    .find(SOURCE_ID, SINK_ID)
    .flatMap(({ data }) => data ?? [])
    .reverse();
}

function convertToSteps(nodes: readonly NetworkNode[]): RouteStep[] {
  const firstNodes = nodes.filter(({ line }, index) => line !== nodes[index - 1]?.line);
  const lastNodes = nodes.filter(({ line }, index) => line !== nodes[index + 1]?.line);
  return firstNodes.flatMap(({ line, offsetM }, index) => {
    const endOffsetM = lastNodes[index]?.offsetM;
    const isStationOnly = line.feature.kind === 'lift' && endOffsetM === offsetM;
    return isStationOnly ? [] : sliceLine(line, offsetM, endOffsetM);
  });
}

/** Finds the cheapest path from any of `starts` to any of `ends`. It leaves `network` unchanged. */
export function searchNetwork<Start extends Endpoint, End extends Endpoint>(
  network: RouteNetwork,
  starts: readonly Start[],
  ends: readonly End[],
  options: RouteOptions,
): Path<Start, End> | NoRoute {
  const { graph } = network;
  const startNodes = starts.map((start) => ({ start, node: attachEndpoint(network, start) }));
  const endNodes = ends.map((end) => ({ end, node: attachEndpoint(network, end) }));
  try {
    graph.addNode(SOURCE_ID, null);
    graph.addNode(SINK_ID, null);
    for (const { start, node } of startNodes) {
      graph.addLink(SOURCE_ID, node.id, { ...start, isDragLift: false });
    }
    for (const { end, node } of endNodes) {
      graph.addLink(node.id, SINK_ID, { ...end, isDragLift: false });
    }
    for (const [{ node: from }, { node: to }] of cross(startNodes, endNodes)) {
      if (from.line === to.line && from.offsetM <= to.offsetM) {
        addTravelLink(network, from, to);
      }
    }

    const nodes = findShortestPath(network, options);
    const start = startNodes.find(({ node }) => node === nodes[0])?.start;
    const end = endNodes.find(({ node }) => node === nodes.at(-1))?.end;
    return start === undefined || end === undefined
      ? { status: 'noRoute', alternatives: findAlternatives(network, options) }
      : { status: 'found', start, end, steps: convertToSteps(nodes) };
  } finally {
    [...startNodes, ...endNodes].forEach(({ node }) => graph.removeNode(node.id));
    graph.removeNode(SOURCE_ID);
    graph.removeNode(SINK_ID);
  }
}
