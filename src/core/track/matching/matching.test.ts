import type { MapFeature } from '@core/area/types';
import { buildLift, buildPiste } from '@test/factories/mapFeatures';
import {
  buildDescent,
  buildLiftRide,
  buildPause,
  buildStop,
  buildTrack,
} from '@test/factories/tracks';
import { buildLegCoordinates } from '@test/factories/legCoordinates';

import { analyzeTrack } from '../analyzeTrack';

describe('piste names', () => {
  const upperLeg = buildDescent({ verticalM: 100 });
  const lowerLeg = buildDescent({ bearingDeg: 120 });
  const upperPiste = buildPiste({ ref: '1', coordinates: buildLegCoordinates(upperLeg) });
  const lowerCoordinates = buildLegCoordinates(lowerLeg, [upperLeg]);
  const lowerPiste = buildPiste({ ref: '2', coordinates: lowerCoordinates });
  const getPisteRefs = (features: MapFeature[]) =>
    analyzeTrack(buildTrack([upperLeg, lowerLeg], { noiseSeed: 2 }), {
      features,
    }).runs[0]?.pistes.map(({ ref }) => ref);

  test('are in the order skied', () => {
    expect(getPisteRefs([lowerPiste, upperPiste])).toEqual(['1', '2']);
  });

  test('omit a piste that only branches off', () => {
    const coordinates = buildLegCoordinates(buildDescent({ bearingDeg: 270 }), [
      buildDescent({ verticalM: 50 }),
    ]);

    expect(getPisteRefs([upperPiste, lowerPiste, buildPiste({ ref: '3', coordinates })])).toEqual([
      '1',
      '2',
    ]);
  });

  test('are absent if most of the run is unmapped', () => {
    expect(getPisteRefs([upperPiste])).toEqual([]);
  });

  test('are absent if two pistes match equally', () => {
    expect(
      getPisteRefs([lowerPiste, buildPiste({ ref: '3', coordinates: lowerCoordinates })]),
    ).toEqual([]);
  });
});

describe("a lap's lift", () => {
  const features = [
    buildLift({ name: 'Summit Chair', coordinates: buildLegCoordinates(buildLiftRide()) }),
  ];

  test('is the one ridden before it, also across a pause', () => {
    const points = buildTrack([buildLiftRide(), buildPause(buildStop()), buildDescent()]);

    expect(analyzeTrack(points, { features }).laps).toEqual([
      { index: 0, lift: { name: 'Summit Chair', liftType: 'chair_lift' } },
    ]);
  });

  test('is null if the ride follows no mapped lift', () => {
    const points = buildTrack([buildLiftRide({ bearingDeg: 30 }), buildDescent()]);

    expect(analyzeTrack(points, { features }).laps).toEqual([{ index: 0, lift: null }]);
  });
});
