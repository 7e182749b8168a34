import { jest } from '@jest/globals';
import { DENIED_RESPONSE } from './expo-responses.ts';

// Jest cannot automock expo-notifications: it identifies jest-expo as Expo Go, where importing it throws on Android.
export const AndroidImportance = { HIGH: 6 };
export const addNotificationResponseReceivedListener = jest.fn(() => ({ remove: jest.fn() }));
export const addPushTokenListener = jest.fn(() => ({ remove: jest.fn() }));
export const clearLastNotificationResponse = jest.fn();
export const getDevicePushTokenAsync = jest.fn();
export const getLastNotificationResponse = jest.fn((): object | null => null);
export const getPermissionsAsync = jest.fn(() => Promise.resolve(DENIED_RESPONSE));
export const requestPermissionsAsync = jest.fn(() => Promise.resolve(DENIED_RESPONSE));
export const setNotificationChannelAsync = jest.fn();
