import { useCallback, useEffect, useRef } from 'react';

import type { DayAnalysis } from '@core/track/types';
import { useAccount } from '@features/common/appContext';
import { useAsyncData, type AsyncData } from '@features/common/useAsyncData';

/** Follows edits from any device. The data is null for a deleted day. */
export function useDayAnalysis(dayId: string): AsyncData<DayAnalysis | null> {
  const { daysStore } = useAccount();
  const lastAnalysisRef = useRef<DayAnalysis | null>(null);
  const result = useAsyncData(
    useCallback(async () => {
      const analysis = (await daysStore.getState().readDay(dayId))?.analysis ?? null;
      // A new identity would filter the track again, redraw it and reset the camera.
      if (JSON.stringify(analysis) !== JSON.stringify(lastAnalysisRef.current)) {
        lastAnalysisRef.current = analysis;
      }
      return lastAnalysisRef.current;
    }, [daysStore, dayId]),
  );

  useEffect(() => daysStore.subscribe(result.reload), [daysStore, result.reload]);
  return result;
}
