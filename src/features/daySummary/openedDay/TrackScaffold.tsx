import { useMemo, type ReactNode } from 'react';
import { useStore } from 'zustand';

import type { BoundingBox } from '@core/geo/types';
import { getPositionAtTime } from '@core/track/views/trackPosition';
import type { TrackView } from '@core/track/views/trackView';
import { MapBackButton } from '@features/common/MapBackButton';
import { MapScaffold } from '@features/skiMap/MapScaffold';
import type { MapLine } from '@features/skiMap/overlayData';

import type { CursorStore } from './cursorStore';
import { useOpenedDay } from './openedDayContext';

interface TrackScaffoldProps {
  view: TrackView | null;
  /** Memoize `trackLines` and `bounds`. */
  trackLines: readonly MapLine[];
  bounds: BoundingBox | null;
  cursorStore: CursorStore;
  /** Controls opposite the back button. */
  actions?: ReactNode;
  sheetAccessory?: ReactNode;
  collapsedFraction?: number;
  children: ReactNode;
}

/** A track with a marker at the cursor. A cursor move does not render `children` again. */
export function TrackScaffold({
  view,
  trackLines,
  bounds,
  cursorStore,
  actions,
  sheetAccessory,
  collapsedFraction = 0.62,
  children,
}: TrackScaffoldProps): ReactNode {
  const { day, areaMap } = useOpenedDay();
  const cursorT = useStore(cursorStore, (state) => state.cursorT);
  const cameraTarget = useMemo(() => bounds && { bounds }, [bounds]);
  // A day without movement has no line, so only the marker shows where it was.
  const markerT = cursorT ?? (trackLines.length === 0 ? day.startedAt : null);
  const position = useMemo(
    () => (view && markerT !== null ? getPositionAtTime(view, markerT) : null),
    [view, markerT],
  );
  return (
    <MapScaffold
      map={{ ...areaMap, trackLines, cameraTarget, position }}
      collapsedFraction={collapsedFraction}
      topControls={
        <>
          <MapBackButton />
          {actions}
        </>
      }
      sheetAccessory={sheetAccessory}
    >
      {children}
    </MapScaffold>
  );
}
