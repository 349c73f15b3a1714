import { max, pairs } from 'd3-array';

import { getDistanceM, toLatLon } from '@core/geo/distance';
import type { Coordinate3d } from '@core/geo/types';
import { analyzeTrack } from '@core/track/analyzeTrack';
import type { TrackPoint } from '@core/track/types';
import { buildLift, buildPiste, buildPointOfInterest } from '@test/factories/mapFeatures';

import { simulateSkiDay } from './simulateSkiDay';
import { simulateThreeDescents } from './simulateThreeDescents';

const BASE: Coordinate3d = [14, 46, 1700];
const TOP: Coordinate3d = [14, 46.01, 2000];
const EASY_BEND: Coordinate3d = [14.005, 46.005, 1850];
const ADVANCED_BEND: Coordinate3d = [13.997, 46.005, 1850];
const RESTAURANT: Coordinate3d = [14.0058, 46.005, 1850];
const FEATURES = [
  buildLift({ coordinates: [BASE, TOP], liftType: 'gondola', durationSec: 240 }),
  buildPiste({ id: 'easy', coordinates: [TOP, EASY_BEND, BASE] }),
  buildPiste({ id: 'advanced', difficulty: 'advanced', coordinates: [TOP, ADVANCED_BEND, BASE] }),
  buildPointOfInterest({ kind: 'restaurant', coordinates: RESTAURANT }),
];
const OPTIONS = { seed: 1, startTime: Date.UTC(2025, 0, 15, 8), durationSec: 2 * 3600 };

function countPointsNear(points: TrackPoint[], position: Coordinate3d) {
  return points.filter((point) => getDistanceM(point, toLatLon(position)) < 20).length;
}

describe('simulateSkiDay', () => {
  test('records one point a second from startTime', () => {
    const points = simulateSkiDay(FEATURES, OPTIONS);

    expect(points.every(({ t }, index) => t === OPTIONS.startTime + index * 1000)).toBe(true);
  });

  test('repeats the day for the same seed', () => {
    expect(simulateSkiDay(FEATURES, OPTIONS)).toEqual(simulateSkiDay(FEATURES, OPTIONS));
  });

  test('varies the day with the seed', () => {
    const otherPoints = simulateSkiDay(FEATURES, { ...OPTIONS, seed: 2 });

    expect(simulateSkiDay(FEATURES, OPTIONS)).not.toHaveLength(otherPoints.length);
  });

  test('never moves faster than 25 m/s', () => {
    const points = simulateSkiDay(FEATURES, OPTIONS);

    expect(max(pairs(points, getDistanceM))).toBeLessThan(25);
  });

  test('ends at the base', () => {
    const points = simulateSkiDay(FEATURES, OPTIONS);

    expect(countPointsNear(points.slice(-1), BASE)).toBe(1);
  });

  test('descends within the first minute with startsAtSummit', () => {
    const points = simulateSkiDay(FEATURES, { ...OPTIONS, startsAtSummit: true });

    expect(points[0]?.altM).toBeGreaterThan(1990);
    expect(points[60]?.altM).toBeLessThan(1950);
  });

  test('spends at least 30 min of a full day at a restaurant', () => {
    const points = simulateSkiDay(FEATURES, { ...OPTIONS, durationSec: 5 * 3600 });

    expect(countPointsNear(points, RESTAURANT)).toBeGreaterThanOrEqual(30 * 60);
  });

  test('avoids pistes above maxDifficulty', () => {
    const points = simulateSkiDay(FEATURES, { ...OPTIONS, maxDifficulty: 'easy' });

    expect(countPointsNear(points, ADVANCED_BEND)).toBe(0);
  });

  test('follows the lift line to the base with endsWithGondolaDown', () => {
    const points = simulateSkiDay(FEATURES, { ...OPTIONS, endsWithGondolaDown: true });

    const lastPoints = points.slice(-240);
    expect(countPointsNear(lastPoints, [14, 46.005, 1850])).toBeGreaterThan(0);
    expect(countPointsNear(lastPoints.slice(-1), BASE)).toBe(1);
  });

  test('rejects an area without lifts', () => {
    expect(() => simulateSkiDay([buildPiste()], OPTIONS)).toThrow('no lift');
  });

  test('rejects an area without pistes up to maxDifficulty', () => {
    expect(() => simulateSkiDay(FEATURES, { ...OPTIONS, maxDifficulty: 'novice' })).toThrow(
      'maxDifficulty=novice',
    );
  });
});

test('simulateThreeDescents gives three runs and 900 m ± 5% of vertical', () => {
  const analysis = analyzeTrack(simulateThreeDescents({ lat: 46, lon: 14 }, OPTIONS.startTime));

  expect(analysis.runCount).toBe(3);
  expect(Math.abs(analysis.verticalM - 900)).toBeLessThanOrEqual(45);
});
