import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { useAppState } from '@features/common/appContext';

/** An expired session counts as signed in until its recording stops. */
export function useIsSignedIn(): boolean {
  const { sessionStore } = useAppState();
  const { account, isExpired } = useStore(sessionStore);
  const hasActiveDay = useSyncExternalStore(
    (account?.activeDayStore ?? sessionStore).subscribe,
    () => Boolean(account?.activeDayStore.getState().activeDay),
  );
  return account !== null && (!isExpired || hasActiveDay);
}
