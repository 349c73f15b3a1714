import { getBoundingBox } from './boundingBox';
import { getDistanceM, getLineLengthM } from './distance';

test('one degree of longitude at 60° north is 55.6 km', () => {
  expect(getDistanceM({ lat: 60, lon: 10 }, { lat: 60, lon: 11 })).toBeCloseTo(55_597, 0);
});

test('the distance across the antimeridian takes the short way', () => {
  expect(getDistanceM({ lat: 0, lon: 179.999 }, { lat: 0, lon: -179.999 })).toBeCloseTo(222, 0);
});

test('the length of a line is the sum of its segments', () => {
  expect(
    getLineLengthM([
      [0, 0],
      [0, 0.001],
      [0, 0],
    ]),
  ).toBeCloseTo(222, 0);
});

test('the bounding box spans the extreme coordinates', () => {
  expect(
    getBoundingBox([
      [14, 47],
      [15, 46],
    ]),
  ).toEqual([14, 46, 15, 47]);
});
