import { useStore } from 'zustand';

import { getAccessProblem, type AccessProblem } from '@core/recording/access';
import type { SignalProblem, StorageProblem } from '@core/recording/feedProblems';

import { useRecordingStore } from './useRecordingStore';

export type RecordingProblem =
  StorageProblem | AccessProblem | SignalProblem | 'foregroundOnly' | 'interrupted';

/** The most serious problem of the active day. */
export function useRecordingProblem(): RecordingProblem | null {
  const { accessStore, feedStatusStore, feedMode, isInterrupted } = useRecordingStore();
  const accessProblem = useStore(accessStore, ({ access }) => getAccessProblem(access));
  const feedProblem = useStore(
    feedStatusStore,
    (status) => status.storageProblem ?? accessProblem ?? status.signalProblem,
  );
  if (feedMode === null) {
    return isInterrupted ? 'interrupted' : null;
  }
  return feedProblem ?? (feedMode === 'foreground' ? 'foregroundOnly' : null);
}
