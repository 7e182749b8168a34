import type { Unsubscribe } from './device-state.ts';

export type DeviceToken = { token: string; provider: 'apns' | 'apns_sandbox' | 'fcm' };

export type Notifications = {
  /** Rejects when the push service is unreachable or the build has no push configuration. */
  getDeviceToken(): Promise<DeviceToken>;
  subscribeToTokenChanges(listener: (deviceToken: DeviceToken) => void): Unsubscribe;
  /** Reports the routing data of each tapped notification once, including the one that launched the app. */
  subscribeToTaps(listener: (routingData: unknown) => void): Unsubscribe;
};
