import * as Location from 'expo-location';
import { PermissionsAndroid, Platform } from 'react-native';

import type { LocationAccess, PermissionStatus } from '@core/recording/access';

const NOTIFICATION_PERMISSION_API_LEVEL = 33;

function getPermissionStatus(response: Location.PermissionResponse): PermissionStatus {
  if (response.granted) {
    return 'granted';
  }
  return response.canAskAgain ? 'undetermined' : 'denied';
}

export async function getLocationAccess(): Promise<LocationAccess> {
  const [isServiceEnabled, foreground, background] = await Promise.all([
    Location.hasServicesEnabledAsync(),
    Location.getForegroundPermissionsAsync(),
    Location.getBackgroundPermissionsAsync(),
  ]);
  return {
    isServiceEnabled,
    isPrecise: foreground.ios?.accuracy !== 'reduced' && foreground.android?.accuracy !== 'coarse',
    foreground: getPermissionStatus(foreground),
    background: getPermissionStatus(background),
  };
}

/** A refusal hides the notification; the foreground service still runs. */
export async function requestNotificationPermission(): Promise<void> {
  if (Platform.OS === 'android' && Platform.Version >= NOTIFICATION_PERMISSION_API_LEVEL) {
    await PermissionsAndroid.request('android.permission.POST_NOTIFICATIONS');
  }
}
