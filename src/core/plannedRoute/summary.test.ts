import type { LineFeature } from '@core/area/types';
import { buildSlopeLift, buildSlopePiste } from '@test/factories/routeFeatures';

import { buildElevationProfile, buildRouteContent, summarizeRoute } from './summary';

const PACE = { speedMs: 5, isPersonal: true };

function buildStep({ properties, geometry }: LineFeature) {
  return { feature: properties, coordinates: geometry.coordinates };
}

const CHAIR = buildStep(buildSlopeLift('chair', '0,0 0,1200', { durationSec: 360 }));
const PISTE = buildStep(buildSlopePiste('piste', '0,1200 0,0'));

describe('summarizeRoute', () => {
  test('counts lifts in the distance and only descents in the vertical', () => {
    expect(summarizeRoute({ steps: [CHAIR, PISTE] }, PACE)).toMatchObject({
      distanceM: expect.closeTo(2400),
      verticalM: 300,
    });
  });

  test('adds no vertical for a lift ridden down', () => {
    const step = buildStep(buildSlopeLift('gondola', '0,1200 0,0', { liftType: 'gondola' }));

    expect(summarizeRoute({ steps: [step] }, PACE).verticalM).toBe(0);
  });

  test('adds the wait, the ride and the descent at the given pace', () => {
    expect(summarizeRoute({ steps: [CHAIR, PISTE] }, PACE).durationSec).toBe(120 + 360 + 240);
  });

  test('adds the walk between two steps', () => {
    const piste = buildStep(buildSlopePiste('piste', '60,1200 60,0'));

    expect(summarizeRoute({ steps: [CHAIR, piste] }, PACE).durationSec).toBe(120 + 360 + 60 + 240);
  });

  test('adds the access walk of a found route', () => {
    expect(summarizeRoute({ steps: [PISTE], accessDistanceM: 180 }, PACE).durationSec).toBe(
      180 + 240,
    );
  });

  test('returns zero totals for an empty route', () => {
    expect(summarizeRoute({ steps: [] }, PACE)).toEqual({
      steps: [],
      distanceM: 0,
      verticalM: 0,
      durationSec: 0,
      bbox: null,
    });
  });
});

describe('buildElevationProfile', () => {
  test('accumulates the distance across steps', () => {
    expect(buildElevationProfile([CHAIR, PISTE])?.sections[1]?.points).toEqual([
      { distanceM: expect.closeTo(1200), elevationM: 300 },
      { distanceM: expect.closeTo(2400), elevationM: 0 },
    ]);
  });

  test('gives the elevation range', () => {
    expect(buildElevationProfile([PISTE])).toMatchObject({ minElevationM: 0, maxElevationM: 300 });
  });

  test('returns null for an empty route', () => {
    expect(buildElevationProfile([])).toBeNull();
  });
});

test('buildRouteContent lists a repeated feature once per step', () => {
  expect(buildRouteContent([CHAIR, PISTE, CHAIR])).toEqual({
    featureIds: ['chair', 'piste', 'chair'],
    steps: [CHAIR, PISTE, CHAIR],
    distanceM: expect.closeTo(3600),
    verticalM: 300,
  });
});
