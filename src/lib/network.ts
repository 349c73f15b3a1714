import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';

import type { NetworkService } from '@services/network';

export function createNetworkService(): NetworkService {
  // The reachability check would poll a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const onlineStore = createStore<boolean>(() => true);
  NetInfo.addEventListener((state) => onlineStore.setState(state.isConnected !== false));

  return {
    fetch: (request, options) => fetch(request, options),
    openSocket(url, { onOpen, onMessage, onClose }) {
      const socket = new WebSocket(url);
      socket.onopen = () => onOpen();
      socket.onmessage = (event) => onMessage(String(event.data));
      socket.onclose = () => onClose();
      return socket;
    },
    isOnline: onlineStore.getState,
    subscribe: onlineStore.subscribe,
  };
}
