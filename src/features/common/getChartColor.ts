import type { DifficultyConvention, MapFeatureProperties } from '@core/area/types';
import { getPisteColor } from '@ui/pisteColor';
import { pisteColors, type Colors } from '@ui/tokens';

/** The color of a piste or lift in an elevation profile. */
export function getChartColor(
  feature: Pick<MapFeatureProperties, 'kind' | 'difficulty' | 'isUngroomed'>,
  convention: DifficultyConvention,
  colors: Colors,
): string {
  if (feature.kind === 'lift') {
    return colors.textSecondary;
  }
  const color = getPisteColor(feature, convention);
  // Black has no contrast on the dark theme's surface.
  return color === pisteColors.black ? colors.textPrimary : color;
}
