import NetInfo from '@react-native-community/netinfo';
import { Platform } from 'react-native';
import { createStore } from 'zustand/vanilla';

import type { NetworkService } from '@services/network';

import { bufferBinaryResponse } from './bufferBinaryResponse';

export function createNetworkService(): NetworkService {
  // The reachability check would poll a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const onlineStore = createStore<boolean>(() => true);
  NetInfo.addEventListener((state) => onlineStore.setState(state.isConnected !== false));

  return {
    async fetch(request, options) {
      const response = await fetch(request, options);
      return Platform.OS === 'android' ? bufferBinaryResponse(response, options?.signal) : response;
    },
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
