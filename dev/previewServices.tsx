import './preview.css';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { lazy, Suspense } from 'react';
import { Dimensions } from 'react-native';

import { appendTrackPoints } from '@data/days/appendTrackPoints';
import { getApiUrl } from '@lib/apiUrl';
import { systemClock } from '@lib/clock';
import { expoCrypto } from '@lib/crypto';
import { openSqliteDatabase } from '@lib/database/sqliteDatabase';
import { systemDevice } from '@lib/device';
import { createNetworkService } from '@lib/network';
import type { Services } from '@services/services';

import { appendDevEvent, type DevSettingsStore } from './devSettings';
import { createPopupAuthBrowser } from './standIns/authBrowser';
import { createBillingStandIn } from './standIns/billing';
import { createShiftedClock } from './standIns/clock';
import { browserFilePicker } from './standIns/filePicker';
import { browserFileStore } from './standIns/fileStore';
import { createHealthStandIn } from './standIns/health';
import { createReplayLocation } from './standIns/location/replayLocation';
import { createSimulatedNetwork } from './standIns/network';
import { createPreviewShare } from './standIns/share';
import { browserTokenStore } from './standIns/tokenStore';

const PreviewMapView = lazy(() => import('./standIns/map/PreviewMapView'));

export function createPreviewServices(devSettings: DevSettingsStore): Services {
  // React Native for Web always reports 1. The large-text screenshots simulate another value.
  Dimensions.get('window').fontScale = Number(localStorage.getItem('fontScale') ?? 1);

  const database = openSqliteDatabase();
  const network = createSimulatedNetwork(createNetworkService(), devSettings);
  const services: Omit<Services, 'billing' | 'location'> = {
    // End-to-end tests set their own server: Metro caches an inlined variable across exports.
    apiUrl: localStorage.getItem('apiUrl') ?? getApiUrl(),
    authBrowser: createPopupAuthBrowser(),
    // maplibre-gl uses only the browser's HTTP cache.
    clearTileCache: async () => {},
    clock: createShiftedClock(systemClock, devSettings),
    crypto: expoCrypto,
    database,
    device: {
      ...systemDevice,
      openSettings: async () => appendDevEvent(devSettings, { type: 'openedSettings', detail: '' }),
      openUrl: async (url) => appendDevEvent(devSettings, { type: 'openedUrl', detail: url }),
    },
    filePicker: browserFilePicker,
    fileStore: browserFileStore,
    health: createHealthStandIn(devSettings),
    keyValueStore: AsyncStorage,
    MapView: (props) => (
      <Suspense>
        <PreviewMapView {...props} network={network} />
      </Suspense>
    ),
    network,
    share: createPreviewShare(devSettings),
    tokenStore: browserTokenStore,
  };
  return {
    ...services,
    billing: createBillingStandIn(services, () => devSettings.getState().billingOutcome),
    location: createReplayLocation(services, devSettings, (fixes) =>
      appendTrackPoints(database, fixes),
    ),
  };
}
