import type { KeyValueStore } from '@services/keyValueStore';

import type { AccountContext } from './accountContext';

/** A setting or a cache, stored as JSON. The app must be able to launch without its value. */
interface KeyValueEntry<Value> {
  /** Null if the entry is missing, unreadable or not valid JSON. */
  readValue(): Promise<Value | null>;
  writeValue(value: Value): Promise<void>;
  deleteValue(): Promise<void>;
}

export function createDeviceEntry<Value>(
  keyValueStore: KeyValueStore,
  key: string,
): KeyValueEntry<Value> {
  return {
    async readValue() {
      try {
        return JSON.parse((await keyValueStore.getItem(key)) ?? 'null');
      } catch (error) {
        console.error(`The entry with key=${key} is unreadable`, error);
        return null;
      }
    },
    writeValue: (value) => keyValueStore.setItem(key, JSON.stringify(value)),
    deleteValue: () => keyValueStore.removeItem(key),
  };
}

/** `deleteLocalUserData` deletes the entry. A write after sign-out cannot recreate it. */
export function createUserEntry<Value>(
  { services, userId, signal }: AccountContext,
  name: string,
): KeyValueEntry<Value> {
  const entry = createDeviceEntry<Value>(services.keyValueStore, `${name}:${userId}`);
  return {
    ...entry,
    async writeValue(value) {
      if (!signal.aborted) {
        await entry.writeValue(value);
      }
    },
  };
}
