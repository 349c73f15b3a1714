import { randomUUID } from 'node:crypto';

import type { DaySummary, SkiDay } from '@core/day/types';
import { MS_PER_HOUR } from '@core/time/constants';
import { NO_EDITS } from '@core/track/edits';
import type { DayAnalysis, DayTotals } from '@core/track/types';

import { TRACK_START_T } from './tracks';

const TOTALS: DayTotals = {
  distanceM: 6000,
  verticalM: 900,
  movingSec: 1050,
  maxSpeedKmh: 55,
  runCount: 3,
  lapCount: 3,
  runDistanceM: 3600,
  runVerticalM: 900,
};

function buildHeader(startedAt = TRACK_START_T) {
  return {
    id: randomUUID(),
    startedAt,
    endedAt: startedAt + MS_PER_HOUR,
    utcOffsetMin: 60,
    title: '',
    areaId: null,
    areaName: null,
  };
}

export function buildDayAnalysis(overrides: Partial<DayAnalysis> = {}): DayAnalysis {
  return {
    ...TOTALS,
    runs: [],
    laps: [],
    intervals: [],
    exclusions: [],
    edits: NO_EDITS,
    thumbnail: [],
    ...overrides,
  };
}

export function buildDay(overrides: Partial<SkiDay> = {}): SkiDay {
  const header = buildHeader(overrides.startedAt);
  return {
    ...header,
    titleUpdatedAt: header.endedAt,
    analysis: buildDayAnalysis(),
    analysisUpdatedAt: header.endedAt,
    healthSaved: false,
    ...overrides,
  };
}

export function buildDaySummary(overrides: Partial<DaySummary> = {}): DaySummary {
  return {
    backup: { state: 'synced' },
    ...buildHeader(overrides.startedAt),
    ...TOTALS,
    ...overrides,
  };
}
