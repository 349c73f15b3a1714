import { useEffect, useMemo, useState, type ReactNode } from 'react';

import { getBoundingBox } from '@core/geo/boundingBox';
import { getTrackLines } from '@core/track/views/trackLines';

import { BackupRefusal } from './BackupRefusal';
import { DayActions } from './DayActions';
import { DayHeading } from './DayHeading';
import { DayStats } from './DayStats';
import { DayTimeline } from './DayTimeline';
import { NotCountedBanner } from './edits/NotCountedBanner';
import { TrimSuggestionBanner } from './edits/TrimSuggestionBanner';
import { createCursorStore } from './openedDay/cursorStore';
import { getTrackBounds, toMapLine } from './openedDay/mapLines';
import { useOpenedDay } from './openedDay/openedDayContext';
import { TrackScaffold } from './openedDay/TrackScaffold';
import { ReplayButton } from './ReplayButton';
import { RunList } from './RunList';

export function DaySummaryScreen(): ReactNode {
  const { analysis, view } = useOpenedDay();
  const { thumbnail, intervals } = analysis;
  const [cursorStore] = useState(() => createCursorStore());
  // A trim can remove the time under the cursor.
  useEffect(() => cursorStore.setState(cursorStore.getInitialState()), [cursorStore, intervals]);

  // The thumbnail syncs with the totals, so it is available before the track. It omits drives.
  const trackLines = useMemo(
    () =>
      view
        ? getTrackLines(view).map(toMapLine)
        : thumbnail.map((coordinates) => toMapLine({ kind: 'run', coordinates })),
    [view, thumbnail],
  );
  const skiedBounds = useMemo(() => getBoundingBox(thumbnail.flat()), [thumbnail]);
  const bounds = useMemo(() => skiedBounds ?? (view && getTrackBounds(view)), [skiedBounds, view]);

  return (
    <TrackScaffold
      view={view}
      trackLines={trackLines}
      bounds={bounds}
      cursorStore={cursorStore}
      actions={<DayActions />}
      sheetAccessory={view && trackLines.length > 0 && <ReplayButton cursorStore={cursorStore} />}
    >
      <DayHeading />
      <BackupRefusal />
      <DayStats totals={analysis} />
      <DayTimeline cursorStore={cursorStore} />
      <TrimSuggestionBanner />
      <NotCountedBanner />
      <RunList />
    </TrackScaffold>
  );
}
