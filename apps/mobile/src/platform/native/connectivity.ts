import * as Network from 'expo-network';
import type { AppLifecycle, Connectivity } from '../device-state.ts';

export type NativeConnectivity = Connectivity & {
  /** Reads the system's current state. It never rejects. */
  refreshNetworkState(): Promise<void>;
};

/** Reports online until the first network state arrives. Its native subscriptions last as long as the process. */
export function createConnectivity(appLifecycle: AppLifecycle): NativeConnectivity {
  const listeners = new Set<() => void>();
  let isOnline = true;

  function applyNetworkState(state: Network.NetworkState): void {
    // `isInternetReachable` is false on an Android network that blocks the system's probe but reaches the server.
    const isConnected = state.isConnected ?? true;
    if (isConnected === isOnline) return;
    isOnline = isConnected;
    for (const listener of listeners) listener();
  }

  function refreshNetworkState(): Promise<void> {
    return Network.getNetworkStateAsync().then(applyNetworkState, (error: unknown) =>
      console.warn('getNetworkStateAsync failed', error),
    );
  }

  Network.addNetworkStateListener(applyNetworkState);
  // Android sends no event to an app that launches offline, and a suspended app can miss one.
  void refreshNetworkState();
  appLifecycle.subscribeToChanges(() => void refreshNetworkState());

  return {
    refreshNetworkState,
    isOnline: () => isOnline,
    subscribeToChanges(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    sendRequest: (url, init) => fetch(url, init),
    openWebSocket: (url) => new WebSocket(url),
  };
}
