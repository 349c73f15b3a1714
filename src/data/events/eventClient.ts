import type { AccountContext } from '@data/accountContext';
import { createRetryTimer } from '@data/sync/retryTimer';
import type { Socket } from '@services/network';
import type { Unsubscribe } from '@services/subscription';

import type { EventTopic } from './topics';

export interface EventClient {
  /** `listener` must refetch the topic. It is also called after each connection, to catch up. */
  subscribeToTopic(topic: EventTopic, listener: () => void): Unsubscribe;
}

/** Keeps `WS /events` connected while the app is in the foreground. */
export function createEventClient({ services, getToken, signal }: AccountContext): EventClient {
  const { apiUrl, device, network } = services;
  const subscriptions = new Set<{ topic: EventTopic; listener: () => void }>();
  const retryTimer = createRetryTimer(updateConnection, signal);
  let currentSocket: Socket | null = null;

  async function sendToken(socket: Socket): Promise<void> {
    try {
      socket.send(JSON.stringify({ token: await getToken() }));
    } catch {
      // The keychain is locked or the user has signed out. Closing schedules the next attempt.
      socket.close();
    }
  }

  function dispatchMessage(message: string): void {
    const { topics }: { topics: string[] } = JSON.parse(message);
    for (const { topic, listener } of subscriptions) {
      if (topics.includes(topic) && !signal.aborted) {
        listener();
      }
    }
  }

  function openSocket(): Socket {
    const socket = network.openSocket(`${apiUrl.replace(/^http/, 'ws')}/events`, {
      onOpen: () => void sendToken(socket),
      onMessage(message) {
        retryTimer.resetBackoff();
        dispatchMessage(message);
      },
      onClose() {
        if (currentSocket === socket) {
          currentSocket = null;
          retryTimer.scheduleRetry();
        }
      },
    });
    return socket;
  }

  function updateConnection(): void {
    if (!signal.aborted && device.isInForeground() && network.isOnline()) {
      currentSocket ??= openSocket();
    } else {
      const socket = currentSocket;
      currentSocket = null;
      socket?.close();
      retryTimer.resetBackoff();
    }
  }

  signal.addEventListener('abort', device.subscribeToForeground(updateConnection));
  signal.addEventListener('abort', network.subscribe(updateConnection));
  signal.addEventListener('abort', updateConnection);
  updateConnection();

  return {
    subscribeToTopic(topic, listener) {
      const subscription = { topic, listener };
      subscriptions.add(subscription);
      return () => subscriptions.delete(subscription);
    },
  };
}
