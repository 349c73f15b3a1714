import type { Feature } from 'geojson';

import type { Coordinate } from '@core/geo/types';
import { buildPiste } from '@test/factories/mapFeatures';

import { findPressedFeature } from './findPressedFeature';

const ZOOM = 14;
const DEGREES_PER_PIXEL = 360 / (512 * 2 ** ZOOM);
const piste = buildPiste();
const [lon = 0, lat = 0] = piste.geometry.coordinates[0] ?? [];
const coordinate: Coordinate = [lon, lat];

function buildCluster(offsetPx: number): Feature {
  const coordinates = [lon + offsetPx * DEGREES_PER_PIXEL, lat];
  return {
    type: 'Feature',
    geometry: { type: 'Point', coordinates },
    properties: { cluster: true },
  };
}

test('an icon under the finger wins over a piste', () => {
  const event = { coordinate, zoom: ZOOM, features: [piste, buildCluster(10)] };

  expect(findPressedFeature(event, [piste])).toBe('cluster');
});

test('a piste under the finger wins over a nearby icon', () => {
  const event = { coordinate, zoom: ZOOM, features: [piste, buildCluster(30)] };

  expect(findPressedFeature(event, [piste])).toBe(piste);
});

test('a nearby icon wins where there is no line', () => {
  const event = { coordinate, zoom: ZOOM, features: [buildCluster(30)] };

  expect(findPressedFeature(event, [piste])).toBe('cluster');
});
