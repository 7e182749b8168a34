import type { Platform } from '@streetglow/mobile/platform/platform.ts';
import { randomBytes, randomUUID } from 'node:crypto';
import { createFakeClock } from '../fake-clock.ts';
import { createFakeAppLifecycle, type FakeAppLifecycle } from './fake-app-lifecycle.ts';
import { createFakeAppleSignIn, type FakeAppleSignIn } from './fake-apple-sign-in.ts';
import { createFakeConnectivity, type FakeConnectivity } from './fake-connectivity.ts';
import { createFakeHaptics, createFakeSpeech, type FakeHaptics, type FakeSpeech } from './fake-feedback.ts';
import { createFakeFileStore, type FakeFileStore } from './fake-file-store.ts';
import { createFakeLocale, type FakeLocale } from './fake-locale.ts';
import { createFakeLocationProvider, type FakeLocationProvider } from './fake-location-provider.ts';
import { createFakeMap, type FakeMap } from './fake-map.ts';
import { createFakeNotifications, type FakeNotifications } from './fake-notifications.ts';
import { createFakePermissions, type FakePermissions } from './fake-permissions.ts';
import {
  createFakeDocumentPicker,
  createFakePhotoPicker,
  type FakeDocumentPicker,
  type FakePhotoPicker,
} from './fake-pickers.ts';
import { createFakeSecureStorage, type FakeSecureStorage } from './fake-secure-storage.ts';
import { createFakeShareSheet, type FakeShareSheet } from './fake-share-sheet.ts';
import { createFakeStepCounter, type FakeStepCounter } from './fake-step-counter.ts';
import { createNodeDatabase, type NodeDatabase } from './node-database.ts';

export type FakePlatform = Platform & {
  appleSignIn: FakeAppleSignIn;
  appLifecycle: FakeAppLifecycle;
  clock: ReturnType<typeof createFakeClock>;
  connectivity: FakeConnectivity;
  database: NodeDatabase;
  documentPicker: FakeDocumentPicker;
  fileStore: FakeFileStore;
  haptics: FakeHaptics;
  locale: FakeLocale;
  location: FakeLocationProvider;
  /** The controls of `MapView`. */
  map: FakeMap;
  notifications: FakeNotifications;
  permissions: FakePermissions;
  photoPicker: FakePhotoPicker;
  secureStorage: FakeSecureStorage;
  shareSheet: FakeShareSheet;
  speech: FakeSpeech;
  stepCounter: FakeStepCounter;
};

/** Creates a phone that is online, in the foreground and has every permission. */
export function createFakePlatform(overrides: Partial<FakePlatform> = {}): FakePlatform {
  const {
    clock = createFakeClock(),
    connectivity = createFakeConnectivity(),
    map = createFakeMap(),
    permissions = createFakePermissions(),
  } = overrides;

  return {
    appleSignIn: createFakeAppleSignIn(),
    appLifecycle: createFakeAppLifecycle(),
    clock,
    connectivity,
    createUuid: () => randomUUID(),
    database: createNodeDatabase(),
    documentPicker: createFakeDocumentPicker(),
    fileStore: createFakeFileStore(connectivity),
    haptics: createFakeHaptics(),
    locale: createFakeLocale(),
    location: createFakeLocationProvider(clock, permissions),
    map,
    MapView: map.MapView,
    notifications: createFakeNotifications(randomBytes(32).toString('hex')),
    permissions,
    photoPicker: createFakePhotoPicker(),
    secureStorage: createFakeSecureStorage(),
    shareSheet: createFakeShareSheet(),
    speech: createFakeSpeech(),
    stepCounter: createFakeStepCounter(clock, permissions),
    ...overrides,
  };
}
