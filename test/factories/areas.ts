import type { MapLayers } from '@core/area/mapLayers';
import type { SkiArea } from '@core/area/types';

/** The default `bbox` contains the default features of `mapFeatures.ts`. */
export function buildArea(overrides: Partial<SkiArea> = {}): SkiArea {
  return {
    id: '00000000-0000-4000-8000-0000000000a1',
    name: 'Test Mountain',
    country: 'SI',
    bbox: [13.95, 45.95, 14.05, 46.05],
    baseElevM: 1700,
    topElevM: 2000,
    liftCount: 1,
    difficultyConvention: 'europe',
    dataVersion: 1,
    ...overrides,
  };
}

export function buildMapLayers(overrides: Partial<MapLayers> = {}): MapLayers {
  return {
    standard: {
      urlTemplate: 'https://tiles.firnline.test/{z}/{x}/{y}.png',
      maxZoom: 18,
      attribution: '© Test Tiles',
      attributionUrl: null,
      logoUrl: null,
    },
    satellite: null,
    glyphsUrl: 'https://api.firnline.test/map/glyphs/{fontstack}/{range}.pbf',
    tileCacheMaxAgeDays: 30,
    ...overrides,
  };
}
