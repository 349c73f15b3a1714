import { sum } from 'd3-array';
import fc from 'fast-check';

import { expectWithin } from '@test/expectWithin';
import { buildLift, buildPiste } from '@test/factories/mapFeatures';
import {
  buildDescent,
  buildLiftRide,
  buildLongDay,
  buildPause,
  buildStop,
  buildTrack,
  getTrackTime,
} from '@test/factories/tracks';
import { buildLegCoordinates } from '@test/factories/legCoordinates';

import { analyzeTrack } from './analyzeTrack';

describe('three 300 m descents give 3 runs and 900 m', () => {
  const coordinates = buildLegCoordinates(buildDescent());
  const features = [buildLift({ coordinates }), buildPiste({ coordinates })];
  const cases = [60, 150, 600].flatMap((durationSec) =>
    [0, 40].flatMap((turnDeg) =>
      [1, 3, 5].flatMap((intervalSec) =>
        [undefined, 7].map((noiseSeed) => ({ durationSec, turnDeg, intervalSec, noiseSeed })),
      ),
    ),
  );

  test.each(cases)('%j', ({ durationSec, turnDeg, ...options }) => {
    const descent = buildDescent({ durationSec, turnDeg });

    const analysis = analyzeTrack(
      buildTrack([descent, buildLiftRide(), descent, buildLiftRide(), descent], options),
    );

    expect(analysis).toMatchObject({ runCount: 3, lapCount: 3 });
    expectWithin(analysis.verticalM, 900, 45);
  });

  test.each([undefined, 7])('under a mapped lift with noiseSeed=%s', (noiseSeed) => {
    const legs = [buildDescent(), buildLiftRide(), buildDescent(), buildLiftRide(), buildDescent()];

    const analysis = analyzeTrack(buildTrack(legs, { noiseSeed }), { features });

    expect(analysis.runCount).toBe(3);
    expectWithin(analysis.verticalM, 900, 45);
  });
});

describe('totals', () => {
  test('a lift adds to distanceM but not to runDistanceM', () => {
    const analysis = analyzeTrack(buildTrack([buildLiftRide(), buildDescent()]));

    expect(analysis.distanceM).toBe(2400);
    expectWithin(analysis.runDistanceM, 1200, 10);
  });

  test('a descent too short for a run adds to verticalM only', () => {
    const analysis = analyzeTrack(buildTrack([buildDescent({ verticalM: 18, durationSec: 40 })]));

    expect(analysis).toMatchObject({ verticalM: 18, runVerticalM: 0, runCount: 0 });
  });

  test('drops below 2 m add no vertical', () => {
    const roller = { verticalM: 1.8, distanceM: 50, durationSec: 10, bearingDeg: 180 };
    const legs = [buildDescent(roller), buildLiftRide(roller), buildDescent(roller)];

    expect(analyzeTrack(buildTrack(legs)).verticalM).toBe(0);
  });

  test('a short stop adds no moving time', () => {
    const legs = [buildDescent(), buildStop({ durationSec: 40 }), buildDescent()];

    expect(analyzeTrack(buildTrack(legs)).movingSec).toBe(300);
  });

  test('the listed runs add up to the run totals', () => {
    const { runs, runDistanceM, runVerticalM } = analyzeTrack(buildLongDay({ pointCount: 3600 }));

    expect(sum(runs, (run) => run.distanceM)).toBe(runDistanceM);
    expect(sum(runs, (run) => run.verticalM)).toBe(runVerticalM);
  });

  test('nothing is added across a pause', () => {
    const pause = buildPause(buildDescent({ distanceM: 4000, durationSec: 600 }));

    const analysis = analyzeTrack(buildTrack([buildDescent(), pause, buildDescent()]));

    expect(analysis).toMatchObject({ distanceM: 2392, verticalM: 598, movingSec: 299 });
  });

  test.each([0, 1])('%i points give zero totals', (pointCount) => {
    const analysis = analyzeTrack(buildTrack([buildDescent()]).slice(0, pointCount));

    expect(analysis).toMatchObject({ distanceM: 0, maxSpeedKmh: 0, intervals: [], thumbnail: [] });
  });
});

describe('thumbnail', () => {
  test('has about 120 coordinates for a long day', () => {
    expectWithin(analyzeTrack(buildLongDay()).thumbnail.flat().length, 120, 40);
  });

  test('has no line across a pause', () => {
    const legs = [buildDescent(), buildPause(buildDescent()), buildDescent()];

    expect(analyzeTrack(buildTrack(legs)).thumbnail).toHaveLength(2);
  });
});

test('arbitrary points give a result that JSON preserves', () => {
  const arbitraryPoint = fc.record({
    t: fc.integer({ min: 0, max: 2000 }).map(getTrackTime),
    lat: fc.double({ min: 46, max: 46.01, noNaN: true }),
    lon: fc.double({ min: 14, max: 14.01, noNaN: true }),
    altM: fc.oneof(fc.constantFrom(null, 0), fc.integer({ min: 1800, max: 2000 })),
    accuracyM: fc.option(fc.integer({ min: 0, max: 40 })),
    speedMs: fc.option(fc.integer({ min: -1, max: 60 })),
    segmentIndex: fc.constant(0),
  });

  fc.assert(
    fc.property(fc.array(arbitraryPoint, { maxLength: 150, size: 'max' }), (points) => {
      const analysis = analyzeTrack(points, { features: [buildLift(), buildPiste()] });
      expect(JSON.parse(JSON.stringify(analysis))).toEqual(analysis);
    }),
    { seed: 1 },
  );
});
