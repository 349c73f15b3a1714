import type { StoreApi } from 'zustand/vanilla';

import type { NetworkService, Socket } from '@services/network';

import type { DevSettings } from '../devSettings';

/** Adds a simulated airplane mode to `network`. */
export function createSimulatedNetwork(
  network: NetworkService,
  devSettings: Pick<StoreApi<Pick<DevSettings, 'isAirplaneMode'>>, 'getState' | 'subscribe'>,
): NetworkService {
  const isOnline = (): boolean => !devSettings.getState().isAirplaneMode;
  const subscribe: NetworkService['subscribe'] = (listener) =>
    devSettings.subscribe((settings, previousSettings) => {
      if (settings.isAirplaneMode !== previousSettings.isAirplaneMode) {
        listener(isOnline());
      }
    });

  function assertOnline(): void {
    if (!isOnline()) {
      throw new TypeError('isAirplaneMode is true');
    }
  }

  return {
    isOnline,
    subscribe,
    async fetch(request, options) {
      assertOnline();
      const response = await network.fetch(request, options);
      // A late reply would correct the server clock, and so undo a simulated shift in time.
      assertOnline();
      return response;
    },
    openSocket(url, listeners): Socket {
      if (!isOnline()) {
        setTimeout(listeners.onClose);
        return { send() {}, close() {} };
      }
      const unsubscribe = subscribe(() => socket.close());
      const socket = network.openSocket(url, {
        ...listeners,
        onClose() {
          unsubscribe();
          listeners.onClose();
        },
      });
      return socket;
    },
  };
}
