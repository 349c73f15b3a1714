import type { MapFeature, SkiArea } from '@core/area/types';
import type { ApiClient } from '@data/api/client';
import { createRequestDeduplicator } from '@data/api/requestDeduplicator';

import { fetchFeaturesGeoJson, parseFeatures } from './areaApi';
import type { AreaRepository } from './areaRepository';

interface CacheEntry {
  areaId: string;
  dataVersion: number;
  features: MapFeature[];
}

interface FeatureCache {
  getCachedFeatures(areaId: string): Promise<MapFeature[] | null>;
  /** Downloads the features unless those of `area.dataVersion` are cached. */
  loadCurrentFeatures(area: SkiArea): Promise<MapFeature[]>;
}

export function createFeatureCache(api: ApiClient, repository: AreaRepository): FeatureCache {
  // Callers receive the same array for the same data, so they can memoize on its identity.
  let latestEntry: CacheEntry | null = null;
  const deduplicateRequest = createRequestDeduplicator<MapFeature[]>();

  function getLatestEntry(areaId: string): CacheEntry | null {
    return latestEntry?.areaId === areaId ? latestEntry : null;
  }

  async function readStoredEntry(areaId: string): Promise<CacheEntry | null> {
    const row = await repository.getFeatures(areaId);
    // A concurrent call may have loaded the area during the query.
    if (row && !getLatestEntry(areaId)) {
      latestEntry = { areaId, dataVersion: row.dataVersion, features: parseFeatures(row.geojson) };
    }
    return getLatestEntry(areaId);
  }

  async function readEntry(areaId: string): Promise<CacheEntry | null> {
    return getLatestEntry(areaId) ?? readStoredEntry(areaId);
  }

  async function downloadFeatures({ id: areaId, dataVersion }: SkiArea): Promise<MapFeature[]> {
    const geojson = await fetchFeaturesGeoJson(api, areaId);
    const features = parseFeatures(geojson);
    latestEntry = { areaId, dataVersion, features };
    await repository.saveFeatures(areaId, { dataVersion, geojson });
    return features;
  }

  return {
    getCachedFeatures: async (areaId) => (await readEntry(areaId))?.features ?? null,

    async loadCurrentFeatures(area) {
      const entry = await readEntry(area.id);
      if (entry?.dataVersion === area.dataVersion) {
        return entry.features;
      }
      return deduplicateRequest(`${area.id}:${area.dataVersion}`, () => downloadFeatures(area));
    },
  };
}
