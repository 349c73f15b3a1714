import { max, sum } from 'd3-array';

import type { DaySummary } from '@core/day/types';
import type { LocalDate } from '@core/time/localDate';

import { getPreviousSeason, type Season } from './season';
import { filterDaysBySeason, getStartDate } from './seasonDays';

/** The fields and definitions of the server's `SeasonStats`, which friends see. */
export interface Totals {
  days: number;
  runs: number;
  distanceM: number;
  verticalM: number;
  movingSec: number;
  maxSpeedKmh: number;
}

export function computeTotals(days: readonly DaySummary[]): Totals {
  return {
    days: days.length,
    runs: sum(days, (day) => day.runCount),
    distanceM: sum(days, (day) => day.distanceM),
    verticalM: sum(days, (day) => day.verticalM),
    movingSec: sum(days, (day) => day.movingSec),
    maxSpeedKmh: max(days, (day) => day.maxSpeedKmh) ?? 0,
  };
}

/**
 * The vertical of `season` minus that of the season before it up to one year before `today`, in
 * whole meters. A finished season is thus compared with a whole one. Null if the earlier season
 * has no days.
 */
export function getVerticalDifferenceM(
  days: readonly DaySummary[],
  season: Season,
  today: LocalDate,
): number | null {
  const previousDays = filterDaysBySeason(days, getPreviousSeason(season));
  if (previousDays.length === 0) {
    return null;
  }
  // Compared as text, so 29 February needs no counterpart.
  const cutoffDate = `${Number(today.slice(0, 4)) - 1}${today.slice(4)}`;
  const comparedDays = previousDays.filter((day) => getStartDate(day) <= cutoffDate);
  const { verticalM } = computeTotals(filterDaysBySeason(days, season));
  return Math.round(verticalM) - Math.round(computeTotals(comparedDays).verticalM);
}
