import type { Profile } from '@core/profile/types';
import type { AccountContext } from '@data/accountContext';

import { loadAccountData, type AccountData } from './accountData';
import { loadFollowedRouteStore, type FollowedRouteStore } from './followedRouteStore';
import { loadFriendsStore, type FriendsStore } from './friendsStore';
import { createHealthStore, type HealthStore } from './healthStore';
import { createImportStore, type ImportStore } from './importStore';
import { bindLanguageToProfile } from './profileLanguage';
import { loadRecordingStore, type RecordingStore } from './recording/recordingStore';
import { loadSelectedAreaStore, type SelectedAreaStore } from './selectedAreaStore';
import type { SettingsStore } from './settingsStore';

/** Everything that belongs to the signed-in user. Sign-out discards it whole. */
export interface Account extends AccountData {
  userId: string;
  followedRouteStore: FollowedRouteStore;
  friendsStore: FriendsStore;
  healthStore: HealthStore;
  importStore: ImportStore;
  recordingStore: RecordingStore;
  selectedAreaStore: SelectedAreaStore;
}

export async function loadAccount(
  context: AccountContext,
  settingsStore: SettingsStore,
  signInProfile?: Profile,
): Promise<Account> {
  const data = await loadAccountData(context, signInProfile);
  await bindLanguageToProfile(settingsStore, data.profileStore);
  return {
    ...data,
    userId: context.userId,
    followedRouteStore: await loadFollowedRouteStore(context, data),
    friendsStore: await loadFriendsStore(context, data),
    healthStore: createHealthStore(context, data),
    importStore: createImportStore(context, data),
    recordingStore: await loadRecordingStore(context, data, settingsStore.getState().i18n),
    selectedAreaStore: await loadSelectedAreaStore(context, data),
  };
}
