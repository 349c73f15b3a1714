import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { advanceReplayTime } from '@core/track/views/replay';
import { useIsVisible } from '@features/common/useIsVisible';
import { IconButton } from '@ui/components/IconButton';

import type { CursorStore } from './openedDay/cursorStore';
import { useOpenedDay } from './openedDay/openedDayContext';

const FRAME_DURATION_MS = 50;

/** Moves the cursor through the day, from its current time, while the screen is visible. */
export function ReplayButton({ cursorStore }: { cursorStore: CursorStore }): ReactNode {
  const { t } = useTranslation();
  const { intervals } = useOpenedDay().analysis;
  const isVisible = useIsVisible();
  const isPlaying = useStore(cursorStore, (state) => state.isPlaying);

  useEffect(() => {
    if (isPlaying && isVisible) {
      const timer = setInterval(() => {
        const previousT = cursorStore.getState().cursorT ?? -Infinity;
        const cursorT = advanceReplayTime(intervals, previousT, FRAME_DURATION_MS);
        cursorStore.setState({ cursorT, isPlaying: cursorT !== null });
      }, FRAME_DURATION_MS);
      return () => clearInterval(timer);
    }
  }, [isPlaying, isVisible, intervals, cursorStore]);

  function startReplay(): void {
    // A cursor at the end of the day becomes null, which restarts the replay.
    const cursorT = advanceReplayTime(intervals, cursorStore.getState().cursorT ?? -Infinity, 0);
    cursorStore.setState({ cursorT, isPlaying: true });
  }

  return (
    <IconButton
      variant="map"
      icon={isPlaying ? 'pause' : 'play'}
      label={t(isPlaying ? 'day.pause' : 'day.play')}
      onPress={isPlaying ? () => cursorStore.setState({ isPlaying: false }) : startReplay}
    />
  );
}
