import '../../../test/native/mock-device-modules.ts';
import { expect, it, jest } from '@jest/globals';
import { Platform } from 'react-native';
import { appleSignIn } from './apple-sign-in.ts';
import { createNativePlatform } from './create-native-platform.ts';
import { GridMap } from './map/GridMap.tsx';
import { TileMap } from './map/TileMap.tsx';

const mockExtra = { hasGoogleMapsApiKey: false };
jest.mock('expo-constants', () => ({
  get expoConfig() {
    return { extra: mockExtra };
  },
}));

it('uses the grid map on Android, and only there, without a Google Maps key', () => {
  mockExtra.hasGoogleMapsApiKey = false;

  expect(createNativePlatform().MapView).toBe(Platform.select({ ios: TileMap, android: GridMap }));
});

it('uses the tile map with a Google Maps key', () => {
  mockExtra.hasGoogleMapsApiKey = true;

  expect(createNativePlatform().MapView).toBe(TileMap);
});

it('offers Sign in with Apple on iOS only', () => {
  expect(createNativePlatform().appleSignIn).toBe(Platform.OS === 'ios' ? appleSignIn : null);
});
