import { least } from 'd3-array';
import type { Feature } from 'geojson';

import { findNearestLine } from '@core/area/nearestLine';
import type { MapFeature } from '@core/area/types';
import { getDistanceM, getMetersPerDegreeLon, toLatLon } from '@core/geo/distance';
import type { MapPressEvent } from '@services/mapView';

const ICON_RADIUS_PX = 16;
/** The width of the world at zoom 0. */
const WORLD_SIZE_PX = 512;

function getDistancePx({ coordinate, zoom }: MapPressEvent, [lon = 0, lat = 0]: number[]): number {
  const position = toLatLon(coordinate);
  const degreesPerPixel = 360 / (WORLD_SIZE_PX * 2 ** zoom);
  const metersPerPixel = degreesPerPixel * getMetersPerDegreeLon(position.lat);
  return getDistanceM(position, { lat, lon }) / metersPerPixel;
}

function findNearestIcon(
  event: MapPressEvent,
): (Pick<Feature, 'properties'> & { distancePx: number }) | undefined {
  const icons = event.features.flatMap(({ geometry, properties }) =>
    geometry.type === 'Point'
      ? { properties, distancePx: getDistancePx(event, geometry.coordinates) }
      : [],
  );
  return least(icons, (icon) => icon.distancePx);
}

/** A finger covers several features. A pressed icon wins, then the nearest line, then a nearby icon. */
export function findPressedFeature(
  event: MapPressEvent,
  features: readonly MapFeature[],
): MapFeature | 'cluster' | null {
  const pressedIds = new Set(event.features.map(({ properties }) => properties?.id));
  const candidates = features.filter(({ properties }) => pressedIds.has(properties.id));
  const line = findNearestLine(toLatLon(event.coordinate), candidates)?.feature ?? null;
  const icon = findNearestIcon(event);
  if (!icon || (line && icon.distancePx > ICON_RADIUS_PX)) {
    return line;
  }
  if (icon.properties?.cluster) {
    return 'cluster';
  }
  return candidates.find(({ properties }) => properties.id === icon.properties?.id) ?? null;
}
