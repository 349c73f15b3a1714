import type { Unsubscribe } from './subscription';

export interface SocketListeners {
  onOpen(): void;
  onMessage(message: string): void;
  /** Also called when the connection cannot be opened. */
  onClose(): void;
}

export interface Socket {
  send(message: string): void;
  close(): void;
}

export interface NetworkService {
  fetch(request: Request, options?: { signal: AbortSignal }): Promise<Response>;
  openSocket(url: string, listeners: SocketListeners): Socket;
  /** Whether the device has a network link. The server can be unreachable regardless. */
  isOnline(): boolean;
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}
