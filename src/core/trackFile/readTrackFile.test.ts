import { gzipSync, strFromU8, strToU8, Zip, ZipDeflate, zipSync } from 'fflate';

import { MAX_POINT_COUNT } from '@core/track/types';
import {
  buildGpxFile,
  buildSkizFile,
  buildSlopesEntries,
  buildSlopesFile,
  buildTrackFileDay,
  getRefusalCode,
} from '@test/factories/trackFiles';

import { MAX_TRACK_FILE_BYTES } from './limits';
import { listTrackFileEntries, readTrackFile } from './readTrackFile';

const POINTS = buildTrackFileDay().points;
const GPX = buildGpxFile(POINTS);
const SLOPES_ENTRIES = buildSlopesEntries(POINTS);
const SLOPES_DAY = { points: POINTS, name: 'Krvavec', utcOffsetMin: 60, edits: null };

const DIRECTORY_FIELD_OFFSETS = { signature: 0, flags: 8, compressedSize: 20, size: 24 };

/** Overwrites a field of the first entry's central directory header. */
function setDirectoryField(
  archive: Uint8Array,
  field: keyof typeof DIRECTORY_FIELD_OFFSETS,
  value: number,
) {
  const bytes = Buffer.from(archive);
  bytes.writeUInt32LE(value, bytes.indexOf('PK\x01\x02') + DIRECTORY_FIELD_OFFSETS[field]);
  return bytes;
}

function getFileRefusalCode(content: Uint8Array) {
  return getRefusalCode(() => readTrackFile(content));
}

describe('Slopes and Ski Tracks', () => {
  test('reads a .slopes file', () => {
    expect(readTrackFile(buildSlopesFile(POINTS))).toEqual([SLOPES_DAY]);
  });

  test('reads a .skiz file', () => {
    expect(readTrackFile(buildSkizFile(POINTS))).toEqual([
      { points: POINTS, name: 'Day 1', utcOffsetMin: 120, edits: null },
    ]);
  });

  test('reads a speed and an accuracy of -1 as unknown', () => {
    const points = POINTS.map((point) => ({ ...point, speedMs: null, accuracyM: null }));

    expect(readTrackFile(buildSlopesFile(points))).toMatchObject([{ points }]);
  });

  test('reads a fractional time zone offset', () => {
    const content = zipSync(buildSlopesEntries(POINTS, { timeZoneOffset: -3.5 }));

    expect(readTrackFile(content)).toMatchObject([{ utcOffsetMin: -210 }]);
  });

  test('decodes entities in the name', () => {
    const metadata = strToU8('<Activity locationName="Anz&#232;re &amp; Crans"/>');

    expect(readTrackFile(zipSync({ ...SLOPES_ENTRIES, 'Metadata.xml': metadata }))).toMatchObject([
      { name: 'Anzère & Crans' },
    ]);
  });

  test('reads a file without metadata', () => {
    const content = zipSync({ 'RawGPS.csv': SLOPES_ENTRIES['RawGPS.csv'] });

    expect(readTrackFile(content)).toEqual([{ ...SLOPES_DAY, name: null }]);
  });

  test('reads a file that was unpacked and zipped again as a directory', () => {
    expect(readTrackFile(zipSync({ Monday: SLOPES_ENTRIES }))).toEqual([SLOPES_DAY]);
  });

  test('reads a table with CRLF and empty rows', () => {
    const table = strFromU8(SLOPES_ENTRIES['RawGPS.csv']).replaceAll('\n', '\r\n\r\n');

    expect(readTrackFile(zipSync({ ...SLOPES_ENTRIES, 'RawGPS.csv': strToU8(table) }))).toEqual([
      SLOPES_DAY,
    ]);
  });

  test.each([
    ['no rows', 'no_points', ''],
    ['a truncated row', 'damaged', '1736931600,46.3,14.5'],
    ['too many rows', 'too_many_points', '1,1,1,1,1,1,1,1\n'.repeat(MAX_POINT_COUNT + 1)],
  ])('refuses a table with %s as %s', (_form, expected, table) => {
    expect(getFileRefusalCode(zipSync({ 'RawGPS.csv': strToU8(table) }))).toBe(expected);
  });
});

