import { least } from 'd3-array';

import { expandBoundingBox } from '@core/geo/boundingBox';
import type { BoundingBox, LatLon } from '@core/geo/types';

import { getDistanceToBoundsM, intersectsBounds } from './areaGeometry';
import { selectArea } from './selectArea';
import type { SkiArea } from './types';

/** Includes the village and the car parks below the lifts. */
const VICINITY_RADIUS_M = 2000;

export interface MapRegion {
  center: LatLon;
  bounds: BoundingBox;
}

export function createRegionAround({ lat, lon }: LatLon): MapRegion {
  return {
    center: { lat, lon },
    bounds: expandBoundingBox([lon, lat, lon, lat], VICINITY_RADIUS_M),
  };
}

/**
 * Returns the area at `center`, else the nearest one within `bounds`. `currentArea` takes precedence
 * in both cases, so the selection is stable among nested and neighboring areas.
 */
export function selectAreaInRegion(
  { center, bounds }: MapRegion,
  areas: readonly SkiArea[],
  currentArea: SkiArea | null,
): SkiArea | null {
  const currentAreas = currentArea ? [currentArea] : [];
  const isVisible = (area: SkiArea): boolean => intersectsBounds(area, bounds);
  return (
    selectArea([center], currentAreas) ??
    selectArea([center], areas) ??
    currentAreas.find(isVisible) ??
    least(areas.filter(isVisible), ({ bbox }) => getDistanceToBoundsM(center, bbox)) ??
    null
  );
}
