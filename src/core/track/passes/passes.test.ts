import { expectWithin } from '@test/expectWithin';
import {
  buildDescent,
  buildSignalGap,
  buildStop,
  buildTrack,
  moveNorth,
} from '@test/factories/tracks';

import { analyzeTrack } from '../analyzeTrack';

const DESCENT = buildTrack([buildDescent()]);
const DESCENT_TOTALS = {
  distanceM: 1200,
  verticalM: 300,
  movingSec: 150,
  maxSpeedKmh: 28.8,
  runCount: 1,
};
const ZERO_TOTALS = { distanceM: 0, verticalM: 0, movingSec: 0, maxSpeedKmh: 0, runCount: 0 };

describe('filter', () => {
  test('drops a point with accuracy worse than 30 m', () => {
    const points = DESCENT.map((point, index) =>
      index === 70 ? { ...moveNorth(point, 20), accuracyM: 31 } : point,
    );

    expect(analyzeTrack(points)).toMatchObject(DESCENT_TOTALS);
  });

  test('keeps points with an accuracy of 30 m', () => {
    expect(analyzeTrack(DESCENT.map((point) => ({ ...point, accuracyM: 30 })))).toMatchObject(
      DESCENT_TOTALS,
    );
  });

  test.each([3, 70])('drops a jump above 150 km/h at index %i', (jumpIndex) => {
    const points = DESCENT.map((point, index) =>
      index === jumpIndex ? moveNorth(point, 55) : point,
    );

    expect(analyzeTrack(points)).toMatchObject(DESCENT_TOTALS);
  });

  test.each([1, 10])('drops the first %i fixes 60 km away, not the ones after', (staleCount) => {
    const points = DESCENT.map((point, index) =>
      index < staleCount ? moveNorth(point, 60_000) : point,
    );

    expect(analyzeTrack(points).distanceM).toBe(1200 - 8 * staleCount);
  });

  test('drops a distant fix after a stop, not the return from it', () => {
    const points = buildTrack([
      buildDescent(),
      buildSignalGap(buildStop({ durationSec: 30 })),
      buildDescent(),
    ]).map((point, index) => (index === 151 ? moveNorth(point, 250) : point));

    expect(analyzeTrack(points).distanceM).toBe(2400);
  });

  test('ignores repeated timestamps', () => {
    expect(analyzeTrack(DESCENT.flatMap((point) => [point, point]))).toMatchObject(DESCENT_TOTALS);
  });

  test('orders points by time', () => {
    expect(analyzeTrack([...DESCENT].reverse())).toMatchObject(DESCENT_TOTALS);
  });
});

describe('altitude', () => {
  test.each([null, 0])('interpolates altM=%s', (altM) => {
    const points = DESCENT.map((point, index) =>
      index > 40 && index < 90 ? { ...point, altM } : point,
    );

    expect(analyzeTrack(points)).toMatchObject(DESCENT_TOTALS);
  });

  test('ignores a spike that no slope could reach', () => {
    const points = DESCENT.map((point, index) => (index === 50 ? { ...point, altM: 1940 } : point));

    expect(analyzeTrack(points)).toMatchObject(DESCENT_TOTALS);
  });

  test('ignores a few altitudes that are offset by 20 m', () => {
    const points = DESCENT.map((point, index) =>
      index >= 50 && index < 54 ? { ...point, altM: 1980 - 2 * index } : point,
    );

    expect(analyzeTrack(points)).toMatchObject(DESCENT_TOTALS);
  });

  test('adds no vertical if the altitude is missing after a gap', () => {
    const points = buildTrack([buildDescent(), buildSignalGap(buildDescent()), buildDescent()]).map(
      (point, index) => (index > 150 ? { ...point, altM: null } : point),
    );

    expect(analyzeTrack(points).verticalM).toBe(300);
  });

  test('measures distance and speed without any altitude', () => {
    const analysis = analyzeTrack(DESCENT.map((point) => ({ ...point, altM: null })));

    expect(analysis).toMatchObject({ ...DESCENT_TOTALS, verticalM: 0, runCount: 0 });
  });
});

describe('movement', () => {
  test.each([true, false])(
    'an hour of drift adds nothing with hasReceiverData=%s',
    (hasReceiverData) => {
      const points = buildTrack([buildStop({ durationSec: 3600 })], {
        noiseSeed: 3,
        hasReceiverData,
      });

      expect(analyzeTrack(points)).toMatchObject(ZERO_TOTALS);
    },
  );

  test("a short glide that the receiver's speed confirms is not drift", () => {
    const glide = buildDescent({ verticalM: 5, distanceM: 20, durationSec: 5 });
    const shuffle = buildDescent({ verticalM: 0, distanceM: 8, durationSec: 10 });

    expect(analyzeTrack(buildTrack([glide, shuffle])).distanceM).toBe(28);
  });

  test('indoor positions that hop by 60 m add nothing', () => {
    const points = buildTrack([buildStop({ durationSec: 3600 })], { intervalSec: 5 }).map(
      (point, index) => ({
        ...moveNorth(point, index % 20 < 10 ? 0 : 60),
        accuracyM: 25,
        speedMs: null,
      }),
    );

    expect(analyzeTrack(points)).toMatchObject(ZERO_TOTALS);
  });
});

describe('speed', () => {
  test.each([-1, 0, null])('falls back to positions for speedMs=%s', (speedMs) => {
    expect(analyzeTrack(DESCENT.map((point) => ({ ...point, speedMs })))).toMatchObject(
      DESCENT_TOTALS,
    );
  });

  test.each([true, false])(
    'ignores a 25 m position error with hasReceiverData=%s',
    (hasReceiverData) => {
      const points = buildTrack([buildDescent({ distanceM: 1250, durationSec: 90 })], {
        hasReceiverData,
      }).map((point, index) => (index === 40 ? moveNorth(point, -25) : point));

      expectWithin(analyzeTrack(points).maxSpeedKmh, 50, 0.5);
    },
  );

  test.each([1, 5])(
    "ignores a spike in the receiver's speed with intervalSec=%i",
    (intervalSec) => {
      const points = buildTrack([buildDescent()], { intervalSec }).map((point, index) =>
        index === 20 ? { ...point, speedMs: 30 } : point,
      );

      expect(analyzeTrack(points).maxSpeedKmh).toBe(28.8);
    },
  );

  test('averages a peak over 3 s', () => {
    const points = DESCENT.map((point, index) =>
      index === 70 ? { ...point, speedMs: 11 } : point,
    );

    expect(analyzeTrack(points).maxSpeedKmh).toBeCloseTo(((8 + 11 + 8) / 3) * 3.6);
  });
});
