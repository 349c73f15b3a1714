import { EVENT_TOPICS, type EventTopic } from '@data/events/topics';
import type { Socket, SocketListeners } from '@services/network';

function deferCallback(callback: () => void) {
  void Promise.resolve().then(callback);
}

/** The protocol of `WS /events`. */
export class EventSockets {
  private readonly tokens = new Map<SocketListeners, string | null>();

  constructor(private readonly findUserId: (token: string) => string | undefined) {}

  get openCount() {
    return this.tokens.size;
  }

  acceptSocket(listeners: SocketListeners): Socket {
    this.tokens.set(listeners, null);
    deferCallback(listeners.onOpen);
    return {
      send: (message) => this.authenticateSocket(listeners, JSON.parse(message).token),
      close: () => this.closeSocket(listeners),
    };
  }

  publishEvent(userId: string, topic: EventTopic) {
    for (const [listeners, token] of this.tokens) {
      if (token !== null && this.findUserId(token) === userId) {
        deferCallback(() => listeners.onMessage(JSON.stringify({ topics: [topic] })));
      }
    }
  }

  closeAllSockets() {
    [...this.tokens.keys()].forEach((listeners) => this.closeSocket(listeners));
  }

  private authenticateSocket(listeners: SocketListeners, token: string) {
    if (this.tokens.has(listeners) && this.findUserId(token) !== undefined) {
      this.tokens.set(listeners, token);
      deferCallback(() => listeners.onMessage(JSON.stringify({ topics: EVENT_TOPICS })));
    } else {
      this.closeSocket(listeners);
    }
  }

  private closeSocket(listeners: SocketListeners) {
    if (this.tokens.delete(listeners)) {
      deferCallback(listeners.onClose);
    }
  }
}
