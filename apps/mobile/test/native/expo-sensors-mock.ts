import { jest } from '@jest/globals';
import { GRANTED_RESPONSE } from './expo-responses.ts';

// Jest cannot automock expo-sensors, because the Android preset lacks its ExpoLightSensor module.
export const Pedometer = {
  getPermissionsAsync: jest.fn(() => Promise.resolve(GRANTED_RESPONSE)),
  getStepCountAsync: jest.fn(),
  isAvailableAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
};
