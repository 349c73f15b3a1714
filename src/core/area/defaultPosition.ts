import type { LatLon } from '@core/geo/types';

const TYROL: LatLon = { lat: 46.96, lon: 10.98 };

/** A well-known ski area of each country, by ISO 3166-1 alpha-2 code. */
const POSITIONS_BY_COUNTRY: Record<string, LatLon> = {
  AU: { lat: -36.4, lon: 148.41 },
  CA: { lat: 50.08, lon: -122.95 },
  CH: { lat: 45.99, lon: 7.75 },
  FR: { lat: 45.38, lon: 6.57 },
  HR: { lat: 45.9, lon: 15.95 },
  IT: { lat: 46.54, lon: 11.76 },
  JP: { lat: 36.7, lon: 137.83 },
  NO: { lat: 61.31, lon: 12.21 },
  NZ: { lat: -44.92, lon: 168.74 },
  SE: { lat: 63.41, lon: 13.08 },
  SI: { lat: 46.3, lon: 14.53 },
  US: { lat: 39.61, lon: -106.36 },
};

/** Where the map starts when neither a position nor a recent area is known. */
export function getDefaultPosition(languageTags: readonly string[]): LatLon {
  const subtags = languageTags[0]?.split('-') ?? [];
  return subtags.map((subtag) => POSITIONS_BY_COUNTRY[subtag]).find(Boolean) ?? TYROL;
}
