import { useCallback } from 'react';

import type { MapFeature, SkiArea } from '@core/area/types';
import { useAccount } from '@features/common/appContext';
import { useAsyncData, type AsyncData } from '@features/common/useAsyncData';

export interface AreaMap {
  area: SkiArea;
  features: MapFeature[];
}

/** Loads an area from the cache, or else from the server. The data is null for a null `areaId`. */
export function useAreaMap(areaId: string | null): AsyncData<AreaMap | null> {
  const { areaCatalog } = useAccount();
  return useAsyncData(
    useCallback(
      async () =>
        areaId === null
          ? null
          : {
              area: await areaCatalog.getArea(areaId),
              features: await areaCatalog.getFeatures(areaId),
            },
      [areaCatalog, areaId],
    ),
  );
}
