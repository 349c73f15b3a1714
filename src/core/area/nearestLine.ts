import { sort } from 'd3-array';

import { getBoundingBox } from '@core/geo/boundingBox';
import type { LatLon } from '@core/geo/types';
import { getDistanceToLineM } from '@core/track/matching/lineIndex';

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
    const distanceM = getDistanceToLineM(position, feature);
    if (!nearest || distanceM < nearest.distanceM) {
      nearest = { feature, distanceM };
    }
  }
  return nearest;
}
