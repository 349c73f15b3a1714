import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

/** Overrides the theme's status bar while the calling screen is focused. */
export function FocusedStatusBar({ style }: { style: 'light' | 'dark' }): ReactNode {
  return useIsFocused() ? <StatusBar style={style} /> : null;
}
