import { createStore } from 'zustand/vanilla';

import type { TrackFix } from '@core/day/types';
import { getStorageProblem } from '@core/recording/feedProblems';
import type { Clock } from '@services/clock';
import type { FixDelivery, FixSink, LocationService } from '@services/location';

interface FixDispatcher extends Pick<LocationService, 'getLastDelivery' | 'subscribeToDeliveries'> {
  /** Never rejects: a failed write reaches the subscribers as `storageProblem`. */
  dispatchFixes: FixSink;
  clearLastDelivery(): void;
}

/** Stores each batch of a feed, then notifies the subscribers. */
export function createFixDispatcher(storeFixes: FixSink, clock: Clock): FixDispatcher {
  const deliveryStore = createStore<FixDelivery | null>(() => null);

  async function dispatchFixes(fixes: readonly TrackFix[]): Promise<boolean> {
    if (fixes.length === 0) {
      return true;
    }
    const receivedAt = clock.getTime();
    try {
      const isDayRecording = await storeFixes(fixes);
      deliveryStore.setState(isDayRecording ? { fixes, receivedAt, storageProblem: null } : null);
      return isDayRecording;
    } catch (error) {
      console.warn(error);
      deliveryStore.setState({ fixes, receivedAt, storageProblem: getStorageProblem(error) });
      return true;
    }
  }

  return {
    dispatchFixes,
    clearLastDelivery: () => deliveryStore.setState(null),
    getLastDelivery: deliveryStore.getState,
    subscribeToDeliveries: (listener) =>
      deliveryStore.subscribe((delivery) => delivery && listener(delivery)),
  };
}
