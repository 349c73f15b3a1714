import type { DaySummary, SkiDay } from '@core/day/types';
import type { LocalDate } from '@core/time/localDate';
import type { DayAnalysis, PisteLabel, Run } from '@core/track/types';
import type { ServerUser } from '@test/server/inMemoryServer';

import { buildDay, buildDayAnalysis, buildDaySummary } from './days';
import { TRACK_START_T } from './tracks';

function getStartTime(date: LocalDate) {
  return Date.parse(`${date}T09:00+01:00`);
}

export function buildSummaryOnDate(date: LocalDate, overrides: Partial<DaySummary> = {}) {
  return buildDaySummary({ startedAt: getStartTime(date), ...overrides });
}

export function buildPisteLabel(overrides: Partial<PisteLabel>): PisteLabel {
  return { name: null, ref: null, difficulty: 'easy', isUngroomed: false, ...overrides };
}

export function buildRun(overrides: Partial<Run> = {}): Run {
  return {
    index: 0,
    lapIndex: 0,
    startT: TRACK_START_T,
    endT: TRACK_START_T + 150_000,
    distanceM: 1200,
    verticalM: 300,
    avgSpeedKmh: 29,
    maxSpeedKmh: 55,
    pistes: [],
    ...overrides,
  };
}

/** Stores a backed-up day on the in-memory server. */
export function addServerDay(
  user: ServerUser,
  date: LocalDate,
  {
    analysis,
    ...overrides
  }: Partial<Omit<SkiDay, 'analysis'>> & { analysis?: Partial<DayAnalysis> } = {},
) {
  const day = buildDay({
    startedAt: getStartTime(date),
    analysis: buildDayAnalysis(analysis),
    ...overrides,
  });
  return user.days.saveRecord({ ...day, hasTrack: true });
}
