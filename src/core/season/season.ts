import type { LocalDate } from '@core/time/localDate';

/** 1 July to 30 June, written as `2024/25`. */
export type Season = string;

const FIRST_MONTH = 7;

export function getSeason(localDate: LocalDate): Season {
  const year = Number(localDate.slice(0, 4));
  const month = Number(localDate.slice(5, 7));
  const startYear = month >= FIRST_MONTH ? year : year - 1;
  return `${startYear}/${String(startYear + 1).slice(2)}`;
}
