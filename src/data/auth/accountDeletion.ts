import { createDeviceEntry } from '@data/keyValueEntry';
import { deleteLocalUserData } from '@data/sync/deleteLocalUserData';
import type { Services } from '@services/services';

import { clearSession, readSessionUserId } from './sessionStorage';

const DELETED_USER_ID_KEY = 'deletedUserId';

/** For an account that the server has deleted. After a failure, the next launch repeats the call. */
export async function deleteLocalAccount(services: Services, userId: string): Promise<void> {
  const deletedUserEntry = createDeviceEntry<string>(services.keyValueStore, DELETED_USER_ID_KEY);
  // A full disk must not prevent the deletion.
  await deletedUserEntry.writeValue(userId).catch(console.error);
  try {
    if ((await readSessionUserId(services)) === userId) {
      await clearSession(services);
    }
    await deleteLocalUserData(services, userId);
    await deletedUserEntry.deleteValue();
  } catch (error) {
    console.error(`The local deletion of userId=${userId} failed and stays pending`, error);
  }
}

export async function resumeAccountDeletion(services: Services): Promise<void> {
  const userId = await createDeviceEntry<string>(
    services.keyValueStore,
    DELETED_USER_ID_KEY,
  ).readValue();
  if (userId !== null) {
    await deleteLocalAccount(services, userId);
  }
}
