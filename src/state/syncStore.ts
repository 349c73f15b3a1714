import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AccountContext } from '@data/accountContext';
import type { EventClient } from '@data/events/eventClient';
import type { SyncEngine, SyncStatus } from '@data/sync/syncEngine';
import { RECORD_TYPES } from '@data/sync/types';

import { subscribeToResume } from './subscribeToResume';

interface SyncState extends SyncStatus {
  /** Also retries refused records. Never rejects: `phase` tells the outcome. */
  syncNow(): Promise<void>;
}

export type SyncStore = StoreApi<SyncState>;

/** Syncs at once, and then on reconnection, on entering the foreground and on server events. */
export function createSyncStore(
  context: AccountContext,
  engine: SyncEngine,
  events: EventClient,
): SyncStore {
  const store = createStore<SyncState>(() => ({
    ...engine.statusStore.getState(),
    syncNow: engine.syncAllRecords,
  }));
  engine.statusStore.subscribe((status) => store.setState(status));

  for (const type of RECORD_TYPES) {
    events.subscribeToTopic(type, () => void engine.downloadChanges(type));
  }
  subscribeToResume(context, () => void engine.syncPendingRecords());
  void engine.syncAllRecords();
  return store;
}
