import { groups } from 'd3-array';

import type { DayHeader, DaySummary } from '@core/day/types';
import { getLocalDate, type LocalDate } from '@core/time/localDate';

import { getSeason, type Season } from './season';

export interface SeasonDays {
  season: Season;
  days: DaySummary[];
}

/** The date at the place where the day was skied. */
export function getStartDate({ startedAt, utcOffsetMin }: DayHeader): LocalDate {
  return getLocalDate(startedAt, utcOffsetMin);
}

function getDaySeason(day: DayHeader): Season {
  return getSeason(getStartDate(day));
}

/** Keeps the order of `days`. */
export function groupDaysBySeason(days: readonly DaySummary[]): SeasonDays[] {
  return groups(days, getDaySeason).map(([season, seasonDays]) => ({ season, days: seasonDays }));
}

export function filterDaysBySeason(days: readonly DaySummary[], season: Season): DaySummary[] {
  return days.filter((day) => getDaySeason(day) === season);
}

/** The season of `today` and every season with a day, newest first. */
export function listSeasons(days: readonly DaySummary[], today: LocalDate): Season[] {
  return [...new Set(days.map(getDaySeason)).add(getSeason(today))].sort().reverse();
}
