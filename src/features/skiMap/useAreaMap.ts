import { useCallback } from 'react';

import type { MapFeature, SkiArea } from '@core/area/types';
import { useAccount } from '@features/common/appContext';
import { useAsyncData, type AsyncData } from '@features/common/useAsyncData';

export interface AreaMap {
  area: SkiArea;
  features: MapFeature[];
}

/** Loads an area from the cache, its offline pack or the server. The data is null for a null id. */
export function useAreaMap(areaId: string | null): AsyncData<AreaMap | null> {
  const { areaCatalog, offlinePacksStore } = useAccount();
  const loadAreaMap = useCallback(async () => {
    if (areaId === null) {
      return null;
    }
    const features =
      (await areaCatalog.getCachedFeatures(areaId)) ??
      (await offlinePacksStore.getState().readFeatures(areaId)) ??
      (await areaCatalog.getFeatures(areaId));
    return { area: await areaCatalog.getArea(areaId), features };
  }, [areaCatalog, offlinePacksStore, areaId]);
  return useAsyncData(loadAreaMap);
}
