import { pairs, range } from 'd3-array';
import Flatbush from 'flatbush';

import { interpolateValue } from './directedLine';
import type { DirectedLine, LinePosition, Vertex } from './directedLine';
import type { FeatureKind } from './featureRules';
import { getPlanarDistanceM } from './projection';
import type { PlanarPoint } from './projection';

/** The number of consecutive segments that share one spatial query for crossings. */
const BATCH_SIZE = 8;

interface Segment {
  line: DirectedLine;
  from: Vertex;
  to: Vertex;
}

/** A spatial index of everywhere that a skier can stand: pistes and lift stations. */
export interface SegmentIndex {
  /** Returns the position nearest to `point` on each segment within `radiusM`. */
  findPositions(point: PlanarPoint, radiusM: number, kind?: FeatureKind): LinePosition[];
  /** Returns each crossing once, as its position on both lines. */
  findCrossings(): [LinePosition, LinePosition][];
}

/** A lift contributes only its stations, as zero-length segments. */
function getSegmentBatches(line: DirectedLine): Segment[][] {
  if (line.feature.kind === 'lift') {
    return [line.start, line.end].map((station) => [{ line, from: station, to: station }]);
  }
  const segments = pairs(line.vertices, (from, to) => ({ line, from, to }));
  return range(0, segments.length, BATCH_SIZE).map((index) =>
    segments.slice(index, index + BATCH_SIZE),
  );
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

function isCrossedBy(segment: Segment, other: Segment): boolean {
  // Parallel segments give NaN or an infinite ratio, which fail the comparisons.
  const ratio = getCrossingRatio(segment, other);
  return ratio >= 0 && ratio <= 1;
}

function findBatchCrossings(batch: Segment[], other: Segment): [LinePosition, LinePosition][] {
  return batch
    .filter((segment) => isCrossedBy(segment, other) && isCrossedBy(other, segment))
    .map((segment) => [
      getPositionAtRatio(segment, getCrossingRatio(segment, other)),
      getPositionAtRatio(other, getCrossingRatio(other, segment)),
    ]);
}

function getBounds(segments: readonly Segment[]): [number, number, number, number] {
  let minX = Infinity;
  let minY = Infinity;
  let maxX = -Infinity;
  let maxY = -Infinity;
  for (const { from, to } of segments) {
    minX = Math.min(minX, from.x, to.x);
    minY = Math.min(minY, from.y, to.y);
    maxX = Math.max(maxX, from.x, to.x);
    maxY = Math.max(maxY, from.y, to.y);
  }
  return [minX, minY, maxX, maxY];
}

export function buildSegmentIndex(lines: readonly DirectedLine[]): SegmentIndex {
  const batches = lines.flatMap(getSegmentBatches);
  const segments = batches.flat();
  if (segments.length === 0) {
    // Flatbush rejects an item count of zero.
    return { findPositions: () => [], findCrossings: () => [] };
  }
  const tree = new Flatbush(segments.length);
  segments.forEach((segment) => tree.add(...getBounds([segment])));
  tree.finish();

  return {
    findPositions(point, radiusM, kind) {
      return tree
        .search(point.x - radiusM, point.y - radiusM, point.x + radiusM, point.y + radiusM)
        .map((index) => segments[index])
        .filter((segment) => segment !== undefined)
        .filter(({ line }) => kind === undefined || line.feature.kind === kind)
        .map((segment) => getNearestPosition(segment, point))
        .filter((position) => getPlanarDistanceM(point, position) <= radiusM);
    },
    findCrossings() {
      const crossings: [LinePosition, LinePosition][] = [];
      let visitedCount = 0;
      for (const batch of batches) {
        visitedCount += batch.length;
        for (const otherIndex of tree.search(...getBounds(batch))) {
          const other = segments[otherIndex];
          if (otherIndex >= visitedCount && other !== undefined && other.line !== batch[0]?.line) {
            crossings.push(...findBatchCrossings(batch, other));
          }
        }
      }
      return crossings;
    },
  };
}
