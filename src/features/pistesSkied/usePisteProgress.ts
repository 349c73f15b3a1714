import { useCallback, useEffect, useEffectEvent, useMemo } from 'react';

import { getDistinctPistes } from '@core/area/pistes';
import { getPisteProgress, type PisteProgress } from '@core/season/pisteProgress';
import type { Season } from '@core/season/season';
import { filterDaysBySeason } from '@core/season/seasonDays';
import { useIsVisible } from '@features/common/useIsVisible';
import { useDaysQuery } from '@features/logbook/useDaysQuery';
import { useAreaMap, type AreaMap } from '@features/skiMap/useAreaMap';
import type { DaysState } from '@state/daysStore';

interface PisteProgressState {
  areaMap?: AreaMap | null;
  /** Undefined while loading and after a failure. */
  progress?: PisteProgress;
  failure?: { error: unknown; reload: () => void };
}

/** A null `season` counts every season. */
export function usePisteProgress(areaId: string, season: Season | null): PisteProgressState {
  const areaMap = useAreaMap(areaId);
  const labels = useDaysQuery(
    useCallback(
      ({ days, listPisteLabels }: DaysState) => {
        const areaDays = days.filter((day) => day.areaId === areaId);
        const countedDays = season === null ? areaDays : filterDaysBySeason(areaDays, season);
        return listPisteLabels(countedDays.map((day) => day.id));
      },
      [areaId, season],
    ),
  );
  const features = areaMap.data?.features;
  const pistes = useMemo(() => features && getDistinctPistes(features), [features]);
  const progress = useMemo(
    () => pistes && labels.data && getPisteProgress(pistes, labels.data),
    [pistes, labels.data],
  );

  // The map can have been downloaded by another screen while this one was covered.
  const failure = [areaMap, labels].find((result) => result.status === 'error');
  const retryFailedLoad = useEffectEvent(() => failure?.reload());
  const isVisible = useIsVisible();
  useEffect(() => {
    if (isVisible) {
      retryFailedLoad();
    }
  }, [isVisible]);

  return { areaMap: areaMap.data, progress, failure };
}
