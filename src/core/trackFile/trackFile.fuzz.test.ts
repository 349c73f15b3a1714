import { pairs } from 'd3-array';
import fc from 'fast-check';
import { gzipSync, strFromU8, strToU8, zipSync } from 'fflate';

import {
  buildGpxFile,
  buildSlopesEntries,
  buildTrackFileDay,
  getRefusalCode,
} from '@test/factories/trackFiles';
import { buildDescent, buildTrack, TRACK_START_T } from '@test/factories/tracks';

import { readTrackFile } from './readTrackFile';
import { decodeTrack, encodeTrack, roundTrackPoint } from './trackCodec';
import type { TrackFileDay } from './types';
import { writeGpx } from './writeGpx';

const FUZZ_OPTIONS = { seed: 20250115, numRuns: 500 };
const ZIP_OPTIONS = { mtime: TRACK_START_T };

const DAY = buildTrackFileDay({ points: buildTrack([buildDescent({ verticalM: 10 })]) });
const SLOPES_ENTRIES = buildSlopesEntries(DAY.points);

function generateDecimal(min: number, max: number) {
  return fc.double({ min, max, noNaN: true });
}

const arbitraryPoints = fc
  .uniqueArray(
    fc.record({
      t: fc.integer({ min: Date.UTC(2000, 0), max: Date.UTC(2050, 0) }),
      lat: generateDecimal(-90, 90),
      lon: fc.oneof(generateDecimal(-180, -1e-6), generateDecimal(1e-6, 180)),
      altM: fc.option(generateDecimal(-500, 9000)),
      accuracyM: fc.option(generateDecimal(0, 10_000)),
      speedMs: fc.option(generateDecimal(0, 100)),
    }),
    { minLength: 1, selector: (point) => point.t },
  )
  .map((points) =>
    points
      .sort((first, second) => first.t - second.t)
      .map((point, index) => roundTrackPoint({ ...point, segmentIndex: Math.floor(index / 3) })),
  );

/** Replaces a random span of `content` with random bytes. */
function generateByteMutation(content: Uint8Array) {
  return fc
    .tuple(
      fc.nat(content.length),
      fc.oneof(fc.nat(3), fc.nat(content.length)),
      fc.uint8Array({ maxLength: 3 }),
    )
    .map(([start, deletedCount, inserted]) =>
      Buffer.concat([content.subarray(0, start), inserted, content.subarray(start + deletedCount)]),
    );
}

/** Replaces some matches of `valuePattern` with extreme or malformed values. */
function generateValueMutation(content: Uint8Array, valuePattern: RegExp) {
  const arbitraryValue = fc.oneof(
    fc.double().map(String),
    fc.integer().map(String),
    fc.date({ noInvalidDate: true }).map((date) => date.toISOString()),
    fc.constantFrom('', '-0', '1e400', '&#0;', '&#xD800;', '&#99999999;', '2025-13-45T99:99:99Z'),
  );
  const parts = strFromU8(content)
    .split(valuePattern)
    .map((part, index) =>
      index % 2 === 0
        ? fc.constant(part)
        : fc.oneof(
            { arbitrary: fc.constant(part), weight: 8 },
            { arbitrary: arbitraryValue, weight: 1 },
          ),
    );
  return fc.tuple(...parts).map((texts) => strToU8(texts.join('')));
}

function expectUploadableDay({ points, name, utcOffsetMin }: TrackFileDay) {
  expect(points.length).toBeGreaterThan(0);
  expect(pairs(points).filter(([first, second]) => first.t >= second.t)).toEqual([]);
  expect(points.filter(({ lat, lon }) => Math.abs(lat) > 90 || Math.abs(lon) > 180)).toEqual([]);
  expect(decodeTrack(encodeTrack(points))).toEqual(points);
  expect(Number.isInteger(utcOffsetMin) && Math.abs(utcOffsetMin) <= 14 * 60).toBe(true);
  expect(name ?? 'untitled').toMatch(/^[^\p{Cc}\p{Cs}]{1,100}$/u);
}

test.each<[string, fc.Arbitrary<Uint8Array>]>([
  ['random bytes', fc.uint8Array()],
  ['GPX with altered bytes', generateByteMutation(writeGpx(DAY))],
  ['gzip with altered bytes', generateByteMutation(gzipSync(writeGpx(DAY), ZIP_OPTIONS))],
  ['ZIP with altered bytes', generateByteMutation(zipSync(SLOPES_ENTRIES, ZIP_OPTIONS))],
  [
    'GPX with altered values',
    generateValueMutation(buildGpxFile(DAY.points), /(?<=[">])([\w.:-][\w .:-]*)(?=["<])/),
  ],
  [
    'an export with altered values',
    generateValueMutation(writeGpx(DAY), /(?<=[">])([\w.:-][\w .:-]*)(?=["<])/),
  ],
  [
    'CSV with altered values',
    generateValueMutation(SLOPES_ENTRIES['RawGPS.csv'], /([^,\n]+)/).map((table) =>
      zipSync({ ...SLOPES_ENTRIES, 'RawGPS.csv': table }, ZIP_OPTIONS),
    ),
  ],
])('reading %s gives uploadable days or a TrackFileError', (_input, arbitraryContent) => {
  fc.assert(
    fc.property(arbitraryContent, (content) => {
      if (getRefusalCode(() => readTrackFile(content)) === null) {
        readTrackFile(content).forEach(expectUploadableDay);
      }
    }),
    FUZZ_OPTIONS,
  );
});

test('rounded points survive the sync format', () => {
  fc.assert(
    fc.property(arbitraryPoints, (points) => {
      expect(decodeTrack(encodeTrack(points))).toEqual(points);
    }),
    FUZZ_OPTIONS,
  );
});

test('a day survives GPX export and import', () => {
  const arbitraryDay = fc.record({
    points: arbitraryPoints,
    name: fc
      .string({
        unit: fc.oneof(
          fc.constantFrom(...'<>&"\';#]'),
          fc.string({ unit: 'grapheme-composite', maxLength: 1 }),
        ),
      })
      .map((name) => name.trim() || null),
    utcOffsetMin: fc.integer({ min: -720, max: 840 }),
  });

  fc.assert(
    fc.property(arbitraryDay.map(buildTrackFileDay), (day) => {
      expect(readTrackFile(writeGpx(day))).toEqual([day]);
    }),
    FUZZ_OPTIONS,
  );
});
