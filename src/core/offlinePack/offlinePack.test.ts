import type { BoundingBox, Coordinate3d } from '@core/geo/types';
import { buildArea } from '@test/factories/areas';
import { generateAreaFeatures, LARGE_AREA_LIFT_COUNT } from '@test/factories/generatedArea';
import { buildLift, buildPiste, buildPointOfInterest } from '@test/factories/mapFeatures';

import { listGlyphRanges } from './glyphs';
import { createPackThumbnail } from './thumbnail';
import { listPackTiles } from './tiles';

test('uses the Web Mercator tile grid', () => {
  expect(listPackTiles([11, 47, 11, 47], 20)).toContainEqual({ z: 15, x: 17385, y: 11525 });
});

test.each<[string, number, BoundingBox]>([
  ['30 × 20 km', 15, [6.4, 45.25, 6.78, 45.43]],
  ['50 × 40 km', 14, [11.5, 46.3, 12.15, 46.66]],
  ['200 × 200 km', 12, [10, 46, 12.6, 47.8]],
])('an area of %s fits 1500 tiles at zoom %d', (_size, expectedZoom, bbox) => {
  const tiles = listPackTiles(bbox, 20);

  expect(tiles.at(-1)?.z).toBe(expectedZoom);
  expect(tiles.length).toBeLessThanOrEqual(1500);
});

test('does not exceed the maximum zoom of the layer', () => {
  expect(listPackTiles(buildArea().bbox, 12).at(-1)?.z).toBe(12);
});

test('lists the glyph ranges of every script in the names', () => {
  const features = [buildPiste({ name: 'Kržišče' }), buildLift({ name: 'ゴンドラ' })];

  expect(listGlyphRanges(features)).toEqual(['0-255', '256-511', '12288-12543']);
});

test('a thumbnail holds simplified lines with their difficulty', () => {
  const coordinates: Coordinate3d[] = [
    [14, 46.02, 2000],
    [14.0001, 46.01, 1900],
    [14, 46, 1800],
  ];
  const features = [buildPiste({ coordinates, difficulty: 'advanced' }), buildPointOfInterest()];

  expect(createPackThumbnail(features, buildArea().bbox)).toEqual([
    {
      isLift: false,
      difficulty: 'advanced',
      coordinates: [
        [14, 46.02],
        [14, 46],
      ],
    },
  ]);
});

test('a thumbnail of a large area has 60 lines', () => {
  const features = generateAreaFeatures(LARGE_AREA_LIFT_COUNT);

  expect(createPackThumbnail(features, buildArea().bbox)).toHaveLength(60);
});
