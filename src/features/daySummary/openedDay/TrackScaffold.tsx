import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { BoundingBox } from '@core/geo/types';
import { getPositionAtTime } from '@core/track/views/trackPosition';
import type { TrackView } from '@core/track/views/trackView';
import { navigateBack } from '@features/common/navigateBack';
import { MapScaffold } from '@features/skiMap/MapScaffold';
import type { MapLine } from '@features/skiMap/overlayData';
import { IconButton } from '@ui/components/IconButton';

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
  const { t } = useTranslation();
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
          <IconButton
            variant="map"
            icon="arrow-left"
            label={t('common.back')}
            onPress={navigateBack}
          />
          {actions}
        </>
      }
      sheetAccessory={sheetAccessory}
    >
      {children}
    </MapScaffold>
  );
}
