import type { AuthBrowser } from './authBrowser';
import type { Clock } from './clock';
import type { CryptoService } from './crypto';
import type { DeviceService } from './device';
import type { KeyValueStore } from './keyValueStore';
import type { NetworkService } from './network';
import type { ShareService } from './share';
import type { SqlDatabase } from './sqlDatabase';
import type { TokenStore } from './tokenStore';

/** Everything platform-specific. An entry point passes its implementations to `createApp`. */
export interface Services {
  apiUrl: string;
  authBrowser: AuthBrowser;
  clock: Clock;
  crypto: CryptoService;
  database: SqlDatabase;
  device: DeviceService;
  keyValueStore: KeyValueStore;
  network: NetworkService;
  share: ShareService;
  tokenStore: TokenStore;
}
