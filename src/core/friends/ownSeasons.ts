import { max } from 'd3-array';

import type { DaySummary } from '@core/day/types';
import type { Season } from '@core/season/season';
import { filterDaysBySeason, getStartDate, groupDaysBySeason } from '@core/season/seasonDays';
import { computeTotals } from '@core/season/totals';

import type { SharedDay, SharedSeason } from './types';

/** The figures that the server shows to friends once `days` are uploaded. */
export function summarizeOwnSeasons(days: readonly DaySummary[]): SharedSeason[] {
  return groupDaysBySeason(days).map(({ season, days: seasonDays }) => ({
    ...computeTotals(seasonDays),
    season,
    lastSkiedDate: max(seasonDays, getStartDate) ?? '',
  }));
}

/** `days` is ordered newest first. */
export function findOwnLatestDay(
  days: readonly DaySummary[],
  season: Season,
): SharedDay | undefined {
  const [latestDay] = filterDaysBySeason(days, season);
  return latestDay && { ...computeTotals([latestDay]), localDate: getStartDate(latestDay) };
}
