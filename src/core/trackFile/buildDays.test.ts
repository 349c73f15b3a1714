import { range } from 'd3-array';
import { strToU8 } from 'fflate';

import { MAX_POINT_COUNT } from '@core/track/types';
import {
  buildGpxDocument,
  buildGpxFile,
  buildGpxFileFromPointXml,
  buildGpxTrack,
  getRefusalCode,
} from '@test/factories/trackFiles';
import { buildStop, buildTrack, TRACK_ORIGIN, TRACK_START_T } from '@test/factories/tracks';

import { buildDays } from './buildDays';
import { getDayDate } from './getDayDate';
import { readTrackFile } from './readTrackFile';

const NEW_ZEALAND = { lat: -44.87, lon: 168.95, altM: 1700 };

function buildRecording(startTime: string, hourCount: number, origin = TRACK_ORIGIN) {
  return buildTrack([buildStop({ durationSec: hourCount * 3600 })], {
    startT: Date.parse(startTime),
    intervalSec: 300,
    origin,
  });
}

function readDates(...recordings: ReturnType<typeof buildRecording>[]) {
  return readTrackFile(buildGpxFile(recordings.flat())).map(getDayDate);
}

test('dates a UTC file by the local time where it was recorded', () => {
  expect(readDates(buildRecording('2025-06-30T21:00Z', 7, NEW_ZEALAND))).toEqual(['2025-07-01']);
});

test("prefers the file's UTC offset to the position's", () => {
  const content = buildGpxFileFromPointXml('<time>2025-01-15T09:00:00+03:00</time>');

  expect(readTrackFile(content)).toMatchObject([{ utcOffsetMin: 180 }]);
});

test.each(['+00:00', '+23:00'])("takes the position's UTC offset instead of %s", (zone) => {
  const content = buildGpxFileFromPointXml(`<time>2025-01-15T09:00:00${zone}</time>`);

  expect(readTrackFile(content)).toMatchObject([{ utcOffsetMin: 60 }]);
});

test('gives each day of a file its own name and UTC offset', () => {
  const saturday = buildGpxTrack(buildRecording('2025-03-29T09:00Z', 2), 'Saturday');
  const sunday = buildGpxTrack(buildRecording('2025-03-30T09:00Z', 2), 'Sunday');

  expect(readTrackFile(strToU8(buildGpxDocument(saturday + sunday)))).toMatchObject([
    { name: 'Saturday', utcOffsetMin: 60 },
    { name: 'Sunday', utcOffsetMin: 120 },
  ]);
});

test('keeps night skiing past midnight in one day', () => {
  expect(readDates(buildRecording('2025-01-15T21:00+01:00', 4))).toEqual(['2025-01-15']);
});

test('starts a new day on the morning after night skiing', () => {
  const night = buildRecording('2025-01-15T21:00+01:00', 4);
  const morning = buildRecording('2025-01-16T09:00+01:00', 2);

  expect(readDates(night, morning)).toEqual(['2025-01-15', '2025-01-16']);
});

test('starts a new day with a tour that begins at 03:00', () => {
  const afternoon = buildRecording('2025-01-15T13:00+01:00', 2);
  const tour = buildRecording('2025-01-16T03:00+01:00', 5);

  const days = readTrackFile(buildGpxFile([...afternoon, ...tour]));

  expect(days.map((day) => day.points.length)).toEqual([afternoon.length, tour.length]);
});

test('splits a recording that ran through the night at 04:00', () => {
  const days = readTrackFile(buildGpxFile(buildRecording('2025-01-15T09:00+01:00', 30)));

  expect(days[1]?.points[0]?.t).toBe(Date.parse('2025-01-16T04:00+01:00'));
});

test('makes no day of a stale fix from an earlier date', () => {
  const staleFix = buildRecording('2025-01-12T18:00Z', 0);

  expect(readDates(staleFix, buildRecording('2025-01-15T09:00Z', 2))).toEqual(['2025-01-15']);
});

test.each([
  [MAX_POINT_COUNT, null],
  [MAX_POINT_COUNT + 1, 'too_many_points'],
])('a day of %d points has the refusal code %s', (pointCount, expected) => {
  const points = range(pointCount).map((index) => ({
    t: TRACK_START_T + index,
    lat: 46,
    lon: 14,
    altM: 0,
    accuracyM: 5,
    speedMs: 0,
    segmentIndex: 0,
    utcOffsetMin: 60,
  }));
  const track = { points, name: null, segmentNames: [], exportedDay: null };

  expect(getRefusalCode(() => buildDays(track))).toBe(expected);
});
