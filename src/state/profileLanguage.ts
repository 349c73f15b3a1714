import type { ProfileStore } from './profileStore';
import type { SettingsStore } from './settingsStore';

/** Makes the app's language follow the profile's `locale`, which is synced between devices. */
export async function bindLanguageToProfile(
  settingsStore: SettingsStore,
  profileStore: ProfileStore,
): Promise<void> {
  async function applyProfileLanguage(): Promise<void> {
    const locale = profileStore.getState().profile?.locale;
    const { language, setLanguage } = settingsStore.getState();
    if (locale && locale !== language) {
      await setLanguage(locale);
    }
  }

  const { selectedLanguage } = settingsStore.getState();
  if (selectedLanguage) {
    settingsStore.setState({ selectedLanguage: null });
    await profileStore.getState().updateProfile({ locale: selectedLanguage });
  }
  profileStore.subscribe(() => void applyProfileLanguage());
  await applyProfileLanguage();
}
