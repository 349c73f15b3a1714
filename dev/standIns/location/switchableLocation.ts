import type { LocationService } from '@services/location';

/** Delegates to `replay` while `isReplaySelected`. A running feed changes at its next start. */
export function createSwitchableLocation(
  { native, replay }: Record<'native' | 'replay', LocationService>,
  isReplaySelected: () => boolean,
): LocationService {
  const getSelected = (): LocationService => (isReplaySelected() ? replay : native);

  return {
    getAccess: () => getSelected().getAccess(),
    requestForegroundPermission: () => getSelected().requestForegroundPermission(),
    requestBackgroundPermission: () => getSelected().requestBackgroundPermission(),
    getLastDelivery: () => getSelected().getLastDelivery(),
    watchPosition: (listener) => getSelected().watchPosition(listener),
    async startFeed(options) {
      await (isReplaySelected() ? native : replay).stopFeed();
      await getSelected().startFeed(options);
    },
    async stopFeed() {
      await Promise.all([native.stopFeed(), replay.stopFeed()]);
    },
    subscribeToDeliveries(listener) {
      const unsubscribeNative = native.subscribeToDeliveries(listener);
      const unsubscribeReplay = replay.subscribeToDeliveries(listener);
      return () => {
        unsubscribeNative();
        unsubscribeReplay();
      };
    },
  };
}
