import { expectWithin } from '@test/expectWithin';
import { buildLift, buildPiste } from '@test/factories/mapFeatures';
import {
  buildDescent,
  buildDrive,
  buildSignalGap,
  buildStop,
  buildTrack,
} from '@test/factories/tracks';
import { buildLegCoordinates } from '@test/factories/legCoordinates';

import { analyzeTrack } from '../analyzeTrack';

describe('a lift ridden down', () => {
  const ride = buildDescent({ durationSec: 240 });
  const coordinates = buildLegCoordinates(ride);
  const features = [buildLift({ name: 'Valley Gondola', liftType: 'gondola', coordinates })];

  test.each([undefined, 5])('adds nothing with noiseSeed=%s', (noiseSeed) => {
    const analysis = analyzeTrack(buildTrack([ride], { noiseSeed }), { features });

    expect(analysis).toMatchObject({ runCount: 0, verticalM: 0, maxSpeedKmh: 0 });
  });

  test('is listed with its lift', () => {
    expect(analyzeTrack(buildTrack([ride]), { features }).exclusions).toMatchObject([
      { reason: 'liftDown', verticalM: 300, lift: { name: 'Valley Gondola' } },
    ]);
  });

  test('leaves the run that follows without a stop', () => {
    expectWithin(
      analyzeTrack(buildTrack([ride, buildDescent({ verticalM: 100 })]), { features }).runVerticalM,
      100,
      10,
    );
  });

  test('is not a turning descent under the lift', () => {
    const points = buildTrack([buildDescent({ durationSec: 240, turnDeg: 40 })]);

    expect(analyzeTrack(points, { features })).toMatchObject({ runCount: 1, exclusions: [] });
  });

  test('is not a straight descent at varying speed under the lift', () => {
    const legs = [25, 70, 40, 90, 22, 55].map((durationSec) =>
      buildDescent({ verticalM: 50, durationSec }),
    );

    expect(analyzeTrack(buildTrack(legs), { features })).toMatchObject({
      runCount: 1,
      exclusions: [],
    });
  });

  test('is never a drag lift', () => {
    const dragLift = buildLift({ liftType: 't-bar', coordinates });

    expect(analyzeTrack(buildTrack([ride]), { features: [dragLift] }).runCount).toBe(1);
  });
});

describe('a drive', () => {
  const parkingLot = buildDrive({ verticalM: 0, distanceM: 150, durationSec: 55 });
  const gentleRun = buildDescent({ verticalM: 100, distanceM: 1000, durationSec: 160 });

  test.each([
    ['a valley road', [buildDrive()]],
    ['a mountain road', [buildDrive({ verticalM: 400 })]],
    ['an uphill road', [buildDrive({ verticalM: -300 })]],
    ['a road without signal', [buildSignalGap(buildDrive()), buildStop()]],
  ])('on %s adds nothing', (_, legs) => {
    const analysis = analyzeTrack(buildTrack([buildDescent(), buildStop(), ...legs]));

    expect(analysis).toMatchObject({
      distanceM: 1200,
      movingSec: 150,
      maxSpeedKmh: 28.8,
      runCount: 1,
      exclusions: [{ reason: 'vehicle' }],
    });
  });

  test('leaves the run that it follows without a stop', () => {
    expectWithin(analyzeTrack(buildTrack([buildDescent(), buildDrive()])).verticalM, 300, 15);
  });

  test('includes the slow parts between its traffic stops', () => {
    const village = buildDrive({ verticalM: 40, distanceM: 900, durationSec: 130 });
    const stop = buildStop({ durationSec: 90 });
    const legs = [parkingLot, stop, village, stop, buildDrive(), stop, village];

    const analysis = analyzeTrack(buildTrack([buildDescent(), buildStop(), ...legs]));

    expect(analysis).toMatchObject({ distanceM: 1200, exclusions: [{ reason: 'vehicle' }] });
  });

  test('at 25 km/h through a level village adds nothing', () => {
    const village = buildDrive({ verticalM: 10, distanceM: 1500, durationSec: 216 });

    const analysis = analyzeTrack(buildTrack([parkingLot, village], { noiseSeed: 1 }));

    expect(analysis).toMatchObject({ distanceM: 0, verticalM: 0, movingSec: 0 });
  });

  test('leaves a gentle run before a long stop', () => {
    const legs = [gentleRun, buildStop({ durationSec: 200 }), buildDrive()];

    expect(analyzeTrack(buildTrack(legs)).runCount).toBe(1);
  });

  test('leaves a gentle run on a mapped piste before a short stop', () => {
    const features = [buildPiste({ coordinates: buildLegCoordinates(gentleRun) })];
    const points = buildTrack([gentleRun, buildStop(), buildDrive()]);

    expect(analyzeTrack(points, { features }).runCount).toBe(1);
  });

  test('is not an unmapped cat track at 20 km/h', () => {
    const catTrack = buildDescent({ verticalM: 80, distanceM: 2000, durationSec: 360 });

    expect(analyzeTrack(buildTrack([catTrack], { noiseSeed: 1 })).exclusions).toEqual([]);
  });

  test('is not a position that moves back and forth', () => {
    const legs = [0, 180, 0, 180, 0, 180, 0, 180].map((bearingDeg) =>
      buildDescent({ verticalM: 0, distanceM: 150, durationSec: 25, bearingDeg }),
    );

    expect(analyzeTrack(buildTrack(legs)).exclusions).toEqual([]);
  });

  test('is not a long, flat, mapped piste', () => {
    const leg = buildDrive({ verticalM: 400 });
    const features = [buildPiste({ coordinates: buildLegCoordinates(leg) })];

    expect(analyzeTrack(buildTrack([leg]), { features }).runCount).toBe(1);
  });
});
