import { gunzipSync, gzipSync, strFromU8, strToU8 } from 'fflate';

import { buildTrackFileDay, getRefusalCode } from '@test/factories/trackFiles';
import { buildLongDay } from '@test/factories/tracks';

import { decodeTrack, encodeTrack, roundTrackPoint } from './trackCodec';
import { writeGpx } from './writeGpx';

const POINTS = [
  { t: 5000, lat: 46.3, lon: -14.5, altM: 2000, accuracyM: null, speedMs: 1.25, segmentIndex: 0 },
  { t: 6000, lat: 46.300001, lon: -14.5, altM: null, accuracyM: 5, speedMs: 2, segmentIndex: 0 },
  {
    t: 7001,
    lat: 46.3,
    lon: -14.49999,
    altM: 1999.5,
    accuracyM: 4.5,
    speedMs: null,
    segmentIndex: 1,
  },
];

const COLUMNS = {
  formatVersion: 1,
  t: [5000, 1000, 1001],
  lat: [46_300_000, 1, -1],
  lon: [-14_500_000, 0, 10],
  altM: [20_000, null, -5],
  accuracyM: [null, 50, -5],
  speedMs: [125, 75, null],
  segmentIndex: [0, 0, 1],
};

function compressJson(value: unknown) {
  return gzipSync(strToU8(JSON.stringify(value)), { level: 0 });
}

afterEach(() => jest.useRealTimers());

test('encodes each value as the difference from the previous non-null value', () => {
  expect(JSON.parse(strFromU8(gunzipSync(encodeTrack(POINTS))))).toEqual(COLUMNS);
});

test('decodes the columns', () => {
  expect(decodeTrack(compressJson(COLUMNS))).toEqual(POINTS);
});

test('encodes to the same bytes at a later time', () => {
  jest.useFakeTimers();
  const firstBytes = encodeTrack(POINTS);
  jest.advanceTimersByTime(5000);

  expect(encodeTrack(POINTS)).toEqual(firstBytes);
});

test('rounds each field to its unit', () => {
  const point = {
    t: 1000.6,
    lat: 46.1234567,
    lon: -0.0000001,
    altM: 1999.96,
    accuracyM: 4.44,
    speedMs: 1.236,
    segmentIndex: 2,
  };

  expect(roundTrackPoint(point)).toEqual({
    t: 1001,
    lat: 46.123457,
    lon: 0,
    altM: 2000,
    accuracyM: 4.4,
    speedMs: 1.24,
    segmentIndex: 2,
  });
});

test('encodes an 8 h day in at most 200 kB', () => {
  expect(encodeTrack(buildLongDay()).length).toBeLessThanOrEqual(200_000);
});

test('encodes an 8 h day in at most half the size of gzip GPX', () => {
  const day = buildTrackFileDay({ points: buildLongDay() });

  expect(encodeTrack(day.points).length).toBeLessThanOrEqual(gzipSync(writeGpx(day)).length / 2);
});

test.each([
  ['a newer version', 'unsupported_format', compressJson({ ...COLUMNS, formatVersion: 2 })],
  ['a missing column', 'damaged', compressJson({ ...COLUMNS, altM: undefined })],
  ['a short column', 'damaged', compressJson({ ...COLUMNS, altM: [1] })],
  ['a null latitude', 'damaged', compressJson({ ...COLUMNS, lat: [1, null, 1] })],
  ['a string value', 'damaged', compressJson({ ...COLUMNS, t: [1, '1', 1] })],
  ['a truncated download', 'damaged', encodeTrack(POINTS).slice(0, 60)],
  [
    'an altered digit',
    'damaged',
    strToU8(strFromU8(compressJson(COLUMNS), true).replace('463', '563'), true),
  ],
  ["a captive portal's page", 'damaged', strToU8('<html>Sign in</html>')],
])('refuses %s as %s', (_form, expected, bytes) => {
  expect(getRefusalCode(() => decodeTrack(bytes))).toBe(expected);
});
