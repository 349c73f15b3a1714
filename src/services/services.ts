import type { ComponentType } from 'react';

import type { AuthBrowser } from './authBrowser';
import type { BillingFactory } from './billing';
import type { Clock } from './clock';
import type { CryptoService } from './crypto';
import type { DeviceService } from './device';
import type { FilePicker } from './filePicker';
import type { FileStore } from './fileStore';
import type { HealthService } from './health';
import type { KeyValueStore } from './keyValueStore';
import type { LocationService } from './location';
import type { MapViewProps } from './mapView';
import type { NetworkService } from './network';
import type { ShareService } from './share';
import type { SqlDatabase } from './sqlDatabase';
import type { TokenStore } from './tokenStore';

/** Everything platform-specific. An entry point passes its implementations to `createApp`. */
export interface Services {
  apiUrl: string;
  authBrowser: AuthBrowser;
  billing: BillingFactory;
  /** Deletes the tiles that the map renderer has cached. */
  clearTileCache(): Promise<void>;
  clock: Clock;
  crypto: CryptoService;
  database: SqlDatabase;
  device: DeviceService;
  filePicker: FilePicker;
  fileStore: FileStore;
  health: HealthService;
  keyValueStore: KeyValueStore;
  location: LocationService;
  MapView: ComponentType<MapViewProps>;
  network: NetworkService;
  share: ShareService;
  tokenStore: TokenStore;
}
