import { Mutex } from 'async-mutex';

import type { TrackFix } from '@core/day/types';
import type { FeedMode } from '@core/recording/access';
import { USER_ID_KEY } from '@data/auth/sessionStorage';
import { readActiveDay } from '@data/days/activeDayRepository';
import { createFixDispatcher } from '@lib/location/fixDispatcher';
import type { FixSink, LocationService } from '@services/location';
import type { Unsubscribe } from '@services/subscription';

import type { DevSettingsStore } from '../../devSettings';
import { startReplay } from './replayPlayer';
import { loadReplayTrack, type ReplayServices } from './replayTracks';
import type { LocationSettings } from './settings';
import { createSimulatedAccess } from './simulatedAccess';

const GOOD_ACCURACY_M = 5;
const WEAK_ACCURACY_M = 65;
const TRACK_SETTING_KEYS = ['position', 'replayTrack', 'replayFileName'] as const;
const POSITION_SETTING_KEYS = ['position', 'replayProgress', 'gpsSignal'] as const;

function hasChanged(
  keys: readonly (keyof LocationSettings)[],
  settings: LocationSettings,
  previousSettings: LocationSettings,
): boolean {
  return keys.some((key) => settings[key] !== previousSettings[key]);
}

function applySignal(fixes: TrackFix[], settings: LocationSettings): TrackFix[] {
  if (settings.gpsSignal === 'none' || !settings.isLocationServiceEnabled) {
    return [];
  }
  return settings.gpsSignal === 'weak' || !settings.isLocationPrecise
    ? fixes.map((fix) => ({ ...fix, accuracyM: WEAK_ACCURACY_M }))
    : fixes;
}

async function hasActiveDay({ database, keyValueStore }: ReplayServices): Promise<boolean> {
  const userId = await keyValueStore.getItem(USER_ID_KEY);
  return userId !== null && (await readActiveDay({ executor: database, userId })) !== null;
}

export function createReplayLocation(
  services: ReplayServices,
  devSettings: DevSettingsStore,
  storeFixes: FixSink,
): LocationService {
  const { clock, device } = services;
  const dispatcher = createFixDispatcher(storeFixes, clock);
  const mutex = new Mutex();
  let feed: { mode: FeedMode; stopReplay: Unsubscribe } | null = null;

  async function handleFixes(fixes: TrackFix[]): Promise<void> {
    if (feed?.mode === 'background' || device.isInForeground()) {
      await dispatcher.dispatchFixes(applySignal(fixes, devSettings.getState()));
    }
  }

  function stopFeed(): void {
    feed?.stopReplay();
    feed = null;
    dispatcher.clearLastDelivery();
  }

  async function startFeed(mode: FeedMode): Promise<void> {
    stopFeed();
    if (devSettings.getState().shouldFeedStartFail) {
      throw new Error('shouldFeedStartFail is true');
    }
    if (!(await hasActiveDay(services))) {
      devSettings.setState({ replayProgress: null });
    }
    const track = await loadReplayTrack(services, devSettings.getState());
    feed = { mode, stopReplay: startReplay(track, { clock, devSettings, onFixes: handleFixes }) };
  }

  async function rewindReplay(): Promise<void> {
    devSettings.setState({ replayProgress: null });
    if (feed) {
      await startFeed(feed.mode);
    }
  }

  devSettings.subscribe((settings, previousSettings) => {
    // Loading the stored settings changes the track too, together with its progress.
    const hasSameProgress = settings.replayProgress === previousSettings.replayProgress;
    if (hasSameProgress && hasChanged(TRACK_SETTING_KEYS, settings, previousSettings)) {
      mutex.runExclusive(rewindReplay).catch(console.error);
    }
  });

  return {
    ...createSimulatedAccess(devSettings),
    startFeed: ({ mode }) => mutex.runExclusive(() => startFeed(mode)),
    stopFeed: () => mutex.runExclusive(stopFeed),
    getLastDelivery: dispatcher.getLastDelivery,
    subscribeToDeliveries: dispatcher.subscribeToDeliveries,

    async watchPosition(listener) {
      function reportPosition(): void {
        const settings = devSettings.getState();
        const { lat, lon, altM = null } = settings.replayProgress?.position ?? settings.position;
        const fix = { t: clock.getTime(), lat, lon, altM, accuracyM: GOOD_ACCURACY_M, speedMs: 0 };
        applySignal([fix], settings).forEach((receivedFix) => listener(receivedFix));
      }

      reportPosition();
      return devSettings.subscribe((settings, previousSettings) => {
        if (hasChanged(POSITION_SETTING_KEYS, settings, previousSettings)) {
          reportPosition();
        }
      });
    },
  };
}
