import { buildLift, buildPiste, buildPointOfInterest } from '@test/factories/mapFeatures';

import { findNearestLine } from './nearestLine';

const POSITION = { lat: 46.005, lon: 14.001 };

test('measures to the middle of a segment', () => {
  expect(findNearestLine(POSITION, [buildLift()])?.distanceM).toBeCloseTo(77, 0);
});

test('prefers a near line to a far one whose bounds contain the position', () => {
  const diagonal = buildPiste({
    coordinates: [
      [14, 46.1, 2000],
      [14.1, 46, 1000],
    ],
  });
  const lift = buildLift();

  expect(findNearestLine(POSITION, [diagonal, lift])?.feature).toBe(lift);
});

test('returns null without lines', () => {
  expect(findNearestLine(POSITION, [buildPointOfInterest()])).toBeNull();
});
