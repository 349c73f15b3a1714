import { useCallback, useRef } from 'react';

import type { DayAnalysis } from '@core/track/types';
import type { AsyncData } from '@features/common/useAsyncData';
import { useDaysQuery } from '@features/logbook/useDaysQuery';
import type { DaysState } from '@state/daysStore';

/** Follows edits from any device. The data is null for a deleted day. */
export function useDayAnalysis(dayId: string): AsyncData<DayAnalysis | null> {
  const lastAnalysisRef = useRef<DayAnalysis | null>(null);
  return useDaysQuery(
    useCallback(
      async ({ readDay }: DaysState) => {
        const analysis = (await readDay(dayId))?.analysis ?? null;
        // A new identity would filter the track again, redraw it and reset the camera.
        if (JSON.stringify(analysis) !== JSON.stringify(lastAnalysisRef.current)) {
          lastAnalysisRef.current = analysis;
        }
        return lastAnalysisRef.current;
      },
      [dayId],
    ),
  );
}
