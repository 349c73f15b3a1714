import type { TFunction } from 'i18next';

import type { MapFeatureProperties } from '@core/area/types';

type LabeledFeature = Pick<MapFeatureProperties, 'kind' | 'name'> & Partial<MapFeatureProperties>;

/** A piste's difficulty, a lift's type, or the kind of any other feature. */
export function getFeatureTypeLabel(feature: LabeledFeature, t: TFunction): string {
  if (feature.kind === 'piste') {
    return t(
      `feature.difficulty.${feature.isUngroomed ? 'ungroomed' : (feature.difficulty ?? 'unknown')}`,
    );
  }
  return feature.liftType
    ? t(`feature.liftType.${feature.liftType}`)
    : t(`feature.kind.${feature.kind}`);
}

/** Never empty: an unnamed feature is called by its number or type. */
export function getFeatureName(feature: LabeledFeature, t: TFunction): string {
  const { kind, name, ref } = feature;
  if (kind !== 'piste') {
    return name ?? getFeatureTypeLabel(feature, t);
  }
  if (name && name !== ref) {
    return name;
  }
  return ref ? t('feature.numberedPiste', { ref }) : t('feature.kind.piste');
}
