import { truncateTitle } from '@core/day/title';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '@core/time/constants';
import { getLocalDate } from '@core/time/localDate';

import { findUtcOffsetMin } from './findUtcOffset';
import { checkPointCount } from './limits';
import { normalizePoints, selectValidPoints } from './normalizePoints';
import type { ParsedPoint, ParsedTrack, TrackFileDay } from './types';

const MIN_UTC_OFFSET_MIN = -12 * 60;
const MAX_UTC_OFFSET_MIN = 14 * 60;

/** Night skiing continues a day past midnight, until a gap this long or until 04:00. */
const MIN_OVERNIGHT_GAP_MS = 4 * MS_PER_HOUR;
const MAX_TIME_AFTER_MIDNIGHT_MS = 4 * MS_PER_HOUR;

/** Beside a full day, a date with fewer points holds only stale fixes from the receiver's cache. */
const MIN_FULL_DAY_POINT_COUNT = 10;

interface DayPoints {
  points: ParsedPoint[];
  utcOffsetMin: number;
}

function resolveUtcOffsetMin(statedOffsetMin: number, point: ParsedPoint): number {
  return statedOffsetMin >= MIN_UTC_OFFSET_MIN && statedOffsetMin <= MAX_UTC_OFFSET_MIN
    ? Math.round(statedOffsetMin)
    : findUtcOffsetMin(point);
}

function isNextDay(t: number, previousT: number, midnightT: number): boolean {
  return (
    t >= midnightT &&
    (t - previousT >= MIN_OVERNIGHT_GAP_MS || t - midnightT >= MAX_TIME_AFTER_MIDNIGHT_MS)
  );
}

function splitIntoDays({ points, exportedDay }: ParsedTrack): DayPoints[] {
  const days: DayPoints[] = [];
  let dayPoints: ParsedPoint[] = [];
  let midnightT = 0;
  let previousT = 0;
  for (const point of selectValidPoints(points)) {
    if (days.length === 0 || (exportedDay === null && isNextDay(point.t, previousT, midnightT))) {
      const utcOffsetMin = resolveUtcOffsetMin((exportedDay ?? point).utcOffsetMin, point);
      const localDate = getLocalDate(point.t, utcOffsetMin);
      midnightT = Date.parse(localDate) + MS_PER_DAY - utcOffsetMin * MS_PER_MINUTE;
      dayPoints = [];
      days.push({ points: dayPoints, utcOffsetMin });
    }
    dayPoints.push(point);
    previousT = point.t;
  }
  return days;
}

function normalizeName(name: string | null | undefined): string | null {
  return truncateTitle(name ?? '') || null;
}

/** A day of differently named tracks, such as "Lift 1" and "Run 1", takes the file's name. */
function selectName(track: ParsedTrack, points: readonly ParsedPoint[]): string | null {
  const trackNames = new Set(points.map((point) => track.segmentNames[point.segmentIndex]));
  const [firstTrackName] = trackNames;
  return trackNames.size === 1
    ? (normalizeName(firstTrackName) ?? normalizeName(track.name))
    : (normalizeName(track.name) ?? normalizeName(firstTrackName));
}

/** Returns at least one day, in order of time. */
export function buildDays(track: ParsedTrack): TrackFileDay[] {
  const days = splitIntoDays(track);
  const fullDays = days.filter(({ points }) => points.length >= MIN_FULL_DAY_POINT_COUNT);
  return (fullDays.length > 0 ? fullDays : days).map(({ points, utcOffsetMin }) => {
    checkPointCount(points.length);
    return {
      points: normalizePoints(points),
      name: selectName(track, points),
      utcOffsetMin,
      edits: track.exportedDay?.edits ?? null,
    };
  });
}
