import type { Difficulty, DifficultyConvention, MapFeatureProperties } from '@core/area/types';

import { pisteColors } from './tokens';

const { green, blue, red, black } = pisteColors;

const COLORS_BY_CONVENTION: Record<DifficultyConvention, Record<Difficulty, string>> = {
  europe: { novice: green, easy: blue, intermediate: red, advanced: black, expert: black },
  north_america: { novice: green, easy: green, intermediate: blue, advanced: black, expert: black },
  japan: { novice: green, easy: green, intermediate: red, advanced: black, expert: black },
};

export function getPisteColor(
  { difficulty, isUngroomed }: Pick<MapFeatureProperties, 'difficulty' | 'isUngroomed'>,
  convention: DifficultyConvention,
): string {
  if (isUngroomed) {
    return pisteColors.ungroomed;
  }
  return difficulty === null ? pisteColors.unknown : COLORS_BY_CONVENTION[convention][difficulty];
}
