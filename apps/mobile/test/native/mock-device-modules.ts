import { jest } from '@jest/globals';

// Importing this file first replaces the device modules whose jest-expo mocks are missing or return nothing.
jest.mock('expo', () => {
  const expo = jest.requireActual<typeof import('expo')>('expo');
  const stepCounterModule = {
    startCounting: async () => {},
    takeSamples: async () => [],
    stopCounting: async () => [],
  };
  return {
    ...expo,
    registerRootComponent: jest.fn(),
    requireNativeModule: (name: string) =>
      name === 'StepCounter' ? stepCounterModule : expo.requireNativeModule(name),
  };
});
jest.mock('expo-audio', () => ({ setAudioModeAsync: jest.fn(), setIsAudioActiveAsync: jest.fn() }));
jest.mock('expo-background-task', () => ({
  ...jest.requireActual<object>('expo-background-task'),
  registerTaskAsync: async () => {},
}));
jest.mock('expo-crypto', () => ({ randomUUID: () => process.getBuiltinModule('node:crypto').randomUUID() }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-IE', measurementSystem: 'metric' }],
  getCalendars: () => [{ timeZone: 'Europe/Dublin' }],
}));
jest.mock('expo-location', () => jest.requireActual('./expo-location-mock.ts'));
jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(async () => ({ isConnected: false })),
}));
jest.mock('expo-notifications', () => jest.requireActual('./expo-notifications-mock.ts'));
jest.mock('expo-secure-store', () => jest.requireActual('./expo-secure-store-mock.ts'));
jest.mock('expo-sensors', () => jest.requireActual('./expo-sensors-mock.ts'));
jest.mock('expo-splash-screen');
jest.mock('expo-sqlite', () => jest.requireActual('./expo-sqlite-mock.ts'));
jest.mock('expo-task-manager');
jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));
