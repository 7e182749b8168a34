import { getIosPushNotificationServiceEnvironmentAsync } from 'expo-application';
import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { DeviceToken, Notifications } from '../notifications.ts';

/** Android 13 shows its permission prompt only once a channel exists. The server sends to the id `default`. */
export async function createNotificationChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await ExpoNotifications.setNotificationChannelAsync('default', {
    name: 'Friends and messages',
    importance: ExpoNotifications.AndroidImportance.HIGH,
  });
}

async function convertPushToken({ data: token }: { data: string }): Promise<DeviceToken> {
  if (Platform.OS === 'android') return { token, provider: 'fcm' };
  // App Store and TestFlight builds have no embedded provisioning profile, so their environment is null.
  const environment = await getIosPushNotificationServiceEnvironmentAsync();
  return { token, provider: environment === 'development' ? 'apns_sandbox' : 'apns' };
}

/** No notification handler is set, so nothing is presented in the foreground, where the screens show the event. */
export function createNotifications(): Notifications {
  const reportedTapKeys = new Set<string>();

  return {
    async getDeviceToken() {
      await createNotificationChannel();
      return convertPushToken(await ExpoNotifications.getDevicePushTokenAsync());
    },

    subscribeToTokenChanges(listener) {
      const subscription = ExpoNotifications.addPushTokenListener((pushToken) => {
        convertPushToken(pushToken).then(listener, (error: unknown) =>
          console.warn('Reading the APNs environment failed', error),
        );
      });
      return () => subscription.remove();
    },

    subscribeToTaps(listener) {
      function reportTap({ notification }: ExpoNotifications.NotificationResponse): void {
        // The launching tap can arrive both as the last response and as an event. Collapsed notifications share an id.
        const tapKey = `${notification.request.identifier}:${notification.date}`;
        if (reportedTapKeys.has(tapKey)) return;
        reportedTapKeys.add(tapKey);
        ExpoNotifications.clearLastNotificationResponse();
        listener(notification.request.content.data);
      }

      const subscription = ExpoNotifications.addNotificationResponseReceivedListener(reportTap);
      const lastResponse = ExpoNotifications.getLastNotificationResponse();
      if (lastResponse) reportTap(lastResponse);
      return () => subscription.remove();
    },
  };
}
