import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import type { Platform } from '../platform/platform.ts';

export function createQueryClient(): QueryClient {
  // With 'always', an offline request fails at once and its screen says so, instead of loading indefinitely.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', refetchOnReconnect: true, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Makes active queries refetch when connectivity returns and when the app enters the foreground. */
export function connectQueryManagers({ connectivity, appLifecycle }: Platform): void {
  onlineManager.setOnline(connectivity.isOnline());
  onlineManager.setEventListener((setOnline) =>
    connectivity.subscribeToChanges(() => setOnline(connectivity.isOnline())),
  );
  focusManager.setFocused(appLifecycle.isInForeground());
  focusManager.setEventListener((setFocused) =>
    appLifecycle.subscribeToChanges(() => setFocused(appLifecycle.isInForeground())),
  );
}
