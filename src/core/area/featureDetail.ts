import { getLineLengthM, RADIANS_PER_DEGREE } from '@core/geo/distance';
import { getDirectedSteps } from '@core/plannedRoute/featureRules';
import { buildElevationProfile, type ProfilePoint } from '@core/plannedRoute/summary';

import { getPisteKeys, getPistes, isLineFeature } from './features';
import { findConnectedParts, getVerticalM, joinParts } from './joinParts';
import type { LineFeature, MapFeature, MapFeatureProperties, PointFeature } from './types';

/** The figures of a piste describe one way down it, so parallel variants do not add up. */
export interface LineDetail {
  type: 'line';
  properties: MapFeatureProperties;
  /** The features to highlight. */
  parts: LineFeature[];
  lengthM: number;
  verticalM: number;
  averageSlopeDeg: number;
  /** In the direction of travel. */
  profile: ProfilePoint[];
}

interface PointDetail {
  type: 'point';
  properties: MapFeatureProperties;
  parts: [PointFeature];
  elevationM: number;
}

export type FeatureDetail = LineDetail | PointDetail;

function createLineDetail(properties: MapFeatureProperties, parts: LineFeature[]): LineDetail {
  const coordinates = joinParts(parts.map((part) => getDirectedSteps(part)[0].coordinates));
  const profile = buildElevationProfile([{ feature: properties, coordinates }]);
  const lengthM = getLineLengthM(coordinates);
  const verticalM = getVerticalM(coordinates);
  return {
    type: 'line',
    properties,
    parts,
    lengthM,
    verticalM,
    averageSlopeDeg: Math.atan2(verticalM, lengthM) / RADIANS_PER_DEGREE,
    profile: profile?.sections[0]?.points ?? [],
  };
}

/** A section that several pistes share gives the detail of the first. */
export function getFeatureDetail(
  feature: MapFeature,
  features: readonly MapFeature[],
): FeatureDetail {
  const { properties } = feature;
  if (!isLineFeature(feature)) {
    return {
      type: 'point',
      properties,
      parts: [feature],
      elevationM: feature.geometry.coordinates[2],
    };
  }
  const [key] = getPisteKeys(properties);
  if (properties.kind === 'lift' || key === undefined) {
    return createLineDetail(properties, [feature]);
  }
  const ref = properties.ref === null ? null : key;
  const candidates = getPistes(features).filter((piste) =>
    getPisteKeys(piste.properties).includes(key),
  );
  // Linked resorts reuse numbers and names, so the key alone does not identify the parts.
  return createLineDetail({ ...properties, ref }, findConnectedParts(feature, candidates));
}
