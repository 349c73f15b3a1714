import { range } from 'd3-array';
import { gzipSync, strToU8 } from 'fflate';

import {
  buildGpxDocument,
  buildGpxFile,
  buildGpxFileFromPointXml,
  buildGpxSegment,
  buildGpxTrack,
  getRefusalCode,
} from '@test/factories/trackFiles';
import { buildDescent, buildTrack } from '@test/factories/tracks';

import { MAX_GPX_POINT_COUNT } from './limits';
import { readTrackFile } from './readTrackFile';
import { roundTrackPoint } from './trackCodec';

const POINTS = buildTrack([buildDescent({ verticalM: 40 })], { hasReceiverData: false }).map(
  roundTrackPoint,
);
const GPX = buildGpxDocument(buildGpxTrack(POINTS));
const TIME = '<time>2025-01-15T09:00:00Z</time>';
const LATER_TIME = '<time>2025-01-15T09:00:05Z</time>';

function readPoints(content: Uint8Array) {
  return readTrackFile(content).flatMap((day) => day.points);
}

function readBody(body: string) {
  return readTrackFile(strToU8(buildGpxDocument(body)))[0];
}

test.each([
  ['GPX 1.1', GPX],
  ['GPX 1.0', GPX.replace('version="1.1"', 'version="1.0"').replace('GPX/1/1', 'GPX/1/0')],
  ['a byte-order mark', `\ufeff${GPX}`],
  ['whitespace before the declaration', `\n   ${GPX}`],
  ['CRLF', GPX.replaceAll('\n', '\r\n')],
  ['a namespace prefix', GPX.replace(/<(\/?)(\w)/g, '<$1g:$2').replace('xmlns', 'xmlns:g')],
  ['single quotes', GPX.replaceAll('"', "'")],
  ['spaces around equals signs', GPX.replaceAll('="', ' = "')],
  ['lon before lat', GPX.replace(/(lat="\S+") (lon="\S+?")/g, '$2 $1')],
  ['padded values', GPX.replace(/>([^<\s][^<]*)</g, '>\n  $1\n<')],
  ['decimal commas', GPX.replace(/((?:lat="|lon="|<ele>)\d+)\./g, '$1,')],
  ['a repeated ele', GPX.replace(/<ele>.*?<\/ele>/g, '$&$&')],
  [
    'a commented-out point',
    GPX.replace('<trkseg>', `$&<!-- <trkpt lat="1" lon="1">${TIME}</trkpt> -->`),
  ],
  ['a waypoint', GPX.replace('<trk>', `<wpt lat="1" lon="1">${TIME}<name>Hut</name></wpt>$&`)],
  [
    'a route beside the track',
    GPX.replace('<trk>', `<rte><rtept lat="1" lon="1">${TIME}</rtept></rte>$&`),
  ],
  ['a route with times', GPX.replace(/<\/?trkseg>/g, '').replaceAll('trk', 'rte')],
])('reads %s', (_form, text) => {
  expect(readTrackFile(strToU8(text))).toEqual([
    { points: POINTS, name: 'Powder day', utcOffsetMin: 60, edits: null },
  ]);
});

test('reads gzip GPX', () => {
  expect(readPoints(gzipSync(strToU8(GPX)))).toEqual(POINTS);
});

describe('point values', () => {
  test.each([
    ['2025-01-15T09:00:00', '2025-01-15T09:00:00.000Z'],
    ['2025-01-15 09:00:00 UTC', '2025-01-15T09:00:00.000Z'],
    ['2025-01-15T09:00Z', '2025-01-15T09:00:00.000Z'],
    ['2025-01-15T09:00:00.5Z', '2025-01-15T09:00:00.500Z'],
    ['2025-01-15T09:00:00.1236789Z', '2025-01-15T09:00:00.124Z'],
    ['2025-01-15T09:00:00-07:00', '2025-01-15T16:00:00.000Z'],
    ['2025-01-15T09:00:00+0530', '2025-01-15T03:30:00.000Z'],
    ['2025-01-15T09:00:00+01', '2025-01-15T08:00:00.000Z'],
  ])('reads the time %s as %s', (time, expected) => {
    const points = readPoints(buildGpxFileFromPointXml(`<time>${time}</time>`));

    expect(points).toMatchObject([{ t: Date.parse(expected) }]);
  });

  test.each(['', '<time/>', '<time>soon</time>', '<time>1970-01-01T00:00:00Z</time>'])(
    'drops a point whose time is "%s"',
    (time) => {
      expect(readPoints(buildGpxFileFromPointXml(TIME, time, LATER_TIME))).toHaveLength(2);
    },
  );

  test.each(['', '<ele/>', '<ele>NaN</ele>', '<ele>-32768</ele>'])(
    'keeps a point whose altitude is "%s"',
    (elevation) => {
      expect(readPoints(buildGpxFileFromPointXml(elevation + TIME))).toMatchObject([
        { altM: null },
      ]);
    },
  );

  test.each(['lat="91" lon="14"', 'lat="46" lon="181"', 'lat="" lon="14"', 'lat="0" lon="0"'])(
    'drops a point at %s',
    (position) => {
      const text = GPX.replace(/lat="\S+" lon="\S+?"/, position);

      expect(readPoints(strToU8(text))).toEqual(POINTS.slice(1));
    },
  );

  test.each([
    ['GPX 1.0', '<speed>7.5</speed>', 7.5],
    [
      "Garmin's extension",
      '<extensions><g:TrackPointExtension><g:speed>7.5</g:speed></g:TrackPointExtension></extensions>',
      7.5,
    ],
    ['an extension with an unknown unit', '<extensions><gte:gps speed="7.5"/></extensions>', null],
  ])('reads the speed of %s', (_source, speed, expected) => {
    expect(readPoints(buildGpxFileFromPointXml(TIME + speed))).toMatchObject([
      { speedMs: expected },
    ]);
  });

  test('sorts points by time', () => {
    expect(readPoints(buildGpxFile([...POINTS].reverse()))).toEqual(POINTS);
  });

  test('keeps the first point of a repeated timestamp', () => {
    const repeatedPoints = POINTS.flatMap((point) => [point, { ...point, altM: 1 }]);

    expect(readPoints(buildGpxFile(repeatedPoints))).toEqual(POINTS);
  });
});

