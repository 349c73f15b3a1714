import { Mutex } from 'async-mutex';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as Location from 'expo-location';
import { AppState } from 'react-native';

import type { TrackFix } from '@core/day/types';
import { dropFixesBeforeStart, sampleFixes } from '@core/recording/sampling';
import { MS_PER_MINUTE } from '@core/time/constants';
import type { FeedOptions, FixSink, LocationService } from '@services/location';
import type { Unsubscribe } from '@services/subscription';

import { systemClock } from '../clock';
import { systemDevice } from '../device';
import { convertToFixes } from './convertLocation';
import { createFixDispatcher } from './fixDispatcher';
import {
  defineLocationTask,
  startLocationTask,
  startLocationWatcher,
  stopLocationTask,
} from './locationUpdates';
import { getLocationAccess, requestNotificationPermission } from './permissions';

const KEEP_AWAKE_TAG = 'foreground-recording';
const MAX_LAST_KNOWN_AGE_MS = MS_PER_MINUTE;

async function waitForForeground(): Promise<void> {
  if (!systemDevice.isInForeground()) {
    await new Promise<void>((resolve) => {
      const unsubscribe = systemDevice.subscribeToForeground((isInForeground) => {
        if (isInForeground) {
          unsubscribe();
          resolve();
        }
      });
    });
  }
}

async function watchPosition(listener: (fix: TrackFix) => void): Promise<Unsubscribe> {
  const lastKnown = await Location.getLastKnownPositionAsync({ maxAge: MAX_LAST_KNOWN_AGE_MS });
  convertToFixes(lastKnown ? [lastKnown] : []).forEach((fix) => listener(fix));
  return startLocationWatcher(listener);
}

/** Call it at module scope of the entry: an event for an undefined task unregisters that task. */
export function createLocationService(storeFixes: FixSink): LocationService {
  const dispatcher = createFixDispatcher(storeFixes, systemClock);
  const mutex = new Mutex();
  /** Null unless this process started the running feed. */
  let feedStartedAt: number | null = null;
  let lastFixT = -Infinity;
  let stopWatcher: Unsubscribe | null = null;

  function handleFixes(fixes: readonly TrackFix[]): Promise<boolean> {
    const now = systemClock.getTime();
    const sampledFixes = sampleFixes(
      feedStartedAt === null ? fixes : dropFixesBeforeStart(fixes, { feedStartedAt, now }),
      lastFixT,
    );
    lastFixT = sampledFixes.at(-1)?.t ?? lastFixT;
    return dispatcher.dispatchFixes(sampledFixes);
  }

  /** The task's registration outlives a process, so the system restores it in the next one. */
  async function handleRestoredTaskFixes(fixes: readonly TrackFix[]): Promise<void> {
    // When the user launches the app, an interrupted day must still end at its last point.
    const isHeadlessLaunch =
      AppState.currentState === 'background' || dispatcher.getLastDelivery() !== null;
    if (isHeadlessLaunch && !(await handleFixes(fixes))) {
      await mutex.runExclusive(() => (feedStartedAt === null ? stopFeed() : undefined));
    }
  }

  async function stopFeed(): Promise<void> {
    feedStartedAt = null;
    if (stopWatcher) {
      stopWatcher();
      stopWatcher = null;
      await deactivateKeepAwake(KEEP_AWAKE_TAG);
    }
    await stopLocationTask();
    dispatcher.clearLastDelivery();
  }

  async function startFeed({ mode, notification }: FeedOptions): Promise<void> {
    if (mode === 'background' && feedStartedAt === null) {
      await requestNotificationPermission();
    }
    // Android rejects a start from the background, where a permission request can leave the app.
    await waitForForeground();
    await stopFeed();
    feedStartedAt = systemClock.getTime();
    if (mode === 'background') {
      await startLocationTask(notification);
    } else {
      stopWatcher = await startLocationWatcher((fix) => void handleFixes([fix]));
      // A watcher stops when the screen locks.
      await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
    }
  }

  defineLocationTask(async (fixes) => {
    await (feedStartedAt === null ? handleRestoredTaskFixes(fixes) : handleFixes(fixes));
  });

  return {
    getAccess: getLocationAccess,
    async requestForegroundPermission() {
      await Location.requestForegroundPermissionsAsync();
    },
    async requestBackgroundPermission() {
      await Location.requestBackgroundPermissionsAsync();
    },
    startFeed: (options) => mutex.runExclusive(() => startFeed(options)),
    stopFeed: () => mutex.runExclusive(stopFeed),
    getLastDelivery: dispatcher.getLastDelivery,
    subscribeToDeliveries: dispatcher.subscribeToDeliveries,
    watchPosition,
  };
}
