import type { LineFeature, MapFeature, MapFeatureProperties, PointFeature } from './types';

export function isLineFeature(feature: MapFeature): feature is LineFeature {
  return feature.geometry.type === 'LineString';
}

export function isPointFeature(feature: MapFeature): feature is PointFeature {
  return feature.geometry.type === 'Point';
}

export function getPistes(features: readonly MapFeature[]): LineFeature[] {
  return features.filter(isLineFeature).filter(({ properties }) => properties.kind === 'piste');
}

export function getLifts(features: readonly MapFeature[]): LineFeature[] {
  return features.filter(isLineFeature).filter(({ properties }) => properties.kind === 'lift');
}

/**
 * Identifies a signposted piste within an area. Its parts share the key, and the key survives map
 * updates, unlike feature ids. Null for a piste with neither number nor name.
 */
export function getPisteKey({
  name,
  ref,
}: Pick<MapFeatureProperties, 'name' | 'ref'>): string | null {
  return ref ?? name;
}

/** A section that several pistes share has a `ref` such as "7, 5", and the key of each. */
export function getPisteKeys({ name, ref }: Pick<MapFeatureProperties, 'name' | 'ref'>): string[] {
  if (ref !== null) {
    return ref.split(', ');
  }
  return name === null ? [] : [name];
}
