import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createWorkout } from '@core/health/workout';
import type { AccountContext } from '@data/accountContext';
import type { HealthPermission } from '@services/health';

import type { AccountData } from './accountData';
import { subscribeToResume } from './subscribeToResume';

interface HealthState {
  /** The answer to the last request since launch. */
  permission: HealthPermission | null;
  /** Sets the profile's `healthExport`. It stays false unless the permission is granted. */
  setExportEnabled(isEnabled: boolean): Promise<void>;
}

export type HealthStore = StoreApi<HealthState>;

/** Exports the pending days in the background: at launch, on resume, on a change and after a sync. */
export function createHealthStore(
  context: AccountContext,
  { daysStore, profileStore, syncStore }: AccountData,
): HealthStore {
  const { device, health } = context.services;
  const { completeHealthExport, listDayIdsAwaitingHealthExport, readDay } = daysStore.getState();
  const { updateProfile } = profileStore.getState();
  const exportMutex = new Mutex();

  const store = createStore<HealthState>(() => ({
    permission: null,
    async setExportEnabled(isEnabled) {
      await updateProfile({ healthExport: isEnabled && (await requestPermission()) === 'granted' });
    },
  }));

  async function requestPermission(): Promise<HealthPermission> {
    const permission = await health.requestWritePermission();
    store.setState({ permission });
    return permission;
  }

  /** Resolves with whether the workout was written. */
  async function exportDay(dayId: string): Promise<boolean> {
    const day = await readDay(dayId);
    const { profile } = profileStore.getState();
    if (!day || !profile?.healthExport) {
      return false;
    }
    const permission = await requestPermission();
    if (permission === 'granted') {
      await health.writeWorkout(createWorkout(day, profile.weightKg));
    } else if (permission === 'denied') {
      await updateProfile({ healthExport: false });
    }
    return permission === 'granted';
  }

  async function exportPendingDays(): Promise<void> {
    // The permission prompt needs the foreground, and a locked iPhone can refuse the write.
    if (context.signal.aborted || !device.isInForeground()) {
      return;
    }
    for (const dayId of await listDayIdsAwaitingHealthExport()) {
      try {
        await completeHealthExport(dayId, { isSaved: await exportDay(dayId) });
      } catch (error) {
        console.error(`The health export of dayId=${dayId} failed and stays pending`, error);
      }
    }
  }

  function scheduleExport(): void {
    exportMutex.runExclusive(exportPendingDays).catch(console.error);
  }

  daysStore.subscribe(scheduleExport);
  syncStore.subscribe(scheduleExport);
  subscribeToResume(context, scheduleExport);
  scheduleExport();
  return store;
}
