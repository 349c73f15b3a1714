import type { DaySummary, SkiDay } from './types';

export function summarizeDay(day: SkiDay): Omit<DaySummary, 'backup'> {
  const { id, startedAt, endedAt, utcOffsetMin, title, areaId, areaName } = day;
  const { runs, laps, intervals, exclusions, edits, thumbnail, ...totals } = day.analysis;
  return { id, startedAt, endedAt, utcOffsetMin, title, areaId, areaName, ...totals };
}
