import { max } from 'd3-array';

import { getDistanceM, getLineLengthM } from '@core/geo/distance';
import { expectWithin } from '@test/expectWithin';
import {
  buildDescent,
  buildLiftRide,
  buildLongDay,
  buildPause,
  buildSignalGap,
  buildStop,
  buildTrack,
  getTrackTime,
  moveNorth,
  TRACK_ORIGIN,
} from '@test/factories/tracks';

import { analyzeTrack } from '../analyzeTrack';
import type { TrackPoint } from '../types';
import { getMeanSlopeDeg, getRunSpeedPieces, getRunSpeedSeries } from './runDetail';
import { getAltitudeSeries, getDurationSecByKind } from './timeline';
import { getTrackLines } from './trackLines';
import { getPositionAtTime } from './trackPosition';
import { createTrackView } from './trackView';

const buildView = (points: TrackPoint[]) => createTrackView(points, analyzeTrack(points));
const getLineLengthsM = (points: TrackPoint[]) =>
  getTrackLines(buildView(points)).map(({ coordinates }) => getLineLengthM(coordinates));

describe('getTrackLines', () => {
  test('returns a line for each kind of movement and none for a rest', () => {
    const view = buildView(
      buildTrack([buildLiftRide(), buildStop(), buildDescent()], { noiseSeed: 1 }),
    );

    expect(getTrackLines(view).map(({ kind }) => kind)).toEqual(['lift', 'run']);
  });

  test('draws nothing across a pause', () => {
    const points = buildTrack([
      buildDescent(),
      buildPause(buildDescent({ distanceM: 4000 })),
      buildDescent(),
    ]);

    expect(getLineLengthsM(points)).toEqual([expect.closeTo(1200, -1), expect.closeTo(1192, -1)]);
  });

  test('omits a dropped point', () => {
    const points = buildTrack([buildDescent()]).map((point, index) =>
      index === 70 ? moveNorth(point, 5000) : point,
    );

    expect(getLineLengthsM(points)).toEqual([expect.closeTo(1200, -1)]);
  });
});

describe('timeline', () => {
  test('downsamples a long day', () => {
    const series = getAltitudeSeries(buildView(buildLongDay()));

    expectWithin(series.flatMap(({ points }) => points).length, 600, 200);
  });

  test('has no altitudes in a signal gap', () => {
    const points = buildTrack([
      buildDescent(),
      buildSignalGap(buildStop({ durationSec: 2400 })),
      buildDescent(),
    ]);

    expect(getAltitudeSeries(buildView(points))[1]).toMatchObject({
      kind: 'signalGap',
      points: [],
    });
  });

  test('sums the time of each kind', () => {
    const { intervals } = analyzeTrack(
      buildTrack([buildStop(), buildLiftRide(), buildStop(), buildDescent()]),
    );

    expect(getDurationSecByKind(intervals)).toEqual({
      run: expect.closeTo(150, -1),
      lift: expect.closeTo(300, -1),
      stationary: expect.closeTo(240, -1),
      vehicle: 0,
      signalGap: 0,
    });
  });
});

describe('getPositionAtTime', () => {
  const view = buildView(
    buildTrack([buildDescent(), buildPause(buildDescent()), buildDescent()], { intervalSec: 5 }),
  );

  test('interpolates between fixes', () => {
    const position = getPositionAtTime(view, getTrackTime(52));

    expect(position).toMatchObject({ altM: expect.closeTo(1896), speedKmh: 28.8 });
    expect(position && getDistanceM(TRACK_ORIGIN, position)).toBeCloseTo(416);
  });

  test.each([
    ['before the start', -10, 2000],
    ['in a pause', 200, 1700],
    ['after the end', 999, 1100],
  ])('holds a position %s', (_, elapsedSec, altM) => {
    expect(getPositionAtTime(view, getTrackTime(elapsedSec))?.altM).toBe(altM);
  });

  test('returns null without points', () => {
    expect(getPositionAtTime(buildView([]), 0)).toBeNull();
  });
});

describe('run detail', () => {
  test("the peak of a downsampled speed series is the run's max speed", () => {
    const points = buildTrack([buildDescent({ verticalM: 1800, turnDeg: 40 })], { noiseSeed: 4 });
    const { runs } = analyzeTrack(points);

    const series = runs.flatMap((run) => getRunSpeedSeries(buildView(points), run));

    expectWithin(series.length, 250, 50);
    expect(max(series, ({ speedKmh }) => speedKmh)).toBe(runs[0]?.maxSpeedKmh);
  });

  test('each piece of the line has its own speed', () => {
    const points = buildTrack([buildDescent(), buildDescent({ durationSec: 100 })]);

    const pieces = analyzeTrack(points).runs.flatMap((run) =>
      getRunSpeedPieces(buildView(points), run),
    );

    expect([pieces[1]?.speedKmh, pieces.at(-1)?.speedKmh]).toEqual([28.8, 43.2]);
  });

  test('the mean slope is in degrees', () => {
    expect(getMeanSlopeDeg({ verticalM: 300, distanceM: 1200 })).toBeCloseTo(14.04);
  });
});
