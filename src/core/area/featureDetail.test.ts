import { METERS_PER_DEGREE_LAT } from '@core/geo/distance';
import { buildLift, buildPiste, buildPointOfInterest } from '@test/factories/mapFeatures';

import { getFeatureDetail } from './featureDetail';

/** On a slope at the equator that falls from 2,000 m by 1 m per 5 m northward. */
function buildPart(id: string, northingsM: number[], { ref = '1', eastingM = 0 } = {}) {
  return buildPiste({
    id,
    ref,
    coordinates: northingsM.map((northingM) => [
      eastingM / METERS_PER_DEGREE_LAT,
      northingM / METERS_PER_DEGREE_LAT,
      2000 - northingM / 5,
    ]),
  });
}

const WHOLE_SLOPE = { lengthM: expect.closeTo(1000, 0), verticalM: 200 };

test.each([
  ['consecutive parts', [0, 400], [400, 1000]],
  ['a part mapped uphill', [0, 400], [1000, 400]],
  ['a gap between parts', [0, 400], [500, 1000]],
  ['a parallel variant', [0, 300, 700, 1000], [300, 700]],
  ['a part that joins another midway', [0, 600], [300, 600, 1000]],
  ['a part that leaves another midway', [0, 300, 600], [300, 1000]],
])('measures one way down across %s', (_name, firstNorthingsM, secondNorthingsM) => {
  const first = buildPart('first', firstNorthingsM);
  const second = buildPart('second', secondNorthingsM);

  expect(getFeatureDetail(first, [first, second])).toMatchObject(WHOLE_SLOPE);
  expect(getFeatureDetail(second, [first, second])).toMatchObject(WHOLE_SLOPE);
});

test('highlights the connected parts with the same number only', () => {
  const upper = buildPart('upper', [0, 400]);
  const lower = buildPart('lower', [400, 1000]);
  const otherNumber = buildPart('other-number', [400, 1000], { ref: '2' });
  const otherValley = buildPart('other-valley', [400, 1000], { eastingM: 5000 });

  const detail = getFeatureDetail(upper, [upper, lower, otherNumber, otherValley]);

  expect(detail.parts).toEqual([upper, lower]);
});

test('describes the first piste of a shared section', () => {
  const shared = buildPart('shared', [0, 400], { ref: '1, 2' });

  const detail = getFeatureDetail(shared, [shared, buildPart('own', [400, 1000])]);

  expect(detail).toMatchObject({ properties: { ref: '1' }, ...WHOLE_SLOPE });
});

test('does not merge unlabeled pistes', () => {
  const piste = buildPiste();

  expect(getFeatureDetail(piste, [piste, buildPiste({ id: 'other' })]).parts).toEqual([piste]);
});

test('profiles a lift uphill', () => {
  expect(getFeatureDetail(buildLift(), [])).toMatchObject({
    profile: [
      { distanceM: 0, elevationM: 1700 },
      { distanceM: expect.closeTo(1112, 0), elevationM: 2000 },
    ],
  });
});

test('gives the elevation of a hut', () => {
  expect(getFeatureDetail(buildPointOfInterest(), [])).toMatchObject({
    type: 'point',
    elevationM: 2000,
  });
});
