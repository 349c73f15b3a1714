import type { Entitlement } from '@core/entitlement/types';
import type { KeyValueStore } from '@services/keyValueStore';

function getStorageKey(userId: string): string {
  return `entitlement:${userId}`;
}

export async function readCachedEntitlement(
  keyValueStore: KeyValueStore,
  userId: string,
): Promise<Entitlement | null> {
  const json = await keyValueStore.getItem(getStorageKey(userId));
  return json === null ? null : JSON.parse(json);
}

export function cacheEntitlement(
  keyValueStore: KeyValueStore,
  entitlement: Entitlement,
): Promise<void> {
  return keyValueStore.setItem(getStorageKey(entitlement.userId), JSON.stringify(entitlement));
}
