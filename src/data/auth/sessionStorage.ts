import type { Services } from '@services/services';

// Kept outside the keychain, so that a launch on a locked phone still knows who is signed in.
export const USER_ID_KEY = 'sessionUserId';

export function readSessionUserId({ keyValueStore }: Services): Promise<string | null> {
  return keyValueStore.getItem(USER_ID_KEY);
}

/** The order of the writes never leaves one user's id beside another user's token. */
export async function storeSession(
  { keyValueStore, tokenStore }: Services,
  userId: string,
  token: string,
): Promise<void> {
  await keyValueStore.removeItem(USER_ID_KEY);
  await tokenStore.writeToken(token);
  await keyValueStore.setItem(USER_ID_KEY, userId);
}

export async function clearSession({ keyValueStore, tokenStore }: Services): Promise<void> {
  await keyValueStore.removeItem(USER_ID_KEY);
  await tokenStore.deleteToken();
}
