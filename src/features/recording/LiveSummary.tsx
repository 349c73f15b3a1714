import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { hasAcceptableAccuracy } from '@core/track/passes/filter';
import { LoadingState } from '@features/common/LoadStates';

import { LastRunCard } from './LastRunCard';
import { LiveFigures } from './LiveFigures';
import { useRecordingStore } from './useRecordingStore';

const SKELETON_BLOCK_HEIGHTS = [78, 60, 64];

export function LiveSummary(): ReactNode {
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
