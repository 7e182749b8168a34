import type { DeviceToken, Notifications } from '@streetglow/mobile/platform/notifications.ts';
import { createListenerSet } from './listener-set.ts';

export type FakeNotifications = Notifications & {
  /** Null makes `getDeviceToken` reject. */
  setDeviceToken(deviceToken: DeviceToken | null): void;
  /** A tap before the first subscription is the one that launched the app. */
  tapNotification(routingData: unknown): void;
};

export function createFakeNotifications(initialToken: string): FakeNotifications {
  const tokenListeners = createListenerSet<DeviceToken>();
  const tapListeners = createListenerSet<unknown>();
  const pendingTaps: unknown[] = [];
  let deviceToken: DeviceToken | null = { token: initialToken, provider: 'apns_sandbox' };

  return {
    async getDeviceToken() {
      if (!deviceToken) throw new Error('The push service is unreachable');
      return deviceToken;
    },
    subscribeToTokenChanges: tokenListeners.addListener,
    subscribeToTaps(listener) {
      for (const routingData of pendingTaps.splice(0)) listener(routingData);
      return tapListeners.addListener(listener);
    },
    setDeviceToken(nextToken) {
      deviceToken = nextToken;
      if (nextToken) tokenListeners.notifyListeners(nextToken);
    },
    tapNotification(routingData) {
      if (tapListeners.getListenerCount() === 0) pendingTaps.push(routingData);
      else tapListeners.notifyListeners(routingData);
    },
  };
}
