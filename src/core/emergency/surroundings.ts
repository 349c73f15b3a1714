import { least } from 'd3-array';

import { getDistanceToBoundsM } from '@core/area/areaGeometry';
import { findNearestLine, type NearestLine } from '@core/area/nearestLine';
import type { MapFeature, SkiArea } from '@core/area/types';
import type { LatLon } from '@core/geo/types';

/** A more distant area is no evidence of the country. */
const MAX_COUNTRY_DISTANCE_M = 20_000;
/** A more distant piste or lift would mislead the rescuers. */
const MAX_LANDMARK_DISTANCE_M = 3000;

export interface Landmark extends NearestLine {
  area: SkiArea;
}

export function findCountryCode(position: LatLon, areas: readonly SkiArea[]): string | null {
  const area = least(areas, ({ bbox }) => getDistanceToBoundsM(position, bbox));
  return area && getDistanceToBoundsM(position, area.bbox) <= MAX_COUNTRY_DISTANCE_M
    ? area.country
    : null;
}

/** Returns the `areas` whose features `findLandmark` needs. */
export function filterLandmarkAreas(position: LatLon, areas: readonly SkiArea[]): SkiArea[] {
  return areas.filter(
    ({ bbox }) => getDistanceToBoundsM(position, bbox) <= MAX_LANDMARK_DISTANCE_M,
  );
}

/** Returns the nearest piste or lift of all `areaMaps`. */
export function findLandmark(
  position: LatLon,
  areaMaps: readonly { area: SkiArea; features: readonly MapFeature[] }[],
): Landmark | null {
  const landmarks = areaMaps.flatMap(({ area, features }) => {
    const line = findNearestLine(position, features);
    return line && line.distanceM <= MAX_LANDMARK_DISTANCE_M ? [{ ...line, area }] : [];
  });
  return least(landmarks, ({ distanceM }) => distanceM) ?? null;
}
