import { shallow } from 'zustand/vanilla/shallow';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { getAccessProblem, type LocationAccess } from '@core/recording/access';
import type { AccountContext } from '@data/accountContext';

/** Applies until `getAccess` first succeeds. */
const UNKNOWN_ACCESS: LocationAccess = {
  isServiceEnabled: true,
  isPrecise: true,
  foreground: 'undetermined',
  background: 'undetermined',
};

interface LocationAccessState {
  /** The same object for as long as its values are. */
  access: LocationAccess;
  refreshAccess(): Promise<LocationAccess>;
  /** Shows the system's prompt if the permission is missing or approximate. */
  requestForegroundAccess(): Promise<LocationAccess>;
}

export type LocationAccessStore = StoreApi<LocationAccessState>;

export async function loadLocationAccessStore({
  services: { device, location },
  signal,
}: AccountContext): Promise<LocationAccessStore> {
  async function refreshAccess(): Promise<LocationAccess> {
    const access = await location.getAccess();
    if (!shallow(access, store.getState().access)) {
      store.setState({ access });
    }
    return access;
  }

  async function requestForegroundAccess(): Promise<LocationAccess> {
    const access = await refreshAccess();
    if (!access.isServiceEnabled || getAccessProblem(access) === null) {
      return access;
    }
    await location.requestForegroundPermission();
    return refreshAccess();
  }

  const store: LocationAccessStore = createStore(() => ({
    access: UNKNOWN_ACCESS,
    refreshAccess,
    requestForegroundAccess,
  }));

  // The user may be returning from the system settings.
  const unsubscribe = device.subscribeToForeground((isInForeground) => {
    if (isInForeground) {
      refreshAccess().catch(console.error);
    }
  });
  signal.addEventListener('abort', unsubscribe);
  // A failure must not keep the app from launching.
  await refreshAccess().catch(console.error);
  return store;
}
