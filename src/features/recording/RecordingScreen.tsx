import { Redirect } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import type { ActiveDay } from '@core/day/types';
import { useAccount } from '@features/common/appContext';
import { useIsVisible } from '@features/common/useIsVisible';
import { FollowedRouteRow } from '@features/planner/FollowedRouteRow';
import { Column } from '@ui/components/Layout';

import { LiveSummary } from './LiveSummary';
import { ProblemBanner } from './ProblemBanner';
import { RecordingControls } from './RecordingControls';
import { RecordingMap } from './RecordingMap';
import { StatusRow } from './StatusRow';
import { useRecordingAreaMap } from './useRecordingAreaMap';
import { useRecordingProblem } from './useRecordingProblem';
import { useRecordingStore } from './useRecordingStore';
import { useStopRecording } from './useStopRecording';

function ActiveDayView({ day }: { day: ActiveDay }): ReactNode {
  const { liveTrackStore } = useRecordingStore();
  const isVisible = useIsVisible();
  const areaMap = useRecordingAreaMap();
  const problem = useRecordingProblem(day);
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
