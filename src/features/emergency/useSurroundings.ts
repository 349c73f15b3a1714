import { useCallback, useMemo } from 'react';

import {
  filterLandmarkAreas,
  findCountryCode,
  findLandmark,
  type Landmark,
} from '@core/emergency/surroundings';
import type { LatLon } from '@core/geo/types';
import { useAccount } from '@features/common/appContext';
import { useAsyncData } from '@features/common/useAsyncData';
import { useThrottledPosition } from '@features/common/useThrottledPosition';

interface Surroundings {
  countryCode: string | null;
  landmark: Landmark | null;
}

/** Reads cached areas only, so it never waits for the network. */
export function useSurroundings(position: LatLon | null): Surroundings {
  const { areaCatalog } = useAccount();
  const throttledPosition = useThrottledPosition(position);
  const { data } = useAsyncData(
    useCallback(async () => {
      if (!throttledPosition) {
        return null;
      }
      const areas = await areaCatalog.getCachedAreas();
      const areaMaps = await Promise.all(
        filterLandmarkAreas(throttledPosition, areas).map(async (area) => ({
          area,
          features: (await areaCatalog.getCachedFeatures(area.id)) ?? [],
        })),
      );
      return { countryCode: findCountryCode(throttledPosition, areas), areaMaps };
    }, [areaCatalog, throttledPosition]),
  );
  const landmark = useMemo(
    () => (position && data ? findLandmark(position, data.areaMaps) : null),
    [position, data],
  );
  return { countryCode: data?.countryCode ?? null, landmark };
}
