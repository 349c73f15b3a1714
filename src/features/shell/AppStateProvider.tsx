import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import { AppStateContext } from '@features/common/appContext';
import type { AppState } from '@state/appState';

export function AppStateProvider({
  appState,
  children,
}: {
  appState: AppState;
  children: ReactNode;
}): ReactNode {
  return (
    <AppStateContext value={appState}>
      <I18nextProvider i18n={appState.settingsStore.getState().i18n}>{children}</I18nextProvider>
    </AppStateContext>
  );
}
