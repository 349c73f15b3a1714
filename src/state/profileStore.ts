import { createStore, type StoreApi } from 'zustand/vanilla';

import type { BackupStatus } from '@core/day/types';
import type { Profile } from '@core/profile/types';
import type { AccountContext } from '@data/accountContext';
import {
  addProfileChanges,
  type ProfileChanges,
  readProfile,
  writeServerProfile,
} from '@data/profile/profileRepository';
import type { SyncEngine } from '@data/sync/syncEngine';
import { getUserScope, runUserTransaction } from '@data/sync/userScope';

interface ProfileState {
  /** Includes unsynced changes. Null only if this device has never received the profile. */
  profile: Profile | null;
  backup: BackupStatus;
  /** Works offline. Only the fields whose values differ from `profile` are uploaded. */
  updateProfile(changes: ProfileChanges): Promise<void>;
}

export type ProfileStore = StoreApi<ProfileState>;

/** `signInProfile` is the profile in the reply of `POST /auth/session`. */
export async function loadProfileStore(
  context: AccountContext,
  engine: SyncEngine,
  signInProfile?: Profile,
): Promise<ProfileStore> {
  const store = createStore<ProfileState>(() => ({
    profile: null,
    backup: { state: 'synced' },
    async updateProfile(changes) {
      await runUserTransaction(context, (scope) => addProfileChanges(scope, changes));
      await engine.enqueueUpload('profile', context.userId);
    },
  }));

  async function reloadProfile(): Promise<void> {
    const profile = await readProfile(getUserScope(context));
    store.setState({ profile, backup: engine.getBackupStatus('profile', context.userId) });
  }

  if (signInProfile) {
    await runUserTransaction(context, (scope) => writeServerProfile(scope, signInProfile));
  }
  engine.subscribeToRecords('profile', reloadProfile);
  await reloadProfile();
  return store;
}
