import type { Connectivity } from '@streetglow/mobile/platform/device-state.ts';
import { createListenerSet } from './listener-set.ts';

type Transport = Pick<Connectivity, 'sendRequest' | 'openWebSocket'>;

export type FakeConnectivity = Connectivity & {
  /** Going offline aborts the pending requests and closes the open sockets. */
  setOnline(isOnline: boolean): void;
};

/** `transport` carries the traffic while online, and defaults to the global `fetch` and `WebSocket`. */
export function createFakeConnectivity(transport: Partial<Transport> = {}): FakeConnectivity {
  const { sendRequest = (url, init) => fetch(url, init), openWebSocket = (url) => new WebSocket(url) } = transport;
  const listeners = createListenerSet();
  const openSockets = new Set<WebSocket>();
  let connectionController = new AbortController();
  let isOnline = true;

  return {
    isOnline: () => isOnline,
    subscribeToChanges: listeners.addListener,
    async sendRequest(url, init) {
      if (!isOnline) throw new TypeError('fetch failed: the device is offline');
      const signals = init.signal ? [init.signal, connectionController.signal] : [connectionController.signal];
      return sendRequest(url, { ...init, signal: AbortSignal.any(signals) });
    },
    openWebSocket(url) {
      const socket = openWebSocket(url);
      // Closing a socket before its handshake raises the same events as an unreachable server.
      if (isOnline) openSockets.add(socket);
      else socket.close();
      return socket;
    },
    setOnline(nextValue) {
      if (nextValue === isOnline) return;
      isOnline = nextValue;
      if (!isOnline) {
        connectionController.abort();
        connectionController = new AbortController();
        for (const socket of openSockets) socket.close();
        openSockets.clear();
      }
      listeners.notifyListeners();
    },
  };
}
