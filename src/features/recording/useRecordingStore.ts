import { useStore, type ExtractState } from 'zustand';

import { useAccount } from '@features/common/appContext';
import type { RecordingStore } from '@state/recording/recordingStore';

/** Fixes do not change this state, only that of the stores in it. */
export function useRecordingStore(): ExtractState<RecordingStore> {
  return useStore(useAccount().recordingStore);
}
