import { range } from 'd3-array';

import { getSeason } from '@core/season/season';
import { MS_PER_DAY } from '@core/time/constants';
import { countDaysBetween, getLocalDate, type LocalDate } from '@core/time/localDate';

import type { RandomGenerator } from '../simulation/random';

function addDays(date: LocalDate, dayCount: number): LocalDate {
  return getLocalDate(Date.parse(date) + dayCount * MS_PER_DAY, 0);
}

/**
 * Returns ascending, distinct dates before `today` in the season that began `seasonsAgo` seasons
 * before that of `today`. They lie in winter unless too little of it has passed, and there are
 * fewer than `dayCount` only when the season is younger than that.
 */
export function pickSkiDates(
  { today, seasonsAgo, dayCount }: { today: LocalDate; seasonsAgo: number; dayCount: number },
  random: RandomGenerator,
): LocalDate[] {
  const startYear = Number.parseInt(getSeason(today), 10) - seasonsAgo;
  const seasonStart = `${startYear}-07-01`;
  const endDate = seasonsAgo === 0 ? today : `${startYear + 1}-04-06`;
  const endIndex = countDaysBetween(seasonStart, endDate);
  const winterIndex = countDaysBetween(seasonStart, `${startYear}-11-28`);
  const startIndex = Math.max(0, Math.min(winterIndex, endIndex - 3 * dayCount));

  // One date in each of `dateCount` equal periods. The last period uses its last date.
  const dateCount = Math.min(dayCount, endIndex);
  const periodDays = (endIndex - startIndex) / dateCount;
  return range(1, dateCount + 1).map((period) => {
    const lastIndex = startIndex + Math.round(period * periodDays) - 1;
    const offsetDays = period === dateCount ? 0 : random.getNumber(0, Math.floor(periodDays));
    return addDays(seasonStart, lastIndex - Math.floor(offsetDays));
  });
}
