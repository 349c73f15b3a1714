import type { NetworkService, Socket } from '@services/network';

import type { DevSettingsStore } from '../devSettings';

/** Adds a simulated airplane mode to `network`. */
export function createSimulatedNetwork(
  network: NetworkService,
  devSettings: DevSettingsStore,
): NetworkService {
  const isOnline = (): boolean => !devSettings.getState().isAirplaneMode;
  const subscribe: NetworkService['subscribe'] = (listener) =>
    devSettings.subscribe((settings, previousSettings) => {
      if (settings.isAirplaneMode !== previousSettings.isAirplaneMode) {
        listener(isOnline());
      }
    });

  return {
    isOnline,
    subscribe,
    fetch: (request, options) =>
      isOnline()
        ? network.fetch(request, options)
        : Promise.reject(new TypeError('isAirplaneMode is true')),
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
