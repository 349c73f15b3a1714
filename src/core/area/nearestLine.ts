import { nearestPointOnLine } from '@turf/nearest-point-on-line';
import { sort } from 'd3-array';

import { getBoundingBox } from '@core/geo/boundingBox';
import { toCoordinate } from '@core/geo/distance';
import type { LatLon } from '@core/geo/types';

import { getDistanceToBoundsM } from './areaGeometry';
import { isLineFeature } from './features';
import type { LineFeature, MapFeature } from './types';

export interface NearestLine {
  feature: LineFeature;
  distanceM: number;
}

/** Returns the piste or lift nearest to `position`, or null if `features` has none. */
export function findNearestLine(
  position: LatLon,
  features: readonly MapFeature[],
): NearestLine | null {
  const candidates = features.filter(isLineFeature).map((feature) => {
    const bbox = getBoundingBox(feature.geometry.coordinates);
    return { feature, minDistanceM: bbox ? getDistanceToBoundsM(position, bbox) : Infinity };
  });

  let nearest: NearestLine | null = null;
  for (const { feature, minDistanceM } of sort(candidates, (candidate) => candidate.minDistanceM)) {
    if (nearest && nearest.distanceM <= minDistanceM) {
      break;
    }
    const point = nearestPointOnLine(feature.geometry, toCoordinate(position), { units: 'meters' });
    const distanceM = point.properties.pointDistance;
    if (!nearest || distanceM < nearest.distanceM) {
      nearest = { feature, distanceM };
    }
  }
  return nearest;
}
