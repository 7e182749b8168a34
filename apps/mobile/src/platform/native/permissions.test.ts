import { beforeEach, expect, it, jest } from '@jest/globals';
import * as ImagePicker from 'expo-image-picker';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { Pedometer } from 'expo-sensors';
import { Platform } from 'react-native';
import { DENIED_RESPONSE, GRANTED_RESPONSE } from '../../../test/native/expo-responses.ts';
import { permissions } from './permissions.ts';

jest.mock('expo-image-picker');
jest.mock('expo-location');
jest.mock('expo-notifications', () => jest.requireActual('../../../test/native/expo-notifications-mock.ts'));
jest.mock('expo-sensors', () => jest.requireActual('../../../test/native/expo-sensors-mock.ts'));

beforeEach(() => {
  jest.clearAllMocks();
});

it.each([
  ['a grant', GRANTED_RESPONSE, 'granted'],
  ['a final refusal', DENIED_RESPONSE, 'denied'],
  ['a refusal that allows another prompt', { ...DENIED_RESPONSE, canAskAgain: true }, 'undetermined'],
  ['reduced accuracy', { ...GRANTED_RESPONSE, ios: { scope: 'whenInUse', accuracy: 'reduced' } }, 'approximate'],
  ['coarse accuracy', { ...GRANTED_RESPONSE, android: { accuracy: 'coarse' } }, 'approximate'],
  ['a refusal with reduced accuracy', { ...DENIED_RESPONSE, ios: { scope: 'none', accuracy: 'reduced' } }, 'denied'],
] as const)('maps %s to its location status', async (_description, response, expectedStatus) => {
  jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue(response);

  expect(await permissions.getStatus('location')).toBe(expectedStatus);
});

const isIos = Platform.OS === 'ios';

it.each([
  ['backgroundLocation', isIos ? Location.getBackgroundPermissionsAsync : Location.getForegroundPermissionsAsync],
  ['motion', Pedometer.getPermissionsAsync],
  ['notifications', Notifications.getPermissionsAsync],
  ['camera', ImagePicker.getCameraPermissionsAsync],
] as const)('reads the %s status from its module', async (name, getResponse) => {
  jest.mocked(getResponse).mockResolvedValueOnce({ ...DENIED_RESPONSE, canAskAgain: true });

  expect(await permissions.getStatus(name)).toBe('undetermined');
});

it.each([
  ['location', Location.requestForegroundPermissionsAsync],
  [
    'backgroundLocation',
    isIos ? Location.requestBackgroundPermissionsAsync : Location.requestForegroundPermissionsAsync,
  ],
  ['motion', Pedometer.requestPermissionsAsync],
  ['notifications', Notifications.requestPermissionsAsync],
  ['camera', ImagePicker.requestCameraPermissionsAsync],
] as const)('requests %s through its module', async (name, requestResponse) => {
  jest.mocked(requestResponse).mockResolvedValueOnce(GRANTED_RESPONSE);

  expect(await permissions.requestPermission(name)).toBe('granted');
});

it('creates the channel for the notification prompt on Android only', async () => {
  jest.mocked(Notifications.requestPermissionsAsync).mockResolvedValueOnce(GRANTED_RESPONSE);

  await permissions.requestPermission('notifications');

  const channelIds = jest.mocked(Notifications.setNotificationChannelAsync).mock.calls.map(([channelId]) => channelId);
  expect(channelIds).toEqual(isIos ? [] : ['default']);
});
