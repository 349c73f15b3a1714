import type { AreaMatch, MapFeature, SkiArea } from '@core/area/types';
import { ServerUnreachableError } from '@core/errors/requestErrors';
import { type ApiClient, type ApiSchemas, unwrapResponse } from '@data/api/client';
import type { operations } from '@data/api/schema.generated';

export type AreaFilter = NonNullable<operations['find_areas']['parameters']['query']>;

export function fetchAreaMatches(api: ApiClient, filter: AreaFilter): Promise<AreaMatch[]> {
  return unwrapResponse(api.GET('/areas', { params: { query: filter } }));
}

export function fetchArea(api: ApiClient, areaId: string): Promise<SkiArea> {
  return unwrapResponse(api.GET('/areas/{area_id}', { params: { path: { area_id: areaId } } }));
}

export function fetchFeaturesGeoJson(api: ApiClient, areaId: string): Promise<string> {
  const params = { path: { area_id: areaId } };
  return unwrapResponse(api.GET('/areas/{area_id}/features', { params, parseAs: 'text' }));
}

/** On Android, a connection that fails during the body yields truncated text instead of an error. */
export function parseFeatures(geojson: string): MapFeature[] {
  try {
    const collection: ApiSchemas['FeatureCollectionResponse'] = JSON.parse(geojson);
    return collection.features;
  } catch (error) {
    throw new ServerUnreachableError(error);
  }
}
