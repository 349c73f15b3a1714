import { createStore, type StoreApi } from 'zustand/vanilla';

import type { TrackFix } from '@core/day/types';
import {
  FIX_TIMEOUT_MS,
  getSignalProblem,
  type FixTimes,
  type SignalProblem,
  type StorageProblem,
} from '@core/recording/feedProblems';
import { MS_PER_SECOND } from '@core/time/constants';
import { hasAcceptableAccuracy } from '@core/track/passes/filter';
import type { AccountContext } from '@data/accountContext';
import type { FixDelivery } from '@services/location';

const CHECK_INTERVAL_MS = 5 * MS_PER_SECOND;

interface FeedStatus {
  /** Null after a check interval without fixes. */
  currentFix: TrackFix | null;
  signalProblem: SignalProblem | null;
  storageProblem: StorageProblem | null;
}

export type FeedStatusStore = StoreApi<FeedStatus>;

interface FeedMonitor {
  /** Does not change in the background. */
  statusStore: FeedStatusStore;
  startMonitoring(): void;
  stopMonitoring(): void;
}

const INITIAL_STATUS: FeedStatus = { currentFix: null, signalProblem: null, storageProblem: null };

/**
 * Calls `onTimeout` once per `FIX_TIMEOUT_MS` without a usable fix. It checks only in the
 * foreground, because Android cannot start a feed from the background.
 */
export function createFeedMonitor(
  { services: { clock, device, location }, signal }: AccountContext,
  onTimeout: () => void,
): FeedMonitor {
  const statusStore = createStore(() => INITIAL_STATUS);
  /** Null while not monitoring. */
  let fixTimes: FixTimes | null = null;
  let hasFixSinceCheck = false;
  let lastTimeoutAt = -Infinity;
  let timer: ReturnType<typeof setInterval> | undefined;

  function handleDelivery({ fixes, storageProblem }: FixDelivery): void {
    if (fixTimes === null) {
      return;
    }
    const now = clock.getTime();
    const lastUsableFixAt = fixes.some(hasAcceptableAccuracy) ? now : fixTimes.lastUsableFixAt;
    fixTimes = { lastFixAt: now, lastUsableFixAt };
    hasFixSinceCheck = true;
    if (device.isInForeground()) {
      const signalProblem = getSignalProblem(fixTimes, now);
      statusStore.setState({ currentFix: fixes.at(-1) ?? null, signalProblem, storageProblem });
    }
  }

  function checkFeed(): void {
    const now = clock.getTime();
    const signalProblem = fixTimes && getSignalProblem(fixTimes, now);
    statusStore.setState(
      hasFixSinceCheck ? { signalProblem } : { signalProblem, currentFix: null },
    );
    hasFixSinceCheck = false;
    if (signalProblem && now - lastTimeoutAt >= FIX_TIMEOUT_MS) {
      lastTimeoutAt = now;
      onTimeout();
    }
  }

  function resetTimer(): void {
    clearInterval(timer);
    if (fixTimes && device.isInForeground()) {
      timer = setInterval(checkFeed, CHECK_INTERVAL_MS);
    }
  }

  signal.addEventListener('abort', location.subscribeToDeliveries(handleDelivery));
  signal.addEventListener('abort', device.subscribeToForeground(resetTimer));

  return {
    statusStore,
    startMonitoring() {
      fixTimes = { lastFixAt: -Infinity, lastUsableFixAt: clock.getTime() };
      resetTimer();
    },
    stopMonitoring() {
      fixTimes = null;
      resetTimer();
      statusStore.setState(INITIAL_STATUS);
    },
  };
}
