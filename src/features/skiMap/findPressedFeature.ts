import { least } from 'd3-array';

import { isPointFeature } from '@core/area/features';
import { findNearestLine } from '@core/area/nearestLine';
import type { MapFeature } from '@core/area/types';
import { getDistanceM, toLatLon } from '@core/geo/distance';
import type { MapPressEvent } from '@services/mapView';

/** A finger covers several features. An icon wins over a line, then the nearest one wins. */
export function findPressedFeature(
  event: MapPressEvent,
  features: readonly MapFeature[],
): MapFeature | null {
  const position = toLatLon(event.coordinate);
  const pressedIds = new Set(event.features.map(({ properties }) => properties?.id));
  const candidates = features.filter(({ properties }) => pressedIds.has(properties.id));
  const nearestPoint = least(candidates.filter(isPointFeature), ({ geometry }) =>
    getDistanceM(position, toLatLon(geometry.coordinates)),
  );
  return nearestPoint ?? findNearestLine(position, candidates)?.feature ?? null;
}
