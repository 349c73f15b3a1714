import { Redirect } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import type { ActiveDay } from '@core/day/types';
import { hasAcceptableAccuracy } from '@core/track/passes/filter';
import { useAccount } from '@features/common/appContext';
import { LoadingState } from '@features/common/LoadStates';
import { useIsVisible } from '@features/common/useIsVisible';
import { FollowedRouteRow } from '@features/planner/FollowedRouteRow';
import { useAreaMap, type AreaMap } from '@features/skiMap/useAreaMap';
import { Column } from '@ui/components/Layout';

import { LastRunCard } from './LastRunCard';
import { LiveFigures } from './LiveFigures';
import { ProblemBanner } from './ProblemBanner';
import { RecordingControls } from './RecordingControls';
import { RecordingMap } from './RecordingMap';
import { StatusRow } from './StatusRow';
import { useRecordingProblem } from './useRecordingProblem';
import { useRecordingStore } from './useRecordingStore';
import { useStopRecording } from './useStopRecording';

const SKELETON_BLOCK_HEIGHTS = [78, 60, 64];

/** The area of the Map tab is shown until a fix places the skier in one. */
function useRecordingAreaMap(): AreaMap | null {
  const liveAreaMap = useStore(useRecordingStore().liveTrackStore, (state) => state.areaMap);
  const selectedArea = useStore(useAccount().selectedAreaStore, (state) => state.selection.area);
  const fallbackAreaId = liveAreaMap === null && selectedArea ? selectedArea.id : null;
  return useAreaMap(fallbackAreaId).data ?? liveAreaMap;
}

function LiveSummary(): ReactNode {
  const { feedStatusStore, liveTrackStore } = useRecordingStore();
  const { snapshot } = useStore(liveTrackStore);
  const hasUsableFix = useStore(
    feedStatusStore,
    ({ currentFix }) => currentFix !== null && hasAcceptableAccuracy(currentFix),
  );
  if (snapshot === null) {
    return <LoadingState blockHeights={SKELETON_BLOCK_HEIGHTS} />;
  }
  const { totals, position, lastRun, sparkline } = snapshot;
  return (
    <>
      <LiveFigures totals={totals} speedKmh={hasUsableFix && position ? position.speedKmh : 0} />
      <LastRunCard lastRun={lastRun} sparkline={sparkline} />
    </>
  );
}

function ActiveDayView({ day }: { day: ActiveDay }): ReactNode {
  const { liveTrackStore } = useRecordingStore();
  const isVisible = useIsVisible();
  const areaMap = useRecordingAreaMap();
  const problem = useRecordingProblem();
  const stopAction = useStopRecording();
  const isRecording = day.state === 'recording';

  useEffect(() => {
    if (isVisible) {
      return liveTrackStore.getState().observeTrack();
    }
  }, [isVisible, liveTrackStore]);

  return (
    <Column fill>
      <RecordingMap areaMap={areaMap} isRecording={isRecording}>
        <StatusRow day={day} />
        {problem && <ProblemBanner problem={problem} onFinish={stopAction.run} />}
        <LiveSummary />
        <FollowedRouteRow areaId={areaMap?.area.id ?? null} />
      </RecordingMap>
      <RecordingControls isRecording={isRecording} stopAction={stopAction} />
    </Column>
  );
}

export function RecordingScreen(): ReactNode {
  const activeDay = useStore(useAccount().activeDayStore, (state) => state.activeDay);
  // A finished day stays on the screen until its summary replaces it.
  const [shownDay, setShownDay] = useState(activeDay);
  if (activeDay !== null && activeDay !== shownDay) {
    setShownDay(activeDay);
  }
  return shownDay ? <ActiveDayView day={shownDay} /> : <Redirect href="/" />;
}
