import type { LocalDate } from '@core/time/localDate';

/** 1 July to 30 June, written as `2024/25`. */
export type Season = string;

const FIRST_MONTH = 7;

function formatSeason(startYear: number): Season {
  return `${startYear}/${String(startYear + 1).slice(2)}`;
}

export function getSeason(localDate: LocalDate): Season {
  const year = Number(localDate.slice(0, 4));
  const month = Number(localDate.slice(5, 7));
  return formatSeason(month >= FIRST_MONTH ? year : year - 1);
}

export function getPreviousSeason(season: Season): Season {
  return formatSeason(Number(season.slice(0, 4)) - 1);
}
