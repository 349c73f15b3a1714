import type { Services } from '@services/services';

import type { ApiClient } from './api/client';
import type { ServerClock } from './api/serverClock';

/** What the repositories and stores of one signed-in user are created from. */
export interface AccountContext {
  /** `services.database` is migrated. */
  services: Services;
  userId: string;
  /** Authenticates as `userId`. After sign-out its requests fail without being sent. */
  api: ApiClient;
  getToken(): Promise<string | null>;
  serverClock: ServerClock;
  /** Aborted at sign-out. Timers, sockets and subscriptions stop on it. */
  signal: AbortSignal;
}
