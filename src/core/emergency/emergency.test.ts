import { buildArea } from '@test/factories/areas';
import { buildLift, buildPiste } from '@test/factories/mapFeatures';

import { formatCoordinates } from './coordinates';
import { getEmergencyNumber } from './emergencyNumber';
import { findCountryCode, findLandmark } from './surroundings';

test.each([
  ['CA', '911'],
  ['JP', '119'],
  ['AU', '000'],
  ['SI', '112'],
  [null, '112'],
])('the emergency number of %s is %s', (countryCode, expectedNumber) => {
  expect(getEmergencyNumber(countryCode)).toBe(expectedNumber);
});

test.each([
  [{ lat: 46.297314, lon: 14.5 }, '46.29731° N', '14.50000° E'],
  [{ lat: -33.35, lon: -70.249999 }, '33.35000° S', '70.25000° W'],
])('formats %j with hemisphere letters', (position, latitude, longitude) => {
  expect(formatCoordinates(position)).toEqual({ latitude, longitude });
});

test('takes the country from the nearest area', () => {
  const areas = [buildArea({ country: 'AT', bbox: [14, 46.2, 14.1, 46.3] }), buildArea()];

  expect(findCountryCode({ lat: 46.1, lon: 14 }, areas)).toBe('SI');
});

test('takes no country from a distant area', () => {
  expect(findCountryCode({ lat: 47, lon: 14 }, [buildArea()])).toBeNull();
});

test('finds the nearest line among several areas', () => {
  const lift = buildLift({
    coordinates: [
      [14.01, 46, 1700],
      [14.01, 46.01, 2000],
    ],
  });
  const areaMaps = [
    { area: buildArea(), features: [buildPiste()] },
    { area: buildArea({ id: 'neighbor' }), features: [lift] },
  ];

  expect(findLandmark({ lat: 46.005, lon: 14.009 }, areaMaps)).toMatchObject({
    area: { id: 'neighbor' },
    feature: lift,
    distanceM: expect.closeTo(77, 0),
  });
});

test('a line more than 3 km away is no landmark', () => {
  const areaMaps = [{ area: buildArea(), features: [buildPiste()] }];

  expect(findLandmark({ lat: 46.04, lon: 14 }, areaMaps)).toBeNull();
});
