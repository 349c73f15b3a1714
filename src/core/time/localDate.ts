import { MS_PER_DAY, MS_PER_MINUTE } from './constants';

/** A calendar date as `YYYY-MM-DD`. */
export type LocalDate = string;

/** `utcOffsetMin` is positive east of Greenwich. */
export function getLocalDate(timestamp: number, utcOffsetMin: number): LocalDate {
  return new Date(timestamp + utcOffsetMin * MS_PER_MINUTE).toISOString().slice(0, 10);
}

export function countDaysBetween(from: LocalDate, to: LocalDate): number {
  return (Date.parse(to) - Date.parse(from)) / MS_PER_DAY;
}
