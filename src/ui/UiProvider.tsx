import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';

import { ToastProvider } from './components/Toast';
import { usePaperTheme } from './theme';

export function UiProvider({ children }: { children: ReactNode }): ReactNode {
  return (
    <GestureHandlerRootView>
      <PaperProvider theme={usePaperTheme()}>
        <ToastProvider>{children}</ToastProvider>
      </PaperProvider>
    </GestureHandlerRootView>
  );
}
