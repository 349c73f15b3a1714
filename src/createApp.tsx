import { ExpoRoot } from 'expo-router';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, type ComponentType, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { createStore, useStore } from 'zustand';

import { detectLanguage } from '@core/profile/language';
import { AppStateProvider } from '@features/shell/AppStateProvider';
import { CrashScreen } from '@features/shell/CrashScreen';
import { createI18n } from '@i18n/createI18n';
import type { Services } from '@services/services';
import { loadAppState, type AppState } from '@state/appState';
import { loadFonts } from '@ui/fonts';

// The dev entry is a separate Expo project, so the router cannot find this directory by itself.
const routeContext = require.context('../app', true, /\.tsx$/);

type LaunchState =
  | { status: 'idle' | 'loading' }
  | { status: 'ready'; appState: AppState }
  | { status: 'failed'; error: unknown };

export function createApp(services: Services): ComponentType {
  // Outside React: Android can recreate the activity while the process keeps recording.
  const launchStore = createStore<LaunchState>(() => ({ status: 'idle' }));
  void preventAutoHideAsync();

  async function launchApp(): Promise<void> {
    launchStore.setState({ status: 'loading' });
    try {
      await loadFonts();
      launchStore.setState({ status: 'ready', appState: await loadAppState(services) });
    } catch (error) {
      console.error(error);
      launchStore.setState({ status: 'failed', error });
    }
    hideSplashScreen();
  }

  return function App(): ReactNode {
    const launch = useStore(launchStore);

    // The first mount launches the app, so a headless start runs only the location task.
    useEffect(() => {
      if (launchStore.getState().status === 'idle') {
        void launchApp();
      }
    }, []);

    if (launch.status === 'failed') {
      return (
        <I18nextProvider i18n={createI18n(detectLanguage(services.device.getLanguageTags()))}>
          <CrashScreen error={launch.error} retry={launchApp} />
        </I18nextProvider>
      );
    }
    return (
      launch.status === 'ready' && (
        <AppStateProvider appState={launch.appState}>
          <ExpoRoot context={routeContext} />
        </AppStateProvider>
      )
    );
  };
}
