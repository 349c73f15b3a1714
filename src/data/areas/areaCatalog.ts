import { intersectsBounds } from '@core/area/areaGeometry';
import { filterAreasByName, rankAreasByDistance, splitSearchWords } from '@core/area/areaSearch';
import type { MapLayers } from '@core/area/mapLayers';
import type { AreaMatch, AreaSearchResult, MapFeature, SkiArea } from '@core/area/types';
import { logUnexpectedError } from '@core/errors/logUnexpectedError';
import type { BoundingBox, LatLon } from '@core/geo/types';
import type { AccountContext } from '@data/accountContext';
import { CACHE_FALLBACK_TIMEOUT_MS, resolveWithFallback } from '@data/api/cacheFallback';
import { unwrapResponse } from '@data/api/client';

import { type AreaFilter, fetchArea, fetchAreaMatches } from './areaApi';
import { createAreaRepository } from './areaRepository';
import { createFeatureCache } from './featureCache';

/** About 100 m. URLs end up in access logs, so they carry no exact position. */
const POSITION_DECIMAL_COUNT = 3;
/** About 10 km: the bounds of a recording can be someone's home. */
const BBOX_STEPS_PER_DEGREE = 10;

/** Receives the server's result when it arrives after the search has answered from the cache. */
type LateResultListener = (result: AreaSearchResult) => void;

/**
 * `getArea`, `getFeatures` and `getMapLayers` send a request only when nothing is cached; the
 * `refresh` methods always do, and the `Cached` methods never. A failed request rejects with a
 * request error, except in the two searches, which then answer from the cache.
 */
export interface AreaCatalog {
  getArea(areaId: string): Promise<SkiArea>;
  getCachedAreas(): Promise<SkiArea[]>;
  getFeatures(areaId: string): Promise<MapFeature[]>;
  getCachedFeatures(areaId: string): Promise<MapFeature[] | null>;
  /** Downloads the features only if `dataVersion` has changed. */
  refreshArea(areaId: string): Promise<{ area: SkiArea; features: MapFeature[] }>;
  /** Always asks the server, so an empty result means that no area is there. */
  findAreasInBounds(bbox: BoundingBox): Promise<SkiArea[]>;
  findCachedAreasInBounds(bbox: BoundingBox): Promise<SkiArea[]>;
  findNearestAreas(position: LatLon, onLateResult?: LateResultListener): Promise<AreaSearchResult>;
  searchAreas(
    query: string,
    position: LatLon | null,
    onLateResult?: LateResultListener,
  ): Promise<AreaSearchResult>;
  /** Most recent first. */
  getRecentAreas(): Promise<SkiArea[]>;
  addRecentArea(areaId: string): Promise<void>;
  getMapLayers(): Promise<MapLayers>;
  refreshMapLayers(): Promise<MapLayers>;
}

function roundPosition({ lat, lon }: LatLon): LatLon {
  return {
    lat: Number(lat.toFixed(POSITION_DECIMAL_COUNT)),
    lon: Number(lon.toFixed(POSITION_DECIMAL_COUNT)),
  };
}

function roundBoundsOutward([west, south, east, north]: BoundingBox): BoundingBox {
  const steps = BBOX_STEPS_PER_DEGREE;
  return [
    Math.floor(west * steps) / steps,
    Math.floor(south * steps) / steps,
    Math.ceil(east * steps) / steps,
    Math.ceil(north * steps) / steps,
  ];
}

export function createAreaCatalog({ api, services, userId }: AccountContext): AreaCatalog {
  const repository = createAreaRepository(services.database, userId);
  const { getCachedFeatures, loadCurrentFeatures } = createFeatureCache(api, repository);

  async function downloadArea(areaId: string): Promise<SkiArea> {
    const area = await fetchArea(api, areaId);
    await repository.saveAreas([area]);
    return area;
  }

  async function getArea(areaId: string): Promise<SkiArea> {
    return (await repository.getArea(areaId)) ?? downloadArea(areaId);
  }

  async function downloadMatches(filter: AreaFilter): Promise<AreaMatch[]> {
    const matches = await fetchAreaMatches(api, filter);
    await repository.saveAreas(matches.map(({ area }) => area));
    return matches;
  }

  async function findMatches(
    filter: AreaFilter,
    cachedMatches: AreaMatch[],
    onLateResult?: LateResultListener,
  ): Promise<AreaSearchResult> {
    const request = downloadMatches(filter).then((matches) => ({ matches, isFromCache: false }));
    const result = await resolveWithFallback(request, {
      fallback: { matches: cachedMatches, isFromCache: true },
      timeoutMs: cachedMatches.length > 0 ? CACHE_FALLBACK_TIMEOUT_MS : null,
    });
    if (result.isFromCache) {
      request.then(onLateResult, logUnexpectedError);
    }
    return result;
  }

  async function refreshMapLayers(): Promise<MapLayers> {
    const mapLayers = await unwrapResponse(api.GET('/map/layers'));
    await repository.saveMapLayers(mapLayers);
    return mapLayers;
  }

  return {
    getArea,
    getCachedAreas: repository.getAreas,
    getCachedFeatures,
    findCachedAreasInBounds: repository.findAreasInBounds,
    getRecentAreas: repository.getRecentAreas,
    addRecentArea: repository.saveRecentArea,
    refreshMapLayers,

    async getFeatures(areaId) {
      return (await getCachedFeatures(areaId)) ?? loadCurrentFeatures(await getArea(areaId));
    },

    async refreshArea(areaId) {
      const area = await downloadArea(areaId);
      return { area, features: await loadCurrentFeatures(area) };
    },

    async findAreasInBounds(bbox) {
      const matches = await downloadMatches({ bbox: roundBoundsOutward(bbox) });
      return matches.map(({ area }) => area).filter((area) => intersectsBounds(area, bbox));
    },

    async findNearestAreas(position, onLateResult) {
      const cachedMatches = rankAreasByDistance(await repository.getAreas(), position);
      return findMatches(roundPosition(position), cachedMatches, onLateResult);
    },

    async searchAreas(query, position, onLateResult) {
      if (splitSearchWords(query).length === 0) {
        return { matches: [], isFromCache: false };
      }
      const cachedMatches = filterAreasByName(await repository.getAreas(), query, position);
      return findMatches(
        { query, ...(position && roundPosition(position)) },
        cachedMatches,
        onLateResult,
      );
    },

    async getMapLayers() {
      return (await repository.getMapLayers()) ?? refreshMapLayers();
    },
  };
}
