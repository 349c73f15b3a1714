import { greatest, sort } from 'd3-array';

import { matchesQueryWords, splitSearchWords } from '@core/area/areaSearch';
import { isLineFeature } from '@core/area/features';
import { getDistinctPistes, getOwnParts, type Piste } from '@core/area/pistes';
import type { LineFeature, MapFeature, MapFeatureProperties } from '@core/area/types';
import { getDistanceM, toLatLon } from '@core/geo/distance';
import type { Coordinate3d, LatLon } from '@core/geo/types';

import { getDirectedSteps } from './featureRules';
import { getCoordinate } from './stepGeometry';

const MAX_MATCH_COUNT = 30;

interface Destination {
  feature: MapFeature;
  position: LatLon;
  searchWords: string[];
}

interface DestinationMatch {
  feature: MapFeature;
  /** In a straight line. Null without a start. */
  distanceM: number | null;
}

/** The top of a piste, the boarding station of a lift, or the position of a hut or restaurant. */
export function getEntryCoordinate(feature: MapFeature): Coordinate3d {
  return isLineFeature(feature)
    ? getCoordinate(getDirectedSteps(feature)[0], 0)
    : feature.geometry.coordinates;
}

/** Prefers a part that is not shared with another piste, because it has the piste's own label. */
function findTopPart({ parts }: Piste): LineFeature | undefined {
  return greatest(getOwnParts(parts), (part) => getEntryCoordinate(part)[2]);
}

/** Lists each signposted piste once, and every named lift, hut and restaurant. */
export function listDestinations(
  features: readonly MapFeature[],
  getSearchText: (properties: MapFeatureProperties) => string,
): Destination[] {
  const pistes = getDistinctPistes(features).flatMap((piste) => findTopPart(piste) ?? []);
  const namedFeatures = features.filter(
    ({ properties: { kind, name } }) => kind !== 'piste' && name,
  );
  return [...namedFeatures, ...new Set(pistes)].map((feature) => ({
    feature,
    position: toLatLon(getEntryCoordinate(feature)),
    searchWords: splitSearchWords(getSearchText(feature.properties)),
  }));
}

/** Each word of `query` must start a search word. Whole-word matches are first, then the nearest. */
export function searchDestinations(
  destinations: readonly Destination[],
  query: string,
  start: LatLon | null,
): DestinationMatch[] {
  const queryWords = splitSearchWords(query);
  const matches = destinations
    .filter(({ searchWords }) => matchesQueryWords(searchWords, queryWords))
    .map(({ feature, position, searchWords }) => ({
      feature,
      distanceM: start && getDistanceM(start, position),
      partialWordCount: queryWords.filter((word) => !searchWords.includes(word)).length,
    }));
  return sort(
    matches,
    ({ partialWordCount }) => partialWordCount,
    ({ distanceM }) => distanceM ?? 0,
  ).slice(0, MAX_MATCH_COUNT);
}