describe('segments', () => {
  const earlier = POINTS.slice(0, 2);
  const later = POINTS.slice(2, 4);
  const outer = [...POINTS.slice(0, 1), ...POINTS.slice(4, 5)];

  test.each([
    [
      'two segments',
      `<trk>${buildGpxSegment(earlier)}${buildGpxSegment(later)}</trk>`,
      [0, 0, 1, 1],
    ],
    ['two tracks', buildGpxTrack(earlier) + buildGpxTrack(later), [0, 0, 1, 1]],
    ['tracks in reverse order', buildGpxTrack(later) + buildGpxTrack(earlier), [0, 0, 1, 1]],
    ['tracks that overlap in time', buildGpxTrack(outer) + buildGpxTrack(later), [0, 0, 0, 0]],
  ])('numbers the points of %s', (_form, body, expected) => {
    expect(readBody(body)?.points.map((point) => point.segmentIndex)).toEqual(expected);
  });
});

describe('name', () => {
  const metadata = '<metadata><name>Trip</name><author><name>Author</name></author></metadata>';

  test.each([
    ['Sun &amp; snow &#x10D;&#127935;', 'Sun & snow č🎿'],
    ['<![CDATA[<b>Sun</b> &amp;]]>', '<b>Sun</b> &amp;'],
    ['Sun & snow', 'Sun & snow'],
    ['Sun\r\n&#0;snow', 'Sun snow'],
    ['  ', null],
    ['🎿'.repeat(101), '🎿'.repeat(100)],
  ])('reads %s', (xml, expected) => {
    expect(readBody(buildGpxTrack(POINTS, xml))?.name).toBe(expected);
  });

  test('does not expand an entity that the file defines', () => {
    const text = GPX.replace('<gpx', '<!DOCTYPE gpx [<!ENTITY a "expanded">]>$&').replace(
      'Powder day',
      '&a;',
    );

    expect(readTrackFile(strToU8(text))).toMatchObject([{ name: '&a;' }]);
  });

  test("prefers the track's name to the file's", () => {
    expect(readBody(metadata + buildGpxTrack(POINTS, 'Monday'))?.name).toBe('Monday');
  });

  test("takes the file's name when the day's tracks differ in name", () => {
    const tracks =
      buildGpxTrack(POINTS.slice(0, 5), 'Lift 1') + buildGpxTrack(POINTS.slice(5), 'Run 1');

    expect(readBody(metadata + tracks)?.name).toBe('Trip');
  });
});

test.each([
  ['a route without times', 'no_times', buildGpxDocument('<rte><rtept lat="46" lon="14"/></rte>')],
  ['a track without times', 'no_times', GPX.replace(/<time>.*?<\/time>/g, '')],
  ['a track with one time for all points', 'no_times', GPX.replace(/<time>.*?<\/time>/g, TIME)],
  ['waypoints alone', 'no_points', buildGpxDocument(`<wpt lat="46" lon="14">${TIME}</wpt>`)],
  ['a file cut inside a tag', 'damaged', GPX.slice(0, GPX.lastIndexOf('lon='))],
  ['a file cut between points', 'damaged', GPX.slice(0, GPX.lastIndexOf('<trkpt'))],
  ['very deep nesting', 'damaged', buildGpxDocument('<a>'.repeat(100) + '</a>'.repeat(100))],
  [
    'a file above MAX_GPX_POINT_COUNT',
    'too_many_points',
    buildGpxDocument('<trkpt/>'.repeat(MAX_GPX_POINT_COUNT + 1)),
  ],
  ['KML', 'unsupported_format', '<?xml version="1.0"?><kml><Document/></kml>'],
  ['a web page that quotes GPX', 'unsupported_format', '<html><gpx/></html>'],
  ['an empty file', 'no_points', ''],
])('refuses %s as %s', (_form, expected, text) => {
  expect(getRefusalCode(() => readTrackFile(strToU8(text)))).toBe(expected);
});

test('refuses a file that is cut at any byte after the root tag starts', () => {
  const byteCounts = range(GPX.indexOf(' version="1.1"'), GPX.trimEnd().length);

  const codes = byteCounts.map((byteCount) =>
    getRefusalCode(() => readTrackFile(strToU8(GPX.slice(0, byteCount)))),
  );

  expect(new Set(codes)).toEqual(new Set(['damaged']));
});
