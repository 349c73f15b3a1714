import { expectWithin } from '@test/expectWithin';
import {
  buildDescent,
  buildLiftRide,
  buildPause,
  buildSignalGap,
  buildStop,
  buildTrack,
  getTrackTime,
  type TrackLeg,
} from '@test/factories/tracks';

import { analyzeTrack } from '../analyzeTrack';

const DESCENT = buildDescent({ verticalM: 100 });
const GLIDE = buildDescent({ verticalM: 8, distanceM: 100, durationSec: 25 });

const analyzeLegs = (...legs: TrackLeg[]) => analyzeTrack(buildTrack(legs));
const getIntervalKinds = (...legs: TrackLeg[]) =>
  analyzeLegs(...legs).intervals.map(({ kind }) => kind);

describe('runs', () => {
  test.each([
    { verticalM: 21, durationSec: 30, runCount: 1 },
    { verticalM: 19, durationSec: 30, runCount: 0 },
    { verticalM: 50, durationSec: 29, runCount: 0 },
  ])('$verticalM m in $durationSec s give runCount=$runCount', ({ runCount, ...descent }) => {
    expect(analyzeLegs(buildDescent(descent)).runCount).toBe(runCount);
  });

  test('a run starts at its summit', () => {
    expectWithin(analyzeLegs(buildLiftRide(), DESCENT).runs[0]?.startT, getTrackTime(300), 1000);
  });

  test('a run includes the glide from the summit before a short wait', () => {
    const { runs } = analyzeLegs(GLIDE, buildStop(), DESCENT);

    expect(runs).toMatchObject([{ startT: getTrackTime(0), distanceM: 500, verticalM: 108 }]);
  });

  test('a run omits a walk with drifting altitude before it', () => {
    const walk = buildDescent({ verticalM: 8, distanceM: 120, durationSec: 120 });

    expectWithin(analyzeLegs(walk, DESCENT).runDistanceM, 400, 3);
  });

  test('a walk with 25 m of altitude drift is no run', () => {
    const walk = buildDescent({ verticalM: 25, distanceM: 300, durationSec: 300 });

    expect(analyzeLegs(walk).runCount).toBe(0);
  });

  test('a steep descent at walking speed is a run', () => {
    expect(analyzeLegs(buildDescent({ verticalM: 100, durationSec: 330 })).runVerticalM).toBe(100);
  });

  test('a run omits a glide before a long rest', () => {
    expect(analyzeLegs(GLIDE, buildStop({ durationSec: 600 }), DESCENT).runDistanceM).toBe(400);
  });

  test.each([
    { durationSec: 60, runCount: 1 },
    { durationSec: 61, runCount: 2 },
  ])(
    'a stop of $durationSec s gives runCount=$runCount in one lap',
    ({ durationSec, runCount }) => {
      expect(analyzeLegs(DESCENT, buildStop({ durationSec }), DESCENT)).toMatchObject({
        runCount,
        lapCount: 1,
      });
    },
  );

  test.each([
    { verticalM: 9, runCount: 1 },
    { verticalM: 13, runCount: 2 },
  ])('a climb of $verticalM m gives runCount=$runCount', ({ verticalM, runCount }) => {
    const climb = buildLiftRide({ verticalM, durationSec: 25, bearingDeg: 180 });

    expect(analyzeLegs(DESCENT, climb, DESCENT).runCount).toBe(runCount);
  });

  test('the average speed omits stops', () => {
    expect(analyzeLegs(DESCENT, buildStop({ durationSec: 40 }), DESCENT).runs[0]?.avgSpeedKmh).toBe(
      28.8,
    );
  });
});

describe('laps', () => {
  test('a lap holds the runs between two lift rides', () => {
    const { runs } = analyzeLegs(DESCENT, buildStop(), DESCENT, buildLiftRide(), DESCENT);

    expect(runs.map(({ lapIndex }) => lapIndex)).toEqual([0, 0, 1]);
  });

  test('a walk whose altitude drifts up and back starts no lap', () => {
    const walk = { distanceM: 100, durationSec: 100, bearingDeg: 180 };
    const drift = [
      buildLiftRide({ ...walk, verticalM: 12 }),
      buildDescent({ ...walk, verticalM: 8 }),
    ];

    expect(analyzeLegs(DESCENT, ...drift, DESCENT).lapCount).toBe(1);
  });

  test('a lift ridden during a pause starts a lap', () => {
    expect(analyzeLegs(DESCENT, buildPause(buildLiftRide()), DESCENT).lapCount).toBe(2);
  });
});

describe('intervals', () => {
  test('follow the order of the day', () => {
    expect(getIntervalKinds(buildLiftRide(), buildStop(), DESCENT)).toEqual([
      'lift',
      'stationary',
      'run',
    ]);
  });

  test('show 40 min without fixes as a gap', () => {
    const gap = buildSignalGap(buildStop({ durationSec: 2400 }));

    expect(getIntervalKinds(DESCENT, gap, DESCENT)).toEqual(['run', 'signalGap', 'run']);
  });

  test('show a short stop without fixes as stationary', () => {
    expect(getIntervalKinds(DESCENT, buildSignalGap(buildStop()), DESCENT)).toEqual([
      'run',
      'stationary',
      'run',
    ]);
  });

  test('omit paused time', () => {
    const { intervals } = analyzeLegs(DESCENT, buildPause(buildStop()), DESCENT);

    expect(intervals).toMatchObject([{ endT: getTrackTime(50) }, { startT: getTrackTime(171) }]);
  });
});

describe('signal gaps', () => {
  test('a run keeps the descent across a short gap', () => {
    expect(analyzeLegs(DESCENT, buildSignalGap(buildDescent()), DESCENT).runs).toMatchObject([
      { verticalM: 500 },
    ]);
  });

  test('a run keeps the distance of a step that spans a short stop', () => {
    const stopAndGo = buildSignalGap(buildDescent({ verticalM: 0, distanceM: 4, durationSec: 50 }));

    expect(analyzeLegs(DESCENT, stopAndGo, DESCENT).runDistanceM).toBe(804);
  });

  test('a long gap adds no moving time', () => {
    const gap = buildSignalGap(buildDescent({ durationSec: 2400 }));

    expect(analyzeLegs(DESCENT, gap, DESCENT).movingSec).toBe(99);
  });
});
