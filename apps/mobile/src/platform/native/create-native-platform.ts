import { systemClock } from '@streetglow/core/clock';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { Platform as ReactNativePlatform } from 'react-native';
import type { Platform } from '../platform.ts';
import { createAndroidStepCounter } from './android-step-counter.ts';
import { appLifecycle } from './app-lifecycle.ts';
import { appleSignIn } from './apple-sign-in.ts';
import { createConnectivity, type NativeConnectivity } from './connectivity.ts';
import { deviceLocale } from './device-locale.ts';
import { documentPicker } from './document-picker.ts';
import { fileStore } from './file-store.ts';
import { haptics } from './haptics.ts';
import { iosStepCounter } from './ios-step-counter.ts';
import { openLocalDatabase } from './local-database.ts';
import { locationProvider } from './location-provider.ts';
import { GridMap } from './map/GridMap.tsx';
import { TileMap } from './map/TileMap.tsx';
import { createNotifications } from './notifications.ts';
import { permissions } from './permissions.ts';
import { photoPicker } from './photo-picker.ts';
import { secureStorage } from './secure-storage.ts';
import { shareSheet } from './share-sheet.ts';
import { androidSpeech, createIosSpeech } from './speech.ts';

export type NativePlatform = Platform & { connectivity: NativeConnectivity };

type SystemAdapters = Pick<Platform, 'appleSignIn' | 'MapView' | 'speech' | 'stepCounter'>;

function createIosAdapters(): SystemAdapters {
  return { appleSignIn, MapView: TileMap, speech: createIosSpeech(), stepCounter: iosStepCounter };
}

function createAndroidAdapters(): SystemAdapters {
  // Google Maps crashes the process when it is mounted without an API key.
  const hasGoogleMapsApiKey = Constants.expoConfig?.extra?.hasGoogleMapsApiKey === true;
  return {
    appleSignIn: null,
    MapView: hasGoogleMapsApiKey ? TileMap : GridMap,
    speech: androidSpeech,
    stepCounter: createAndroidStepCounter(),
  };
}

/** Throws when the database cannot be opened. */
export function createNativePlatform(): NativePlatform {
  const database = openLocalDatabase();
  const systemAdapters = ReactNativePlatform.OS === 'ios' ? createIosAdapters() : createAndroidAdapters();
  return {
    ...systemAdapters,
    appLifecycle,
    clock: systemClock,
    connectivity: createConnectivity(appLifecycle),
    createUuid: randomUUID,
    database,
    documentPicker,
    fileStore,
    haptics,
    locale: deviceLocale,
    location: locationProvider,
    notifications: createNotifications(),
    permissions,
    photoPicker,
    secureStorage,
    shareSheet,
  };
}
