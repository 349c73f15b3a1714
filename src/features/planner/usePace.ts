import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import {
  calculatePace,
  DEFAULT_PACE,
  selectPaceDayIds,
  type Pace,
} from '@core/plannedRoute/timing';
import { useAccount } from '@features/common/appContext';
import { useAsyncData } from '@features/common/useAsyncData';

/** The pace of the skier's latest runs, or the default pace until they are loaded. */
export function usePace(): Pace {
  const { daysStore } = useAccount();
  const dayIds = useStore(
    daysStore,
    useShallow(({ days }) => selectPaceDayIds(days)),
  );
  const loadPace = useCallback(async () => {
    const days = await Promise.all(dayIds.map((dayId) => daysStore.getState().readDay(dayId)));
    return calculatePace(days.flatMap((day) => day?.analysis.runs ?? []));
  }, [daysStore, dayIds]);
  return useAsyncData(loadPace).data ?? DEFAULT_PACE;
}
