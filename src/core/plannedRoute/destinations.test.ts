import type { MapFeature } from '@core/area/types';
import { buildPosition, buildSlopeLift, buildSlopePiste } from '@test/factories/routeFeatures';

import { listDestinations, searchDestinations } from './destinations';

function searchIds(features: MapFeature[], query: string) {
  const destinations = listDestinations(features, ({ name, ref }) => [name, ref].join(' '));
  const matches = searchDestinations(destinations, query, buildPosition(0, 0));
  return matches.map(({ feature }) => feature.properties.id);
}

test('lists a piste once, as its top part', () => {
  const features = [
    buildSlopePiste('lower', '0,500 0,0', { ref: '7', name: null }),
    buildSlopePiste('upper', '0,1000 0,500', { ref: '7', name: null }),
  ];

  expect(searchIds(features, '7')).toEqual(['upper']);
});

test('matches a prefix regardless of case and diacritics', () => {
  const features = [buildSlopeLift('Söldenbahn', '0,0 0,500'), buildSlopeLift('Alm', '0,0 0,500')];

  expect(searchIds(features, 'SOLD')).toEqual(['Söldenbahn']);
});

test('lists the nearest destination first', () => {
  const features = [buildSlopeLift('far', '0,900 0,1500'), buildSlopeLift('near', '0,100 0,500')];

  expect(searchIds(features, '')).toEqual(['near', 'far']);
});

test('lists an exact piste number before a nearer partial match', () => {
  const features = [buildSlopePiste('10', '0,100 0,0'), buildSlopePiste('1', '0,900 0,500')];

  expect(searchIds(features, '1')).toEqual(['1', '10']);
});
