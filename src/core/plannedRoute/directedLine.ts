import { bisector, range } from 'd3-array';

import type { Coordinate3d } from '@core/geo/types';

import { getDifficultyRank, isDragLift } from './featureRules';
import { getPlanarDistanceM } from './projection';
import type { PlanarPoint, Projection } from './projection';
import { getCoordinate } from './stepGeometry';
import type { RouteStep } from './types';

/** The terrain model shows rises up to this height on pistes that cross a steep slope. */
const MAX_PISTE_RISE_M = 20;
/** Positions on a line that are closer than this count as the same position. */
export const OFFSET_TOLERANCE_M = 0.5;

export interface Vertex extends PlanarPoint {
  /** Horizontal distance from the start of the line. */
  offsetM: number;
}

interface Climb {
  startOffsetM: number;
  endOffsetM: number;
}

/** A piste or lift in one direction of travel. */
export interface DirectedLine extends RouteStep {
  vertices: Vertex[];
  start: Vertex;
  end: Vertex;
  /** The parts of a piste that cannot be skied because they rise. They may overlap. */
  climbs: Climb[];
  difficultyRank: number;
  isDragLift: boolean;
}

export interface LinePosition extends Vertex {
  line: DirectedLine;
}

export const offsetBisector = bisector(({ offsetM }: { offsetM: number }) => offsetM);

export function interpolateValue(from: number, to: number, ratio: number): number {
  return from + (to - from) * ratio;
}

function findClimbs(start: Vertex, vertices: readonly Vertex[]): Climb[] {
  const climbs: Climb[] = [];
  let lowest = start;
  let highest = start;
  for (const vertex of vertices) {
    const isPastSummit = highest.elevationM - vertex.elevationM > MAX_PISTE_RISE_M;
    if (vertex.elevationM <= lowest.elevationM || isPastSummit) {
      lowest = vertex;
      highest = vertex;
    } else if (vertex.elevationM > highest.elevationM) {
      highest = vertex;
      if (highest.elevationM - lowest.elevationM > MAX_PISTE_RISE_M) {
        climbs.push({ startOffsetM: lowest.offsetM, endOffsetM: highest.offsetM });
      }
    }
  }
  return climbs;
}

export function buildDirectedLine(step: RouteStep, project: Projection): DirectedLine {
  const start = { ...project(getCoordinate(step, 0)), offsetM: 0 };
  const vertices = [start];
  let end = start;
  for (const coordinate of step.coordinates.slice(1)) {
    const point = project(coordinate);
    const offsetM = end.offsetM + getPlanarDistanceM(end, point);
    end = { x: point.x, y: point.y, elevationM: point.elevationM, offsetM };
    vertices.push(end);
  }
  return {
    feature: step.feature,
    coordinates: step.coordinates,
    vertices,
    start,
    end,
    climbs: step.feature.kind === 'piste' ? findClimbs(start, vertices) : [],
    difficultyRank: getDifficultyRank(step),
    isDragLift: isDragLift(step.feature),
  };
}

export function toLinePosition(line: DirectedLine, vertex: Vertex): LinePosition {
  return { line, x: vertex.x, y: vertex.y, elevationM: vertex.elevationM, offsetM: vertex.offsetM };
}

export function getCoordinateAtOffset(line: DirectedLine, offsetM: number): Coordinate3d {
  const index = offsetBisector.right(line.vertices, offsetM) - 1;
  const from = getCoordinate(line, index);
  const [fromVertex, toVertex] = line.vertices.slice(index, index + 2);
  if (fromVertex === undefined || toVertex === undefined) {
    return from;
  }
  const to = getCoordinate(line, index + 1);
  const ratio = (offsetM - fromVertex.offsetM) / (toVertex.offsetM - fromVertex.offsetM);
  return [
    interpolateValue(from[0], to[0], ratio),
    interpolateValue(from[1], to[1], ratio),
    interpolateValue(from[2], to[2], ratio),
  ];
}

export function sliceLine(
  line: DirectedLine,
  startOffsetM: number,
  endOffsetM: number = line.end.offsetM,
): RouteStep {
  const innerCoordinates = line.coordinates.slice(
    offsetBisector.right(line.vertices, startOffsetM + OFFSET_TOLERANCE_M),
    offsetBisector.left(line.vertices, endOffsetM - OFFSET_TOLERANCE_M),
  );
  return {
    feature: line.feature,
    coordinates: [
      getCoordinateAtOffset(line, startOffsetM),
      ...innerCoordinates,
      getCoordinateAtOffset(line, endOffsetM),
    ],
  };
}

/** Returns evenly spaced points, including both ends. */
export function sampleLine(
  line: DirectedLine,
  intervalCount: number,
  project: Projection,
): Vertex[] {
  return range(intervalCount + 1).map((index) => {
    const offsetM = (line.end.offsetM * index) / intervalCount;
    return { ...project(getCoordinateAtOffset(line, offsetM)), offsetM };
  });
}
