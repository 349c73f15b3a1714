/**
 * Responses with coordinates are parsed here and typed from the generated schemas, because the
 * result types of openapi-fetch widen tuples to arrays.
 */
import type { AreaMatch, MapFeature, SkiArea } from '@core/area/types';
import { ServerUnreachableError } from '@core/errors/requestErrors';
import { type ApiClient, type ApiSchemas, unwrapResponse } from '@data/api/client';
import type { operations } from '@data/api/schema.generated';

export type AreaFilter = NonNullable<operations['find_areas']['parameters']['query']>;

/** On Android, a connection that fails during the body yields truncated text instead of an error. */
function parseJsonBody<Body>(text: string): Body {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new ServerUnreachableError(error);
  }
}

export async function fetchAreaMatches(api: ApiClient, filter: AreaFilter): Promise<AreaMatch[]> {
  const matches: ApiSchemas['AreaMatchResponse'][] = parseJsonBody(
    await unwrapResponse(api.GET('/areas', { params: { query: filter }, parseAs: 'text' })),
  );
  return matches;
}

export async function fetchArea(api: ApiClient, areaId: string): Promise<SkiArea> {
  const params = { path: { area_id: areaId } };
  const area: ApiSchemas['AreaResponse'] = parseJsonBody(
    await unwrapResponse(api.GET('/areas/{area_id}', { params, parseAs: 'text' })),
  );
  return area;
}

export function fetchFeaturesGeoJson(api: ApiClient, areaId: string): Promise<string> {
  const params = { path: { area_id: areaId } };
  return unwrapResponse(api.GET('/areas/{area_id}/features', { params, parseAs: 'text' }));
}

export function parseFeatures(geojson: string): MapFeature[] {
  const collection: ApiSchemas['FeatureCollectionResponse'] = parseJsonBody(geojson);
  return collection.features;
}
