import { migrateDatabase } from '@data/database/migrate';
import type { Services } from '@services/services';

import { loadPendingInvitationStore, type PendingInvitationStore } from './pendingInvitationStore';
import { loadSessionStore, type SessionStore } from './sessionStore';
import { loadSettingsStore, type SettingsStore } from './settingsStore';

/** The stores that exist whether or not a user is signed in. */
export interface AppState {
  services: Services;
  pendingInvitationStore: PendingInvitationStore;
  sessionStore: SessionStore;
  settingsStore: SettingsStore;
}

/** Reads only local storage, so the app starts without a connection. */
export async function loadAppState(services: Services): Promise<AppState> {
  await migrateDatabase(services.database);
  const settingsStore = await loadSettingsStore(services);
  return {
    services,
    settingsStore,
    pendingInvitationStore: await loadPendingInvitationStore(services),
    sessionStore: await loadSessionStore(services, settingsStore),
  };
}
