import { pairs } from 'd3-array';
import Flatbush from 'flatbush';

import { interpolateValue } from './directedLine';
import type { DirectedLine, LinePosition, Vertex } from './directedLine';
import { getPlanarDistanceM } from './projection';
import type { PlanarPoint } from './projection';

interface Segment {
  line: DirectedLine;
  from: Vertex;
  to: Vertex;
}

/** A spatial index of everywhere that a skier can stand: pistes and lift stations. */
export interface SegmentIndex {
  /** Returns the position nearest to `point` on each segment within `radiusM`. */
  findPositions(point: PlanarPoint, radiusM: number): LinePosition[];
  /** Returns each crossing once, as its position on both lines. */
  findCrossings(): [LinePosition, LinePosition][];
}

/** A lift contributes only its stations, as zero-length segments. */
function getSegments(line: DirectedLine): Segment[] {
  return line.feature.kind === 'lift'
    ? [line.start, line.end].map((station) => ({ line, from: station, to: station }))
    : pairs(line.vertices, (from, to) => ({ line, from, to }));
}

function getPositionAtRatio({ line, from, to }: Segment, ratio: number): LinePosition {
  return {
    line,
    x: interpolateValue(from.x, to.x, ratio),
    y: interpolateValue(from.y, to.y, ratio),
    elevationM: interpolateValue(from.elevationM, to.elevationM, ratio),
    offsetM: interpolateValue(from.offsetM, to.offsetM, ratio),
  };
}

function getNearestPosition(segment: Segment, point: PlanarPoint): LinePosition {
  const { from, to } = segment;
  const squaredLength = (to.offsetM - from.offsetM) ** 2;
  const dotProduct = (point.x - from.x) * (to.x - from.x) + (point.y - from.y) * (to.y - from.y);
  const ratio = squaredLength === 0 ? 0 : Math.max(0, Math.min(1, dotProduct / squaredLength));
  return getPositionAtRatio(segment, ratio);
}

/** Returns the ratio along `segment` at which the infinite line through `other` crosses it. */
function getCrossingRatio(segment: Segment, other: Segment): number {
  const otherX = other.to.x - other.from.x;
  const otherY = other.to.y - other.from.y;
  return (
    ((other.from.x - segment.from.x) * otherY - (other.from.y - segment.from.y) * otherX) /
    ((segment.to.x - segment.from.x) * otherY - (segment.to.y - segment.from.y) * otherX)
  );
}

function findCrossing(first: Segment, second: Segment): [LinePosition, LinePosition] | null {
  // Parallel segments give NaN or an infinite ratio, which fail the comparisons.
  const firstRatio = getCrossingRatio(first, second);
  const secondRatio = getCrossingRatio(second, first);
  return firstRatio >= 0 && firstRatio <= 1 && secondRatio >= 0 && secondRatio <= 1
    ? [getPositionAtRatio(first, firstRatio), getPositionAtRatio(second, secondRatio)]
    : null;
}

function getBounds({ from, to }: Segment): [number, number, number, number] {
  return [
    Math.min(from.x, to.x),
    Math.min(from.y, to.y),
    Math.max(from.x, to.x),
    Math.max(from.y, to.y),
  ];
}

export function buildSegmentIndex(lines: readonly DirectedLine[]): SegmentIndex {
  const segments = lines.flatMap(getSegments);
  if (segments.length === 0) {
    // Flatbush rejects an item count of zero.
    return { findPositions: () => [], findCrossings: () => [] };
  }
  const tree = new Flatbush(segments.length);
  segments.forEach((segment) => tree.add(...getBounds(segment)));
  tree.finish();

  return {
    findPositions(point, radiusM) {
      return tree
        .search(point.x - radiusM, point.y - radiusM, point.x + radiusM, point.y + radiusM)
        .map((index) => segments[index])
        .filter((segment) => segment !== undefined)
        .map((segment) => getNearestPosition(segment, point))
        .filter((position) => getPlanarDistanceM(point, position) <= radiusM);
    },
    findCrossings() {
      const crossings: [LinePosition, LinePosition][] = [];
      segments.forEach((segment, index) => {
        for (const otherIndex of tree.search(...getBounds(segment))) {
          const other = segments[otherIndex];
          if (otherIndex > index && other !== undefined && other.line !== segment.line) {
            const crossing = findCrossing(segment, other);
            if (crossing !== null) {
              crossings.push(crossing);
            }
          }
        }
      });
      return crossings;
    },
  };
}
