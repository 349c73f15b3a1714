import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { TrackFix } from '@core/day/types';
import { canWatchPosition } from '@core/recording/access';
import { useServices } from '@features/common/appContext';
import { useIsVisible } from '@features/common/useIsVisible';

import { useRecordingStore } from './useRecordingStore';

export interface CurrentPosition {
  position: TrackFix | null;
  /** Asks for foreground permission. Resolves with false when it is denied or location is off. */
  requestPosition: () => Promise<boolean>;
}

/** Follows the position while the calling screen is visible. Never asks for permission by itself. */
export function useCurrentPosition(): CurrentPosition {
  const { location } = useServices();
  const { access, requestForegroundAccess } = useStore(useRecordingStore().accessStore);
  const isVisible = useIsVisible();
  const isAllowed = canWatchPosition(access);
  const [position, setPosition] = useState<TrackFix | null>(null);

  useEffect(() => {
    if (isVisible && isAllowed) {
      const pendingUnsubscribe = location.watchPosition(setPosition).catch(console.warn);
      return () => void pendingUnsubscribe.then((unsubscribe) => unsubscribe?.());
    }
  }, [isVisible, isAllowed, location]);

  const requestPosition = useCallback(
    async () => canWatchPosition(await requestForegroundAccess()),
    [requestForegroundAccess],
  );
  return { position: isAllowed ? position : null, requestPosition };
}
