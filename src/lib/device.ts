import Constants from 'expo-constants';
import * as Haptics from 'expo-haptics';
import * as Linking from 'expo-linking';
import { getLocales } from 'expo-localization';
import { AppState } from 'react-native';

import type { DeviceService } from '@services/device';

const HAPTIC_PLAYERS = {
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

export const systemDevice: DeviceService = {
  appVersion: Constants.expoConfig?.version ?? '',
  getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
  isInForeground: () => AppState.currentState === 'active',
  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  },
  openSettings: Linking.openSettings,
  async openUrl(url) {
    await Linking.openURL(url);
  },
  playHaptic: (kind) => HAPTIC_PLAYERS[kind](),
};
