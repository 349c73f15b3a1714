import type { FriendsSnapshot } from '@core/friends/types';
import type { AccountContext } from '@data/accountContext';

/** Account deletion removes every key that contains `userId`. */
function getStorageKey(userId: string): string {
  return `friends:${userId}`;
}

export async function readCachedFriends(context: AccountContext): Promise<FriendsSnapshot | null> {
  const json = await context.services.keyValueStore.getItem(getStorageKey(context.userId));
  return json === null ? null : JSON.parse(json);
}

export function cacheFriends(
  { services, userId }: AccountContext,
  snapshot: FriendsSnapshot,
): Promise<void> {
  return services.keyValueStore.setItem(getStorageKey(userId), JSON.stringify(snapshot));
}
