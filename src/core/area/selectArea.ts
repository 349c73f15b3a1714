import { greatest, sort, sum } from 'd3-array';

import { containsPosition, expandBoundingBox } from '@core/geo/boundingBox';
import type { LatLon } from '@core/geo/types';

import { getAreaSizeSquareDeg } from './areaGeometry';
import type { SkiArea } from './types';

/** A `bbox` encloses center lines only. The margin covers piste width and position error. */
const BBOX_MARGIN_M = 100;

function countPositionsInArea(positions: readonly LatLon[], { bbox }: SkiArea): number {
  const bounds = expandBoundingBox(bbox, BBOX_MARGIN_M);
  return sum(positions, (position) => (containsPosition(bounds, position) ? 1 : 0));
}

/** Returns the area with the most `positions`, the smaller on a tie, or null if none has any. */
export function selectArea(
  positions: readonly LatLon[],
  areas: readonly SkiArea[],
): SkiArea | null {
  const candidates = sort(areas, getAreaSizeSquareDeg)
    .map((area) => ({ area, positionCount: countPositionsInArea(positions, area) }))
    .filter(({ positionCount }) => positionCount > 0);
  return greatest(candidates, ({ positionCount }) => positionCount)?.area ?? null;
}
