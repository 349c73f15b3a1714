import { useCallback, useEffect, useEffectEvent, useMemo, type ReactNode } from 'react';

import { createTrackView } from '@core/track/views/trackView';
import { useAccount } from '@features/common/appContext';
import { useAsyncData } from '@features/common/useAsyncData';
import { useAreaMap } from '@features/skiMap/useAreaMap';

import { OpenedDayContext, type OpenedDay } from './openedDayContext';

/** Loads and filters a day's track once for all of its screens. */
export function OpenedDayProvider({
  day,
  analysis,
  children,
}: Pick<OpenedDay, 'day' | 'analysis'> & { children: ReactNode }): ReactNode {
  const { daysStore } = useAccount();
  const areaMap = useAreaMap(day.areaId).data ?? null;
  const points = useAsyncData(
    useCallback(() => daysStore.getState().loadPoints(day.id), [daysStore, day.id]),
  );
  const view = useMemo(
    () => (points.data ? createTrackView(points.data, analysis) : null),
    [points.data, analysis],
  );

  // Another device's day becomes `synced` when its track reaches the server.
  const retryFailedDownload = useEffectEvent(() => {
    if (points.status === 'error') {
      points.reload();
    }
  });
  useEffect(() => retryFailedDownload(), [day.backup.state]);

  const openedDay: OpenedDay = {
    day,
    analysis,
    points,
    view,
    areaMap,
    async applyEdit(update) {
      const { readDay, applyEdits } = daysStore.getState();
      const storedDay = await readDay(day.id);
      if (storedDay) {
        await applyEdits(day.id, update(storedDay.analysis.edits));
      }
    },
  };
  return <OpenedDayContext value={openedDay}>{children}</OpenedDayContext>;
}
