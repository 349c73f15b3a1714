import { createStore } from 'zustand/vanilla';

import type { NetworkService, Socket, SocketListeners } from '@services/network';

export interface FakeServer {
  handleRequest(request: Request): Promise<Response>;
  acceptSocket?(listeners: SocketListeners): Socket;
}

export class FakeNetwork implements NetworkService {
  private readonly onlineStore = createStore<boolean>(() => true);
  private readonly sockets = new Set<Socket>();

  constructor(private readonly server: FakeServer) {}

  isOnline = this.onlineStore.getState;
  subscribe = this.onlineStore.subscribe;

  setOnline(isOnline: boolean) {
    this.onlineStore.setState(isOnline);
    if (!isOnline) {
      this.sockets.forEach((socket) => socket.close());
      this.sockets.clear();
    }
  }

  async fetch(request: Request) {
    if (!this.isOnline()) {
      throw new TypeError('Network request failed');
    }
    return this.server.handleRequest(request);
  }

  openSocket(_url: string, listeners: SocketListeners): Socket {
    if (!this.isOnline() || !this.server.acceptSocket) {
      void Promise.resolve().then(listeners.onClose);
      return { send() {}, close() {} };
    }
    const socket = this.server.acceptSocket(listeners);
    this.sockets.add(socket);
    return socket;
  }
}
