import { extent, greatest, least, minIndex, sort } from 'd3-array';

import { getDistanceM, getLineLengthM, toLatLon } from '@core/geo/distance';
import type { Coordinate3d } from '@core/geo/types';

import type { LineFeature } from './types';

type Line = Coordinate3d[];

/** A piste is often interrupted where it crosses or follows another. */
const MAX_GAP_M = 250;
/** Parts within this distance of a line's end continue it equally well. */
const JUNCTION_RADIUS_M = 10;
/** A continuation that starts or ends higher than this above a line's end is another branch. */
const MAX_CLIMB_M = 10;

function findNearestVertex(line: Line, target: Coordinate3d): { index: number; gapM: number } {
  const position = toLatLon(target);
  const distancesM = line.map((vertex) => getDistanceM(position, toLatLon(vertex)));
  const index = minIndex(distancesM);
  return { index, gapM: distancesM[index] ?? Infinity };
}

function isDownhill(from: Coordinate3d | undefined, to: Coordinate3d | undefined): boolean {
  return from !== undefined && to !== undefined && to[2] <= from[2] + MAX_CLIMB_M;
}

export function getVerticalM(line: Line): number {
  const [lowestM = 0, highestM = 0] = extent(line, (vertex) => vertex[2]);
  return highestM - lowestM;
}

function hasEndNear({ geometry: { coordinates } }: LineFeature, other: LineFeature): boolean {
  return [coordinates[0], coordinates.at(-1)].some(
    (end) => end && findNearestVertex(other.geometry.coordinates, end).gapM <= MAX_GAP_M,
  );
}

/** Returns `firstPart` and the `candidates` that connect to it, directly or through each other. */
export function findConnectedParts(
  firstPart: LineFeature,
  candidates: readonly LineFeature[],
): LineFeature[] {
  const partsById = new Map([[firstPart.properties.id, firstPart]]);
  // The iteration also visits the parts that it adds.
  for (const part of partsById.values()) {
    for (const candidate of candidates) {
      const { id } = candidate.properties;
      if (!partsById.has(id) && (hasEndNear(part, candidate) || hasEndNear(candidate, part))) {
        partsById.set(id, candidate);
      }
    }
  }
  return Array.from(partsById.values());
}

/** Returns the part that best continues from `end`, and its vertices from there on. */
function findContinuation(
  end: Coordinate3d,
  parts: readonly Line[],
): { part: Line; vertices: Line } | undefined {
  const candidates = parts
    .map((part) => {
      const { index, gapM } = findNearestVertex(part, end);
      return { part, gapM: Math.max(gapM, JUNCTION_RADIUS_M), vertices: part.slice(index) };
    })
    .filter(({ gapM, vertices }) => {
      const isBelowEnd = isDownhill(end, vertices[0]) && isDownhill(end, vertices.at(-1));
      return gapM <= MAX_GAP_M && vertices.length > 1 && isBelowEnd;
    });
  return greatest(
    candidates,
    (first, second) =>
      second.gapM - first.gapM || getLineLengthM(first.vertices) - getLineLengthM(second.vertices),
  );
}

function extendLine(line: Line, unusedParts: readonly Line[]): Line {
  const end = line.at(-1);
  const continuation = end && findContinuation(end, unusedParts);
  if (!continuation) {
    return line;
  }
  const remainingParts = unusedParts.filter((part) => part !== continuation.part);
  return extendLine([...line, ...continuation.vertices], remainingParts);
}

/** Returns the section above `start` of the nearest of `lines`, for a part that branches off it. */
function findApproach(start: Coordinate3d, lines: readonly Line[]): Line {
  const candidates = lines
    .map((line) => ({ line, ...findNearestVertex(line, start) }))
    .filter(({ line, index, gapM }) => gapM <= MAX_GAP_M && isDownhill(line[index], start));
  const nearest = least(candidates, ({ gapM }) => gapM);
  return nearest ? nearest.line.slice(0, nearest.index + 1) : [];
}

/** Returns the way through `parts` with the most vertical. Each part must run downhill. */
export function joinParts(parts: readonly Line[]): Line {
  const lines: Line[] = [];
  for (const part of sort(parts, ([start]) => -(start?.[2] ?? 0))) {
    const [start] = part;
    if (start && !lines.some((line) => line.includes(start))) {
      const otherParts = parts.filter((other) => other !== part);
      lines.push([...findApproach(start, lines), ...extendLine(part, otherParts)]);
    }
  }
  return greatest(lines, getVerticalM) ?? [];
}
