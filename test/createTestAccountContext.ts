import type { AccountContext } from '@data/accountContext';
import { createApiClient } from '@data/api/client';
import { loadServerClock } from '@data/api/serverClock';
import { migrateDatabase } from '@data/database/migrate';
import type { Services } from '@services/services';

/** For repository and store tests. `dispose` simulates sign-out or the death of the process. */
export async function createTestAccountContext(
  services: Services,
  { userId = 'user-1', token = 'token-1' } = {},
) {
  await migrateDatabase(services.database);
  const serverClock = await loadServerClock(services);
  const controller = new AbortController();

  async function getToken() {
    controller.signal.throwIfAborted();
    return token;
  }

  const context: AccountContext = {
    services,
    userId,
    api: createApiClient(services, serverClock, { getToken }),
    getToken,
    serverClock,
    signal: controller.signal,
  };
  return { ...context, dispose: () => controller.abort() };
}
