import { OfflineManager } from '@maplibre/maplibre-react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Services } from '@services/services';

import { getApiUrl } from './apiUrl';
import { systemAuthBrowser } from './authBrowser';
import { createStoreBilling } from './billing/storeBilling';
import { systemClock } from './clock';
import { expoCrypto } from './crypto';
import { systemDevice } from './device';
import { systemFilePicker } from './filePicker';
import { nativeFileStore } from './fileStore';
import { createHealthService } from './health/healthService';
import { NativeMapView } from './map/NativeMapView';
import { createNetworkService } from './network';
import { systemShare } from './share';
import { secureTokenStore } from './tokenStore';

/** The entry point adds `database` and `location`, which the location task shares. */
export function createNativeServices(): Omit<Services, 'database' | 'location'> {
  return {
    apiUrl: getApiUrl(),
    authBrowser: systemAuthBrowser,
    billing: (account) => createStoreBilling(systemDevice, account),
    clearTileCache: () => OfflineManager.clearAmbientCache(),
    clock: systemClock,
    crypto: expoCrypto,
    device: systemDevice,
    filePicker: systemFilePicker,
    fileStore: nativeFileStore,
    health: createHealthService(),
    keyValueStore: AsyncStorage,
    MapView: NativeMapView,
    network: createNetworkService(),
    share: systemShare,
    tokenStore: secureTokenStore,
  };
}
