import type { Profile } from '@core/profile/types';
import { loadAppState } from '@state/appState';

import { createTestServices } from './createTestServices';
import { addAreaRoutes } from './server/areaRoutes';
import { addBillingRoutes } from './server/billingRoutes';
import { addFriendRoutes } from './server/friendRoutes';
import { InMemoryServer } from './server/inMemoryServer';

/** A device, a user who is not signed in yet, and an in-memory server with every route. */
export function createTestPhone(profile: Partial<Profile> = {}) {
  const server = new InMemoryServer();
  const user = server.addUser(profile);
  const services = createTestServices(server);
  services.authBrowser.authorizationCode = user.authorizationCode;
  return {
    server,
    user,
    services,
    areaData: addAreaRoutes(server),
    billingData: addBillingRoutes(server),
    friendData: addFriendRoutes(server),
  };
}

export type TestPhone = ReturnType<typeof createTestPhone>;

/** Loads the stores from the device's storage, and signs in if needed. Call it again to relaunch. */
export async function launchSignedIn({ services }: TestPhone) {
  const appState = await loadAppState(services);
  if (appState.sessionStore.getState().account === null) {
    await appState.sessionStore.getState().signIn();
  }
  const { account } = appState.sessionStore.getState();
  if (account === null) {
    throw new Error('signIn resolved without an account');
  }
  return { appState, account };
}
