import type { Skier } from '@core/friends/types';
import type { Season } from '@core/season/season';
import { computeTotals } from '@core/season/totals';

import { buildDaySummary } from './days';

/** A skier with one day in each of the given seasons. */
export function buildSkier(id: string, verticalMBySeason: Record<Season, number> = {}): Skier {
  const seasons = Object.entries(verticalMBySeason).map(([season, verticalM]) => ({
    ...computeTotals([buildDaySummary({ verticalM })]),
    season,
    lastSkiedDate: `${season.slice(0, 4)}-12-20`,
  }));
  return { id, displayName: id, seasons };
}
