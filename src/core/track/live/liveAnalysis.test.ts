import { sum } from 'd3-array';

import { getLineLengthM } from '@core/geo/distance';
import { expectWithin } from '@test/expectWithin';
import {
  buildDescent,
  buildDrive,
  buildLiftRide,
  buildLongDay,
  buildPause,
  buildSignalGap,
  buildStop,
  buildTrack,
} from '@test/factories/tracks';

import { analyzeTrack } from '../analyzeTrack';
import type { TrackPoint } from '../types';
import { LiveAnalysis } from './liveAnalysis';
import { MAX_SPARKLINE_POINT_COUNT } from './progress';

const MIXED_LEGS = [
  buildLiftRide(),
  buildDescent({ verticalM: 15, distanceM: 100, durationSec: 25 }),
  buildStop({ durationSec: 250 }),
  buildDescent({ turnDeg: 40 }),
  buildPause(buildLiftRide()),
  buildDescent(),
  buildStop({ durationSec: 900 }),
  buildDescent(),
  buildSignalGap(buildLiftRide({ verticalM: 600 })),
  buildDescent(),
  buildStop(),
  buildDrive(),
];

function recordPoints(points: readonly TrackPoint[]) {
  const live = new LiveAnalysis();
  for (const point of points) live.appendPoints([point]);
  return live;
}

test.each([
  ['an 8 h day', buildLongDay()],
  ['a day that ends in a run', buildLongDay({ pointCount: 2450 })],
  ['pauses, gaps and a drive', buildTrack(MIXED_LEGS, { noiseSeed: 2 })],
  ['a fix every 5 s', buildTrack(MIXED_LEGS, { intervalSec: 5, hasReceiverData: false })],
])('the totals equal those of analyzeTrack for %s', (_, points) => {
  expect(analyzeTrack(points)).toMatchObject(recordPoints(points).getSnapshot().totals);
});

test('a recovered day continues with the same totals', () => {
  const points = buildLongDay({ pointCount: 5000 });
  const live = new LiveAnalysis();

  live.appendPoints(points.slice(0, 3300));
  live.appendPoints(points.slice(3300));

  expect(analyzeTrack(points)).toMatchObject(live.getSnapshot().totals);
});

test('the last run outlasts a checkpoint', () => {
  const points = buildTrack([
    buildDescent(),
    buildLiftRide(),
    buildDescent(),
    buildStop({ durationSec: 900 }),
  ]);

  expect(recordPoints(points).getSnapshot().lastRun).toEqual(analyzeTrack(points).runs[1]);
});

test.each([true, false])('reports the current speed with hasReceiverData=%s', (hasReceiverData) => {
  const live = recordPoints(buildTrack([buildLiftRide(), buildDescent()], { hasReceiverData }));

  expect(live.getSnapshot().position?.speedKmh).toBe(28.8);
});

test('has no position before the first fix', () => {
  expect(new LiveAnalysis().getSnapshot()).toMatchObject({
    position: null,
    totals: { distanceM: 0 },
  });
});

test.each([
  ['8 h of skiing', buildLongDay()],
  ['a 2 h rest', buildTrack([buildDescent(), buildStop({ durationSec: 7200 })], { noiseSeed: 1 })],
])('analyzes less than one lap after %s', (_, points) => {
  expect(recordPoints(points).openPointCount).toBeLessThan(600);
});

test('the sparkline spans the day in a bounded size', () => {
  const points = buildLongDay();

  const { sparkline } = recordPoints(points).getSnapshot();

  expect(sparkline.length).toBeLessThanOrEqual(MAX_SPARKLINE_POINT_COUNT);
  expect([sparkline[0]?.t, sparkline.at(-1)?.t]).toEqual([points[0]?.t, points.at(-1)?.t]);
});

test('the final and open lines cover the track once', () => {
  const { finalLines, openLines } = recordPoints(
    buildTrack([buildDescent(), buildLiftRide(), buildDescent()]),
  ).getSnapshot();

  expectWithin(
    sum([...finalLines, ...openLines], ({ coordinates }) => getLineLengthM(coordinates)),
    3600,
    10,
  );
});
