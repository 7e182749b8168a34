import { beforeEach, expect, it, jest } from '@jest/globals';
import { getIosPushNotificationServiceEnvironmentAsync } from 'expo-application';
import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';
import { flushPromises } from '../../../test/native/flush-promises.ts';
import { createNotifications } from './notifications.ts';

jest.mock('expo-application');
jest.mock('expo-notifications', () => jest.requireActual('../../../test/native/expo-notifications-mock.ts'));
const Notifications = jest.mocked(ExpoNotifications);

beforeEach(() => {
  jest.clearAllMocks();
});

function createTapResponse(date = 1000) {
  const request = { identifier: 'notification', content: { data: { threadId: 'thread' } } };
  return { notification: { date, request } } as unknown as ExpoNotifications.NotificationResponse;
}

function subscribeToTaps() {
  const listener = jest.fn();
  createNotifications().subscribeToTaps(listener);
  const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall!;
  return { listener, emitResponse };
}

it.each([
  ['development', 'apns_sandbox'],
  ['production', 'apns'],
  [null, 'apns'],
] as const)('maps the APNs environment %p to %s on iOS, and to fcm on Android', async (environment, iosProvider) => {
  jest.mocked(getIosPushNotificationServiceEnvironmentAsync).mockResolvedValue(environment);
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'abc' });

  expect(await createNotifications().getDeviceToken()).toEqual({
    token: 'abc',
    provider: Platform.select({ ios: iosProvider, android: 'fcm' }),
  });
});

it('rejects when the build has no push configuration', async () => {
  Notifications.getDevicePushTokenAsync.mockRejectedValue(new Error('FirebaseApp is not initialized'));

  await expect(createNotifications().getDeviceToken()).rejects.toThrow('FirebaseApp');
});

it('reports a changed token', async () => {
  const listener = jest.fn();
  createNotifications().subscribeToTokenChanges(listener);
  const [emitToken] = Notifications.addPushTokenListener.mock.lastCall!;

  emitToken({ type: Platform.OS, data: 'rotated' });
  await flushPromises();

  expect(listener).toHaveBeenCalledWith(expect.objectContaining({ token: 'rotated' }));
});

it('reports the routing data of the tap that launched the app', () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce(createTapResponse());

  const { listener } = subscribeToTaps();

  expect(listener).toHaveBeenCalledWith({ threadId: 'thread' });
});

it('reports the launching tap once when it also arrives as an event', () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce(createTapResponse());
  const { listener, emitResponse } = subscribeToTaps();

  emitResponse(createTapResponse());

  expect(listener).toHaveBeenCalledTimes(1);
});

it('reports a later notification that reuses an identifier', () => {
  const { listener, emitResponse } = subscribeToTaps();

  emitResponse(createTapResponse(1000));
  emitResponse(createTapResponse(2000));

  expect(listener).toHaveBeenCalledTimes(2);
});
