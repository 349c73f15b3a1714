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

/** A feature's number and type, such as "Piste 7 · Easy", without repeating `getFeatureName`. */
export function getFeatureSubtitle(feature: MapFeatureProperties, t: TFunction): string {
  const labels = new Set([getFeatureName({ ...feature, name: null }, t)]);
  // The type label of an ungroomed piste omits its difficulty.
  if (feature.difficulty) {
    labels.add(t(`feature.difficulty.${feature.difficulty}`));
  }
  labels.add(getFeatureTypeLabel(feature, t));
  labels.delete(getFeatureName(feature, t));
  return [...labels].join(' · ');
}

/** Names a sequence by its first and last feature, such as "Panorama – Larch". Empty without features. */
export function getSequenceName(features: readonly LabeledFeature[], t: TFunction): string {
  const outerFeatures = [...features.slice(0, 1), ...features.slice(-1)];
  return [...new Set(outerFeatures.map((feature) => getFeatureName(feature, t)))].join(' – ');
}
