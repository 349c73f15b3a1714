import type { i18n as I18n } from 'i18next';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { detectLanguage } from '@core/profile/language';
import type { Language } from '@core/profile/types';
import { createDeviceEntry } from '@data/keyValueEntry';
import { createI18n } from '@i18n/createI18n';
import type { Services } from '@services/services';

/** Settings of the device, which apply before sign-in too. */
interface SettingsState {
  i18n: I18n;
  language: Language;
  /** Picked on the sign-in screen. It replaces the profile's language at the next sign-in. */
  selectedLanguage: Language | null;
  setLanguage(language: Language): Promise<void>;
  selectLanguage(language: Language): Promise<void>;
}

export type SettingsStore = StoreApi<SettingsState>;

export async function loadSettingsStore({
  device,
  keyValueStore,
}: Services): Promise<SettingsStore> {
  const languageEntry = createDeviceEntry<Language>(keyValueStore, 'language');
  const storedLanguage = await languageEntry.readValue();
  const initialLanguage = detectLanguage(
    storedLanguage ? [storedLanguage] : device.getLanguageTags(),
  );
  const i18n = createI18n(initialLanguage);

  return createStore<SettingsState>((setState, getState) => ({
    i18n,
    language: initialLanguage,
    selectedLanguage: null,
    selectLanguage(language) {
      setState({ selectedLanguage: language });
      return getState().setLanguage(language);
    },
    async setLanguage(language) {
      setState({ language });
      await i18n.changeLanguage(language);
      // A full disk must not fail the launch, which applies the profile's language each time.
      await languageEntry.writeValue(language).catch(console.error);
    },
  }));
}
