import { createStore, type StoreApi } from 'zustand/vanilla';

import type { BackupStatus } from '@core/day/types';
import type { AccountContext } from '@data/accountContext';
import type { AreaCatalog } from '@data/areas/areaCatalog';
import { createDaySync } from '@data/days/daySync';
import { applyServerMap } from '@data/days/mapAnalysis';
import { createPlannedRouteSync } from '@data/plannedRoutes/plannedRouteSync';
import { createProfileSync } from '@data/profile/profileSync';

import { createRetryTimer } from './retryTimer';
import { runSyncPass, type SyncPassContext } from './syncPass';
import { loadSyncQueue, type SyncTask } from './syncQueue';
import { RECORD_TYPES, type RecordType } from './types';

export interface SyncStatus {
  /** `failed`: the last pass was incomplete, and a retry is scheduled. */
  phase: 'idle' | 'syncing' | 'failed';
  /** Finished days, routes, deletions and the profile, where the server lacks a change. */
  unsyncedCount: number;
}

/** Receives the ids of records whose content or backup status changed. */
type RecordListener = (ids: string[]) => Promise<void>;

export interface SyncEngine {
  statusStore: StoreApi<SyncStatus>;
  getBackupStatus(type: RecordType, id: string): BackupStatus;
  subscribeToRecords(type: RecordType, listener: RecordListener): void;
  /** Call after a local write. Resolves once the subscribers have seen it, without the network. */
  enqueueUpload(type: RecordType, id: string): Promise<void>;
  /** Like `enqueueUpload`, and also checks the day's area with the server. */
  enqueueAnalyzedDay(dayId: string): Promise<void>;
  /** Uploads nothing: a half-finished upload causes an event, which must not skip its backoff. */
  downloadChanges(type: RecordType): Promise<void>;
  /** Runs the queue and downloads all changes. Never rejects. */
  syncPendingRecords(): Promise<void>;
  /** Like `syncPendingRecords`, and retries refused records. */
  syncAllRecords(): Promise<void>;
}

type TaskFilter = (task: SyncTask) => boolean;

function isPending(task: SyncTask): boolean {
  return task.refusalCode === undefined;
}

export async function loadSyncEngine(
  context: AccountContext,
  areaCatalog: AreaCatalog,
): Promise<SyncEngine> {
  const { signal } = context;
  const queue = await loadSyncQueue(context);
  const listeners: Record<RecordType, RecordListener[]> = {
    profile: [],
    days: [],
    plannedRoutes: [],
  };
  const statusStore = createStore<SyncStatus>(() => ({
    phase: 'idle',
    unsyncedCount: countUploads(),
  }));
  const retryTimer = createRetryTimer(() => void requestPass(isPending), signal);
  const passContext: SyncPassContext = {
    signal,
    queue,
    staleTypes: new Set(),
    recordSyncs: {
      profile: createProfileSync(context),
      days: createDaySync(context),
      plannedRoutes: createPlannedRouteSync(context),
    },
    runMapAnalysis,
    notifySubscribers,
  };
  const passRequests: TaskFilter[] = [];
  let runningPasses: Promise<void> | null = null;

  function countUploads(): number {
    return queue.listTasks().filter((task) => task.type !== 'mapAnalysis').length;
  }

  function getBackupStatus(type: RecordType, id: string): BackupStatus {
    const task = queue.findTask(type, id);
    if (task?.refusalCode !== undefined) {
      return { state: 'refused', code: task.refusalCode };
    }
    return { state: task ? 'pending' : 'synced' };
  }

  async function notifySubscribers(type: RecordType, ids: string[]): Promise<void> {
    if (ids.length > 0 && !signal.aborted) {
      await Promise.all(listeners[type].map((listener) => listener(ids)));
      statusStore.setState({ unsyncedCount: countUploads() });
    }
  }

  async function enqueueUpload(type: RecordType, id: string): Promise<void> {
    queue.addTask({ type, id });
    void requestPass(isPending);
    await notifySubscribers(type, [id]);
  }

  async function runMapAnalysis(dayId: string): Promise<void> {
    if (await applyServerMap(context, areaCatalog, dayId)) {
      await enqueueUpload('days', dayId);
    }
  }

  /** Requests that arrive during a pass coalesce into one further pass. */
  async function runPasses(): Promise<void> {
    statusStore.setState({ phase: 'syncing' });
    while (passRequests.length > 0) {
      const filters = passRequests.splice(0);
      const tasks = queue
        .listTasks()
        .filter((task) => filters.some((includesTask) => includesTask(task)));
      await runSyncPass(passContext, tasks);
    }
    runningPasses = null;

    const needsRetry = passContext.staleTypes.size > 0 || queue.listTasks().some(isPending);
    if (needsRetry) {
      retryTimer.scheduleRetry();
    } else {
      retryTimer.resetBackoff();
    }
    statusStore.setState({ phase: needsRetry ? 'failed' : 'idle' });
  }

  async function requestPass(
    includesTask: TaskFilter,
    staleTypes: readonly RecordType[] = [],
  ): Promise<void> {
    if (!signal.aborted) {
      staleTypes.forEach((type) => passContext.staleTypes.add(type));
      passRequests.push(includesTask);
      runningPasses ??= runPasses();
      await runningPasses;
    }
  }

  return {
    statusStore,
    getBackupStatus,
    enqueueUpload,
    enqueueAnalyzedDay(dayId) {
      queue.addTask({ type: 'mapAnalysis', id: dayId });
      return enqueueUpload('days', dayId);
    },
    subscribeToRecords(type, listener) {
      listeners[type].push(listener);
    },
    downloadChanges: (type) => requestPass(() => false, [type]),
    syncPendingRecords: () => requestPass(isPending, RECORD_TYPES),
    syncAllRecords: () => requestPass(() => true, RECORD_TYPES),
  };
}
