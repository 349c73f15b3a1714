import type { Services } from '@services/services';

import { createApiClient, type ApiClient } from './api/client';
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

export function createAccountContext(
  { services, userId, serverClock, signal }: Omit<AccountContext, 'api' | 'getToken'>,
  onUnauthorized: () => void,
): AccountContext {
  let token: string | null = null;

  async function getToken(): Promise<string | null> {
    token ??= await services.tokenStore.readToken();
    // Checked after the read: by now the store can hold the token of the next user.
    if (signal.aborted) {
      throw new Error(`userId=${userId} is signed out`);
    }
    return token;
  }

  const api = createApiClient(services, serverClock, {
    getToken,
    onUnauthorized() {
      if (!signal.aborted) {
        onUnauthorized();
      }
    },
  });
  return { services, userId, api, getToken, serverClock, signal };
}
