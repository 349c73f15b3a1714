import type { LatLon } from '@core/geo/types';

/** About 1 m. */
const DECIMAL_COUNT = 5;

/** Decimal degrees with a hemisphere letter, because a minus sign is easily lost in a phone call. */
export function formatCoordinates({ lat, lon }: LatLon): { latitude: string; longitude: string } {
  return {
    latitude: `${Math.abs(lat).toFixed(DECIMAL_COUNT)}° ${lat < 0 ? 'S' : 'N'}`,
    longitude: `${Math.abs(lon).toFixed(DECIMAL_COUNT)}° ${lon < 0 ? 'W' : 'E'}`,
  };
}

/** A web map with a marker at the position, which the recipient can open without the app. */
export function createPositionUrl({ lat, lon }: LatLon): string {
  return `https://www.openstreetmap.org/?mlat=${lat.toFixed(DECIMAL_COUNT)}&mlon=${lon.toFixed(DECIMAL_COUNT)}&zoom=16`;
}
