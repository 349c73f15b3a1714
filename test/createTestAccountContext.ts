import { createAccountContext } from '@data/accountContext';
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

  await services.tokenStore.writeToken(token);
  const context = createAccountContext(
    { services, userId, serverClock, signal: controller.signal },
    () => {},
  );
  // Cached now, because a second context on the same services replaces the stored token.
  await context.getToken();
  return { ...context, dispose: () => controller.abort() };
}