describe('ZIP of track files', () => {
  test('reads each supported file and skips the others', () => {
    const archive = zipSync({
      'a.GPX': GPX,
      'activities/b.gpx.gz': gzipSync(GPX),
      'c.slopes': buildSlopesFile(POINTS),
      'd.skiz': buildSkizFile(POINTS),
      '__MACOSX/._a.GPX': strToU8('metadata'),
      'notes.txt': strToU8('notes'),
    });

    expect(readTrackFile(archive).map((day) => day.name)).toEqual([
      'Powder day',
      'Powder day',
      'Krvavec',
      'Day 1',
    ]);
  });

  test('refuses a bad entry without affecting the next', () => {
    const entries = listTrackFileEntries(zipSync({ 'a.gpx': GPX.slice(0, 500), 'č.gpx': GPX }));

    expect(entries.map((entry) => [entry.path, getRefusalCode(entry.readDays)])).toEqual([
      ['a.gpx', 'damaged'],
      ['č.gpx', null],
    ]);
  });

  test('reads a streamed ZIP, whose local headers have no sizes', () => {
    const chunks: Uint8Array[] = [];
    const zip = new Zip((_error, chunk) => chunks.push(chunk));
    const entry = new ZipDeflate('a.gpx');
    zip.add(entry);
    entry.push(GPX, true);
    zip.end();

    expect(readTrackFile(Buffer.concat(chunks))).toEqual(readTrackFile(GPX));
  });

  test('reads a ZIP64 file', () => {
    // One GPX file with one point. All sizes and offsets are in ZIP64 fields.
    const archive = Buffer.from(
      'UEsDBC0AAAAIAAAAL1r+igV1//////////8FABQAYS5ncHgBABAAaQAAAAAAAABPAAAAAAAAALNJL6iwsykpygYT' +
        'xanpYLqgRCEnscRWycRMSSEnP89WydBECSiRmZtqZ2RgZKprYKhraBpiYGllYABEUTb6YCkgBdIKocFG6YMN1gfZ' +
        'AQBQSwECLQMtAAAACAAAAC9a/ooFdf//////////BQAcAAAAAAAAAAAApIH/////YS5ncHgBABgAaQAAAAAAAABP' +
        'AAAAAAAAAAAAAAAAAAAAUEsGBiwAAAAAAAAALQAtAAAAAAAAAAAAAQAAAAAAAAABAAAAAAAAAE8AAAAAAAAAhgAA' +
        'AAAAAABQSwYHAAAAANUAAAAAAAAAAQAAAFBLBQYAAAAAAQABAE8AAAD/////AAA=',
      'base64',
    );

    expect(readTrackFile(archive)).toMatchObject([{ points: [{ lat: 46, lon: 14 }] }]);
  });
});

describe('refusals', () => {
  const archive = zipSync({ 'a.gpx': GPX, 'b.gpx': GPX }, { level: 0 });
  const alteredArchive = strToU8(strFromU8(archive, true).replace('>2000<', '>9000<'), true);

  test.each([
    ['a JPEG', 'unsupported_format', Uint8Array.of(0xff, 0xd8, 0xff, 0xe0)],
    ['an empty ZIP', 'unsupported_format', zipSync({})],
    ['a KMZ', 'unsupported_format', zipSync({ 'doc.kml': strToU8('<kml/>') })],
    ['nested archives', 'unsupported_format', zipSync({ 'a.slopes': archive })],
    ['an encrypted ZIP', 'unsupported_format', setDirectoryField(archive, 'flags', 1)],
    ['a truncated ZIP', 'damaged', archive.slice(0, -30)],
    ['a ZIP with an altered digit', 'damaged', alteredArchive],
    ['a ZIP with an invalid directory', 'damaged', setDirectoryField(archive, 'signature', 0)],
    [
      'overlapping ZIP entries',
      'damaged',
      setDirectoryField(archive, 'compressedSize', archive.length),
    ],
    ['a truncated gzip file', 'damaged', gzipSync(GPX).slice(0, 300)],
  ])('refuses %s as %s', (_form, expected, content) => {
    expect(getFileRefusalCode(content)).toBe(expected);
  });
});

describe('size limit', () => {
  const oversizedGpx = new Uint8Array(MAX_TRACK_FILE_BYTES + 1).fill(' '.charCodeAt(0));
  oversizedGpx.set(GPX);
  const zipBomb = zipSync({ 'a.gpx': oversizedGpx }, { level: 1 });

  test('refuses an oversized GPX file', () => {
    expect(getFileRefusalCode(oversizedGpx)).toBe('too_large');
  });

  test('refuses a ZIP bomb', () => {
    expect(getFileRefusalCode(zipBomb)).toBe('too_large');
  });

  test('stops inflating a ZIP bomb that understates its size', () => {
    expect(() => readTrackFile(setDirectoryField(zipBomb, 'size', 1000))).toThrow(
      'output exceeds declaredByteCount=1000',
    );
  });

  test('stops reading compressed data that yields no output', () => {
    const content = gzipSync(GPX, { filename: 'a'.repeat(200_000) });

    expect(() => readTrackFile(content)).toThrow('yields no output');
  });

  test('refuses a gzip bomb that understates its size', () => {
    const gzipBomb = Buffer.from(gzipSync(oversizedGpx, { level: 1 }));
    gzipBomb.writeUInt32LE(1000, gzipBomb.length - 4);

    expect(getFileRefusalCode(gzipBomb)).toBe('too_large');
  });
});
