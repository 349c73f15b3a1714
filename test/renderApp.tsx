import { act, renderRouter } from 'expo-router/testing-library';

import { AppStateProvider } from '@features/shell/AppStateProvider';
import { loadAppState, type AppState } from '@state/appState';
import { loadFonts } from '@ui/fonts';

import { createTestPhone, launchSignedIn } from './createTestPhone';
import { FakeMapView } from './fakes/FakeMapView';

async function renderRoutes(appState: AppState, initialUrl: string) {
  await loadFonts();
  const stateWithMap = { ...appState, services: { ...appState.services, MapView: FakeMapView } };
  renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => (
      <AppStateProvider appState={stateWithMap}>{children}</AppStateProvider>
    ),
  });
  await act(() => jest.advanceTimersByTimeAsync(0));
}

/** Renders the real routes at `initialUrl` for the signed-in user of `phone`, with fake timers. */
export async function renderApp(initialUrl: string, phone = createTestPhone()) {
  const { appState, account } = await launchSignedIn(phone);
  await renderRoutes(appState, initialUrl);
  return { ...phone, appState, account };
}

export async function renderSignedOutApp(initialUrl: string, phone = createTestPhone()) {
  const appState = await loadAppState(phone.services);
  await renderRoutes(appState, initialUrl);
  return { ...phone, appState };
}
