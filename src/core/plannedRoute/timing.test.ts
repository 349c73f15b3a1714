import { range } from 'd3-array';

import { MS_PER_HOUR } from '@core/time/constants';
import { buildLift } from '@test/factories/mapFeatures';

import {
  addMinutes,
  calculateDeparture,
  calculatePace,
  DEFAULT_PACE,
  estimateDurationSec,
  PACE_RUN_COUNT,
  selectPaceDayIds,
} from './timing';

function buildRun(distanceM: number, durationSec: number, startT = 0) {
  return { distanceM, startT, endT: startT + durationSec * 1000 };
}

describe('calculatePace', () => {
  test('weights runs by duration', () => {
    expect(calculatePace([buildRun(1000, 100), buildRun(2000, 400)])).toEqual({
      speedMs: 6,
      isPersonal: true,
    });
  });

  test.each([
    ['no runs', []],
    ['under 1 km of runs', [buildRun(200, 10)]],
    ['a run without a duration', [buildRun(2000, 0)]],
  ])('uses the default for %s', (_description, runs) => {
    expect(calculatePace(runs)).toBe(DEFAULT_PACE);
  });

  test('ignores old runs', () => {
    const recentRuns = range(PACE_RUN_COUNT).map((index) =>
      buildRun(800, 100, (index + 1) * MS_PER_HOUR),
    );

    expect(calculatePace([...recentRuns, buildRun(1000, 900)]).speedMs).toBe(8);
  });
});

test.each([
  ['gondola', null, 200],
  ['t-bar', null, 360],
  ['t-bar', 0, 360],
  ['t-bar', 500, 500],
  [null, null, 300],
] as const)(
  'a 900 m lift with liftType=%s and durationSec=%s takes %d s',
  (liftType, durationSec, expectedSec) => {
    const { properties } = buildLift({ liftType, durationSec });

    expect(estimateDurationSec(properties, 900, DEFAULT_PACE)).toBe(expectedSec);
  },
);

describe('calculateDeparture', () => {
  const request = {
    durationSec: 24 * 60 + 10,
    arrivalTime: { hour: 16, minute: 0 },
    utcOffsetMin: 60,
  };

  test('rounds the departure down to a minute', () => {
    expect(
      calculateDeparture({ ...request, nowT: Date.parse('2027-01-09T15:00+01:00') }),
    ).toMatchObject({
      departureT: Date.parse('2027-01-09T15:35+01:00'),
      timeUntilDepartureSec: 35 * 60,
    });
  });

  test('is not late during the departure minute', () => {
    expect(
      calculateDeparture({ ...request, nowT: Date.parse('2027-01-09T15:35:30+01:00') }).isLate,
    ).toBe(false);
  });

  test('gives the earliest arrival when the departure has passed', () => {
    expect(
      calculateDeparture({ ...request, nowT: Date.parse('2027-01-09T15:50+01:00') }),
    ).toMatchObject({
      isLate: true,
      earliestArrivalT: Date.parse('2027-01-09T16:15+01:00'),
    });
  });

  test('uses the local date when the UTC date differs', () => {
    const nowT = Date.parse('2027-07-02T09:00+12:00');

    expect(calculateDeparture({ ...request, nowT, utcOffsetMin: 720 }).departureT).toBe(
      Date.parse('2027-07-02T15:35+12:00'),
    );
  });
});

test('selectPaceDayIds stops at the day that completes the run count', () => {
  const days = ['a', 'b', 'c'].map((id) => ({ id, runCount: PACE_RUN_COUNT - 1 }));

  expect(selectPaceDayIds(days)).toEqual(['a', 'b']);
});

test('addMinutes wraps around midnight', () => {
  expect(addMinutes({ hour: 0, minute: 0 }, -5)).toEqual({ hour: 23, minute: 55 });
});
