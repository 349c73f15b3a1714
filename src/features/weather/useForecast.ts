import { useCallback, useEffect } from 'react';

import type { ForecastState } from '@core/weather/types';
import { useAccount } from '@features/common/appContext';
import { useAsyncData, type AsyncData } from '@features/common/useAsyncData';
import { useCurrentTime } from '@features/common/useCurrentTime';
import { useIsOnline } from '@features/common/useIsOnline';
import { useIsVisible } from '@features/common/useIsVisible';

/** Returns the cached forecast at once, and keeps it and its age current while it is visible. */
export function useForecast(areaId: string): AsyncData<ForecastState> {
  const { forecastCache } = useAccount();
  const currentTime = useCurrentTime();
  const isOnline = useIsOnline();
  const isVisible = useIsVisible();
  const cachedForecast = useAsyncData(
    useCallback(() => forecastCache.getCachedForecast(areaId), [forecastCache, areaId]),
  );
  const latestForecast = useAsyncData(
    useCallback(() => forecastCache.getForecast(areaId), [forecastCache, areaId]),
  );
  const { reload } = latestForecast;

  useEffect(() => {
    if (isVisible) {
      reload();
    }
  }, [reload, currentTime, isOnline, isVisible]);

  return latestForecast.status === 'loading' && cachedForecast.data
    ? { status: 'success', data: cachedForecast.data, reload }
    : latestForecast;
}
