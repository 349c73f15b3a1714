import { max, sort, union } from 'd3-array';

import type { Season } from '@core/season/season';

import type { SharedSeason, Skier } from './types';

function listSkiedSeasons(skiers: readonly Skier[]): Season[] {
  return skiers.flatMap((skier) => skier.seasons.map(({ season }) => season));
}

export function findSeason(skier: Skier, season: Season): SharedSeason | undefined {
  return skier.seasons.find((totals) => totals.season === season);
}

/** `includedSeasons` and every season in which one of `skiers` has a day, newest first. */
export function listSelectableSeasons(
  skiers: readonly Skier[],
  includedSeasons: readonly Season[],
): Season[] {
  return sort(union(includedSeasons, listSkiedSeasons(skiers))).reverse();
}

/** The newest season with a day, so that the ranking is not empty from July until the first snow. */
export function getDefaultSeason(skiers: readonly Skier[], currentSeason: Season): Season {
  return max(listSkiedSeasons(skiers).filter((season) => season <= currentSeason)) ?? currentSeason;
}
