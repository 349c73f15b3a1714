import Flatbush from 'flatbush';

import type { LineFeature } from '@core/area/types';
import { getBoundingBox } from '@core/geo/boundingBox';
import { getMetersPerDegreeLon, METERS_PER_DEGREE_LAT } from '@core/geo/distance';
import type { LatLon } from '@core/geo/types';

/** How far a track on a line can be from it: position error plus half a piste's width. */
export const MATCH_RADIUS_M = 30;

export interface NearbyLine {
  line: LineFeature;
  distanceM: number;
}

export interface LineIndex {
  isEmpty: boolean;
  /** Nearest first. */
  findNearbyLines(position: LatLon, radiusM: number): NearbyLine[];
}

/** Measured in a plane centered on `position`, which is exact enough within a ski area. */
export function getDistanceToLineM({ lat, lon }: LatLon, line: LineFeature): number {
  const metersPerDegreeLon = getMetersPerDegreeLon(lat);
  let minSquaredM = Infinity;
  let previousX = 0;
  let previousY = 0;
  line.geometry.coordinates.forEach((coordinate, index) => {
    const x = (coordinate[0] - lon) * metersPerDegreeLon;
    const y = (coordinate[1] - lat) * METERS_PER_DEGREE_LAT;
    const edgeX = previousX - x;
    const edgeY = previousY - y;
    const fraction = -(x * edgeX + y * edgeY) / (edgeX * edgeX + edgeY * edgeY);
    const isOnEdge = index > 0 && fraction > 0 && fraction < 1;
    const nearestX = isOnEdge ? x + fraction * edgeX : x;
    const nearestY = isOnEdge ? y + fraction * edgeY : y;
    const squaredM = nearestX * nearestX + nearestY * nearestY;
    if (squaredM < minSquaredM) minSquaredM = squaredM;
    previousX = x;
    previousY = y;
  });
  return Math.sqrt(minSquaredM);
}

export function createLineIndex(lines: readonly LineFeature[]): LineIndex {
  const entries = lines.flatMap((line) => {
    const box = getBoundingBox(line.geometry.coordinates);
    return box ? [{ line, box }] : [];
  });
  // Flatbush cannot be empty.
  if (entries.length === 0) return { isEmpty: true, findNearbyLines: () => [] };

  const tree = new Flatbush(entries.length);
  for (const { box } of entries) tree.add(...box);
  tree.finish();

  return {
    isEmpty: false,
    findNearbyLines(position, radiusM) {
      const { lat, lon } = position;
      const latRadius = radiusM / METERS_PER_DEGREE_LAT;
      const lonRadius = radiusM / getMetersPerDegreeLon(lat);
      return tree
        .search(lon - lonRadius, lat - latRadius, lon + lonRadius, lat + latRadius)
        .flatMap((index) => entries[index] ?? [])
        .map(({ line }) => ({ line, distanceM: getDistanceToLineM(position, line) }))
        .filter(({ distanceM }) => distanceM <= radiusM)
        .sort((first, second) => first.distanceM - second.distanceM);
    },
  };
}
