import { useEffect } from 'react';

import { logUnexpectedError } from '@core/errors/logUnexpectedError';
import { useAccount } from '@features/common/appContext';
import type { AsyncData } from '@features/common/useAsyncData';
import { useIsOnline } from '@features/common/useIsOnline';
import { useIsVisible } from '@features/common/useIsVisible';
import { useAreaMap, type AreaMap } from '@features/skiMap/useAreaMap';

/** Returns the cached map, and checks its `dataVersion` whenever the screen is shown while online. */
export function useRefreshedAreaMap(areaId: string | null): AsyncData<AreaMap | null> {
  const { areaCatalog } = useAccount();
  const isOnline = useIsOnline();
  const isVisible = useIsVisible();
  const areaMap = useAreaMap(areaId);
  const { status, reload } = areaMap;

  useEffect(() => {
    if (areaId !== null && status === 'success' && isOnline && isVisible) {
      areaCatalog.refreshArea(areaId).then(reload, logUnexpectedError);
    }
  }, [areaCatalog, areaId, status, isOnline, isVisible, reload]);

  return areaMap;
}
