import { selectArea } from '@core/area/selectArea';
import type { MapFeature, SkiArea } from '@core/area/types';
import { getBoundingBox } from '@core/geo/boundingBox';
import { toCoordinate } from '@core/geo/distance';
import type { BoundingBox, LatLon } from '@core/geo/types';
import { resolveWithFallback } from '@data/api/cacheFallback';
import type { AreaCatalog } from '@data/areas/areaCatalog';

/** How long an import waits for the server before it continues with local data. */
export const IMPORT_REQUEST_TIMEOUT_MS = 5000;

interface DayMap {
  area: SkiArea | null;
  features: MapFeature[] | null;
}

/** `positions` is the result of `selectAreaPoints`. */
export type DayMapLoader = (positions: readonly LatLon[]) => Promise<DayMap>;

async function findArea(
  positions: readonly LatLon[],
  findCandidates: (bbox: BoundingBox) => Promise<SkiArea[]>,
): Promise<SkiArea | null> {
  const bbox = getBoundingBox(positions.map(toCoordinate));
  return bbox && selectArea(positions, await findCandidates(bbox));
}

export async function loadCachedMap(
  catalog: AreaCatalog,
  positions: readonly LatLon[],
): Promise<DayMap> {
  const area = await findArea(positions, catalog.findCachedAreasInBounds);
  return { area, features: area && (await catalog.getCachedFeatures(area.id)) };
}

export async function loadServerMap(
  catalog: AreaCatalog,
  positions: readonly LatLon[],
): Promise<DayMap> {
  const area = await findArea(positions, catalog.findAreasInBounds);
  return { area, features: area && (await catalog.getFeatures(area.id)) };
}

/** Downloads a map that is not cached, so that the first totals of an imported day are final. */
export function createImportMapLoader(catalog: AreaCatalog): DayMapLoader {
  // While a request that has timed out is pending, the other days of an archive do not wait.
  let isRequestPending = false;

  return async (positions) => {
    const cachedMap = await loadCachedMap(catalog, positions);
    if (cachedMap.features !== null || isRequestPending) {
      return cachedMap;
    }
    isRequestPending = true;
    const request = loadServerMap(catalog, positions).finally(() => {
      isRequestPending = false;
    });
    return resolveWithFallback(request, {
      fallback: cachedMap,
      timeoutMs: IMPORT_REQUEST_TIMEOUT_MS,
    });
  };
}
