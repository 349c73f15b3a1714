import { rank, sort } from 'd3-array';

import type { Season } from '@core/season/season';

import { findSeason } from './seasons';
import type { Metric, SharedSeason, Skier } from './types';

export interface RankingEntry {
  skier: Skier;
  /** Undefined for a skier without a day in the season. */
  totals: SharedSeason | undefined;
  value: number;
  /** One-based. Equal values share a rank. */
  rank: number;
}

/** Highest value first. Equal values keep the order of `skiers`. */
export function rankSkiers(
  skiers: readonly Skier[],
  season: Season,
  metric: Metric,
): RankingEntry[] {
  const entries = skiers.map((skier) => {
    const totals = findSeason(skier, season);
    return { skier, totals, value: totals?.[metric] ?? 0 };
  });
  const ranks = rank(entries.map(({ value }) => -value));
  const rankedEntries = entries.map((entry, index) => ({
    ...entry,
    rank: (ranks[index] ?? 0) + 1,
  }));
  return sort(rankedEntries, (entry) => entry.rank);
}
