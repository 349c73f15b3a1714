import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';

import { useServices } from './appContext';

/** Whether the calling screen is focused and the app is in the foreground. */
export function useIsVisible(): boolean {
  const { device } = useServices();
  const isInForeground = useSyncExternalStore(device.subscribeToForeground, device.isInForeground);
  return useIsFocused() && isInForeground;
}
