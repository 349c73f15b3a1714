import { Mutex } from 'async-mutex';
import type { i18n as I18n } from 'i18next';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { getAccessProblem, getFeedMode, type FeedMode } from '@core/recording/access';
import { FIX_TIMEOUT_MS } from '@core/recording/feedProblems';
import type { AccountContext } from '@data/accountContext';
import type { AccountData } from '@state/accountData';

import { createFeedMonitor, type FeedStatusStore } from './feedMonitor';
import { createLiveTrackStore, type LiveTrackStore } from './liveTrackStore';
import { loadLocationAccessStore, type LocationAccessStore } from './locationAccessStore';

/** Runs the location feed for exactly as long as the active day is recording. */
interface RecordingState {
  accessStore: LocationAccessStore;
  feedStatusStore: FeedStatusStore;
  liveTrackStore: LiveTrackStore;
  /** Null unless the day is recording. */
  feedMode: FeedMode | null;
  /** The day was paused at launch, because the previous process ended while it was recording. */
  isInterrupted: boolean;
  /** Starts a day or resumes the paused one. If the feed fails to start, the day is unchanged. */
  startRecording(): Promise<void>;
  pauseRecording(): Promise<void>;
  /** Resolves with the day's id, or with null if it had fewer than 2 points and was discarded. */
  stopRecording(): Promise<string | null>;
}

export type RecordingStore = StoreApi<RecordingState>;

export async function loadRecordingStore(
  context: AccountContext,
  data: AccountData,
  i18n: I18n,
): Promise<RecordingStore> {
  const { clock, location } = context.services;
  const getDayState = data.activeDayStore.getState;
  const mutex = new Mutex();
  const accessStore = await loadLocationAccessStore(context);
  const monitor = createFeedMonitor(context, () => enqueueTask(restartFeed));

  function enqueueTask(task: () => Promise<void>): void {
    mutex.runExclusive(task).catch(console.error);
  }

  function isDayRecording(): boolean {
    return getDayState().activeDay?.state === 'recording';
  }

  async function startFeed(mode: FeedMode): Promise<void> {
    const notification = {
      title: i18n.t('recording.notification.title'),
      body: i18n.t('recording.notification.body'),
    };
    await location.startFeed({ mode, notification });
    store.setState({ feedMode: mode });
  }

  async function stopFeed(): Promise<void> {
    monitor.stopMonitoring();
    store.setState({ feedMode: null });
    // A failure must not keep the day from being finished. A paused day ignores further fixes.
    await location.stopFeed().catch(console.error);
  }

  /** After a failure the monitor times out, which shows a warning and calls this again. */
  async function restartFeed(): Promise<void> {
    const { feedMode } = store.getState();
    const access = await accessStore.getState().refreshAccess();
    if (feedMode === null || getAccessProblem(access) !== null) {
      return;
    }
    if (getFeedMode(access) !== feedMode) {
      // On iOS the altitude datums of the two modes differ, so each needs its own segment.
      await location.stopFeed();
      await getDayState().startSegment();
    }
    await startFeed(getFeedMode(access));
  }

  async function startRecording(): Promise<void> {
    if (isDayRecording()) {
      return;
    }
    const { activeDay, startDay, resumeDay } = getDayState();
    try {
      await startFeed(getFeedMode(await accessStore.getState().refreshAccess()));
      await (activeDay ? resumeDay() : startDay());
    } catch (error) {
      await stopFeed();
      throw error;
    }
    monitor.startMonitoring();
    store.setState({ isInterrupted: false });
  }

  async function pauseRecording(): Promise<void> {
    await getDayState().pauseDay();
    await stopFeed();
  }

  async function stopRecording(): Promise<string | null> {
    await pauseRecording();
    const shouldExportHealth = data.profileStore.getState().profile?.healthExport ?? false;
    const dayId = await getDayState().finishDay({ shouldExportHealth });
    store.setState({ isInterrupted: false });
    return dayId;
  }

  async function recoverRecording(): Promise<void> {
    const lastReceivedAt = location.getLastDelivery()?.receivedAt ?? -Infinity;
    const wasRecording = isDayRecording();
    if (!wasRecording || clock.getTime() - lastReceivedAt >= FIX_TIMEOUT_MS) {
      await stopFeed();
      // A full disk must not keep the app from launching. The day then stays recording.
      await getDayState().pauseInterruptedDay().catch(console.error);
    }
    if (isDayRecording()) {
      store.setState({ feedMode: 'background' });
      monitor.startMonitoring();
      // A task that Android restored in the background has no foreground service.
      enqueueTask(restartFeed);
    } else {
      store.setState({ isInterrupted: wasRecording });
    }
  }

  const store: RecordingStore = createStore<RecordingState>(() => ({
    accessStore,
    feedStatusStore: monitor.statusStore,
    liveTrackStore: createLiveTrackStore(context, data),
    feedMode: null,
    isInterrupted: false,
    startRecording: () => mutex.runExclusive(startRecording),
    pauseRecording: () => mutex.runExclusive(pauseRecording),
    stopRecording: () => mutex.runExclusive(stopRecording),
  }));

  accessStore.subscribe(() => isDayRecording() && enqueueTask(restartFeed));
  context.signal.addEventListener('abort', () => enqueueTask(stopFeed));
  await recoverRecording();
  return store;
}
