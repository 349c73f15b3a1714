import type { TFunction } from 'i18next';

import type { MapFeatureProperties } from '@core/area/types';

import { getFeatureName, getFeatureTypeLabel } from './featureLabels';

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
