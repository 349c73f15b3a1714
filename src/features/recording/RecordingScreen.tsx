import { Redirect } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import type { ActiveDay } from '@core/day/types';
import { hasAcceptableAccuracy } from '@core/track/passes/filter';
import { useAccount } from '@features/common/appContext';
import { LoadingState } from '@features/common/LoadStates';
import { useIsVisible } from '@features/common/useIsVisible';
import { FollowedRouteRow } from '@features/planner/FollowedRouteRow';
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

function LiveSummary(): ReactNode {
  const { feedStatusStore, liveTrackStore } = useRecordingStore();
  const { snapshot, areaMap } = useStore(liveTrackStore);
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
      <FollowedRouteRow areaId={areaMap?.area.id ?? null} />
    </>
  );
}

function ActiveDayView({ day }: { day: ActiveDay }): ReactNode {
  const { liveTrackStore } = useRecordingStore();
  const isVisible = useIsVisible();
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
      <RecordingMap isRecording={isRecording}>
        <StatusRow day={day} />
        {problem && <ProblemBanner problem={problem} onFinish={stopAction.run} />}
        <LiveSummary />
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
