import { strFromU8, strToU8, unzipSync } from 'fflate';

import { MS_PER_DAY } from '@core/time/constants';
import { analyzeTrack } from '@core/track/analyzeTrack';
import { buildTrackFileDay, getRefusalCode } from '@test/factories/trackFiles';
import {
  buildDescent,
  buildLiftRide,
  buildPause,
  buildTrack,
  TRACK_START_T,
} from '@test/factories/tracks';

import { DayArchiveWriter, exportDayAsGpx } from './exportDays';
import { readTrackFile } from './readTrackFile';
import type { TrackFileDay } from './types';

const EDITED_DAY = buildTrackFileDay({
  points: buildTrack(
    [buildDescent(), buildLiftRide(), buildDescent(), buildPause(buildLiftRide()), buildDescent()],
    { noiseSeed: 1 },
  ),
  edits: {
    trim: { startT: TRACK_START_T + 30_000, endT: TRACK_START_T + 1_000_000 },
    includedRanges: [{ startT: TRACK_START_T + 160_000, endT: TRACK_START_T + 170_001 }],
    excludedRanges: [{ startT: TRACK_START_T + 450_000, endT: TRACK_START_T + 600_000 }],
  },
});

function reimportDay(day: TrackFileDay) {
  return readTrackFile(exportDayAsGpx(day).content);
}

function analyzeDay({ points, edits }: TrackFileDay) {
  return analyzeTrack(points, { edits: edits ?? undefined });
}

function buildArchive(days: TrackFileDay[]) {
  const writer = new DayArchiveWriter();
  days.forEach((day) => writer.addDay(day));
  return writer.finishArchive().content;
}

describe('one day as GPX', () => {
  test('imports with the same points, name, UTC offset and edits', () => {
    expect(reimportDay(EDITED_DAY)).toEqual([EDITED_DAY]);
  });

  test('imports to the same analysis', () => {
    expect(reimportDay(EDITED_DAY).map(analyzeDay)).toEqual([analyzeDay(EDITED_DAY)]);
  });

  test("keeps a UTC offset of 0 that differs from the position's", () => {
    expect(reimportDay(buildTrackFileDay({ utcOffsetMin: 0 }))).toMatchObject([
      { utcOffsetMin: 0 },
    ]);
  });

  test('keeps a day that was resumed on the next date as one day', () => {
    const nextMorning = buildTrack([buildDescent()], { startT: TRACK_START_T + MS_PER_DAY });
    const day = buildTrackFileDay({ points: [...buildTrack([buildDescent()]), ...nextMorning] });

    expect(reimportDay(day)).toEqual([day]);
  });

  test.each([null, '</name><trkpt lat = "1" lon="1"/>', 'R&D &amp; ]]> "čšž" 🎿'])(
    'keeps the name %s as text',
    (name) => {
      expect(reimportDay(buildTrackFileDay({ name }))).toMatchObject([{ name }]);
    },
  );

  test('omits characters that XML forbids', () => {
    const { content } = exportDayAsGpx(buildTrackFileDay({ name: 'a\x00b\x1bc\ud800' }));

    expect(strFromU8(content)).toContain('<name>abc</name>');
  });

  test('is refused when an edit is unreadable', () => {
    const text = strFromU8(exportDayAsGpx(EDITED_DAY).content).replace('trim start="', '$&x');

    expect(getRefusalCode(() => readTrackFile(strToU8(text)))).toBe('damaged');
  });

  test.each([
    [null, '2025-01-15.gpx'],
    ['Črni vrh: 2nd day!', '2025-01-15-Črni-vrh-2nd-day.gpx'],
    ['../..\\CON\r\n', '2025-01-15-CON.gpx'],
    ['雪'.repeat(100), `2025-01-15-${'雪'.repeat(50)}.gpx`],
  ])('has a safe file name for the title %j', (name, expected) => {
    expect(exportDayAsGpx(buildTrackFileDay({ name })).name).toBe(expected);
  });
});

describe('all days as a ZIP', () => {
  test('imports to the same days', () => {
    const days = [EDITED_DAY, buildTrackFileDay({ name: 'Žičnica' })];

    expect(readTrackFile(buildArchive(days))).toEqual(days);
  });

  test('has entry names that are unique regardless of case', () => {
    const days = ['Vogel', 'vogel', 'Vogel 2'].map((name) => buildTrackFileDay({ name }));

    expect(Object.keys(unzipSync(buildArchive(days)))).toEqual([
      '2025-01-15-Vogel.gpx',
      '2025-01-15-vogel-2.gpx',
      '2025-01-15-Vogel-2-2.gpx',
    ]);
  });
});
