import { useStore } from 'zustand';

import { useAccount } from '@features/common/appContext';
import { useAreaMap, type AreaMap } from '@features/skiMap/useAreaMap';

import { useRecordingStore } from './useRecordingStore';

/** The area of the Map tab is shown until a fix lies inside an area. */
export function useRecordingAreaMap(): AreaMap | null {
  const liveAreaMap = useStore(useRecordingStore().liveTrackStore, (state) => state.areaMap);
  const selectedArea = useStore(useAccount().selectedAreaStore, (state) => state.selection.area);
  const fallbackAreaId = liveAreaMap === null && selectedArea ? selectedArea.id : null;
  return useAreaMap(fallbackAreaId).data ?? liveAreaMap;
}
