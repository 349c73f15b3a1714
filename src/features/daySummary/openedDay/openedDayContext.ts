import { createContext, use } from 'react';

import type { DaySummary } from '@core/day/types';
import type { DayAnalysis, DayEdits, TrackPoint } from '@core/track/types';
import type { TrackView } from '@core/track/views/trackView';
import type { AsyncData } from '@features/common/useAsyncData';
import type { AreaMap } from '@features/skiMap/useAreaMap';

export interface OpenedDay {
  day: DaySummary;
  /** Keeps its identity across a rename or an upload. */
  analysis: DayAnalysis;
  points: AsyncData<readonly TrackPoint[]>;
  /** Null until `points` have loaded. */
  view: TrackView | null;
  /** Null outside every area, and while the area's map is unavailable. */
  areaMap: AreaMap | null;
  /** `update` receives the stored edits, which can be newer than those of `analysis`. */
  applyEdit(update: (edits: DayEdits) => DayEdits): Promise<void>;
}

export const OpenedDayContext = createContext<OpenedDay | null>(null);

/** Available in every route below `days/[dayId]`. */
export function useOpenedDay(): OpenedDay {
  const openedDay = use(OpenedDayContext);
  if (openedDay === null) {
    throw new Error('useOpenedDay must be called below OpenedDayContext');
  }
  return openedDay;
}
