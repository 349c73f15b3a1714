import { useCallback, useSyncExternalStore } from 'react';

import { MS_PER_MINUTE, MS_PER_SECOND } from '@core/time/constants';
import { getLocalDate, type LocalDate } from '@core/time/localDate';

import { useServices } from './appContext';
import { useIsVisible } from './useIsVisible';

/** The time, rounded down to `resolutionMs`. It causes renders only while the screen is visible. */
export function useCurrentTime(resolutionMs = MS_PER_MINUTE): number {
  const { clock } = useServices();
  const isVisible = useIsVisible();
  const subscribe = useCallback(
    (onTick: () => void) => {
      const intervalMs = Math.min(resolutionMs / 4, MS_PER_SECOND);
      const timer = isVisible ? setInterval(onTick, intervalMs) : undefined;
      return () => clearInterval(timer);
    },
    [isVisible, resolutionMs],
  );
  return useSyncExternalStore(
    subscribe,
    () => Math.floor(clock.getTime() / resolutionMs) * resolutionMs,
  );
}

export function useToday(): LocalDate {
  const currentTime = useCurrentTime();
  return getLocalDate(currentTime, useServices().clock.getUtcOffsetMin(currentTime));
}
