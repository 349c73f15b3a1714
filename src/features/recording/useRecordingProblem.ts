import { useStore } from 'zustand';

import type { ActiveDay } from '@core/day/types';
import { getAccessProblem, type AccessProblem } from '@core/recording/access';
import type { SignalProblem, StorageProblem } from '@core/recording/feedProblems';
import { isFromEarlierDay } from '@core/recording/forgottenRecording';
import { useAppState } from '@features/common/appContext';
import { useCurrentTime } from '@features/common/useCurrentTime';

import { useRecordingStore } from './useRecordingStore';

export type RecordingProblem =
  | StorageProblem
  | AccessProblem
  | SignalProblem
  | 'foregroundOnly'
  | 'interrupted'
  | 'earlierDay'
  | 'sessionExpired';

/** The most serious problem of `day`. */
export function useRecordingProblem(day: ActiveDay): RecordingProblem | null {
  const { accessStore, feedStatusStore, feedMode, isInterrupted } = useRecordingStore();
  const accessProblem = useStore(accessStore, ({ access }) => getAccessProblem(access));
  const feedProblem = useStore(
    feedStatusStore,
    (status) => status.storageProblem ?? accessProblem ?? status.signalProblem,
  );
  const sessionProblem = useStore(useAppState().sessionStore, ({ isExpired }) =>
    isExpired ? 'sessionExpired' : null,
  );
  const currentTime = useCurrentTime();

  if (isFromEarlierDay(day, currentTime)) {
    return 'earlierDay';
  }
  if (feedMode === null) {
    return isInterrupted ? 'interrupted' : sessionProblem;
  }
  return feedProblem ?? (feedMode === 'foreground' ? 'foregroundOnly' : sessionProblem);
}
