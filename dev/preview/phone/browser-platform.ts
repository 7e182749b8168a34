import type { Clock } from '@streetglow/core/clock';
import { createFakeAppLifecycle, type FakeAppLifecycle } from '@streetglow/dev/fakes/phone/fake-app-lifecycle.ts';
import { createFakeConnectivity } from '@streetglow/dev/fakes/phone/fake-connectivity.ts';
import {
  createFakeHaptics,
  createFakeSpeech,
  type FakeHaptics,
  type FakeSpeech,
} from '@streetglow/dev/fakes/phone/fake-feedback.ts';
import { createFakeLocale } from '@streetglow/dev/fakes/phone/fake-locale.ts';
import {
  createFakeLocationProvider,
  type FakeLocationProvider,
} from '@streetglow/dev/fakes/phone/fake-location-provider.ts';
import { createFakeNotifications, type FakeNotifications } from '@streetglow/dev/fakes/phone/fake-notifications.ts';
import { createFakePermissions, type FakePermissions } from '@streetglow/dev/fakes/phone/fake-permissions.ts';
import { createFakeStepCounter, type FakeStepCounter } from '@streetglow/dev/fakes/phone/fake-step-counter.ts';
import type { Platform } from '@streetglow/mobile/platform/platform.ts';
import { BrowserMap } from '../map/BrowserMap.tsx';
import { createBrowserAppleSignIn } from './browser-apple-sign-in.tsx';
import { openBrowserDatabase } from './browser-database.ts';
import { openBrowserFileStore } from './browser-file-store.ts';
import { createBrowserDocumentPicker, createBrowserPhotoPicker } from './browser-pickers.ts';
import { browserSecureStorage } from './browser-secure-storage.ts';
import { createBrowserShareSheet } from './browser-share-sheet.ts';
import type { PhoneStore } from './phone-store.ts';

export type BrowserPlatform = Platform & {
  appLifecycle: FakeAppLifecycle;
  haptics: FakeHaptics;
  location: FakeLocationProvider;
  notifications: FakeNotifications;
  permissions: FakePermissions;
  speech: FakeSpeech;
  stepCounter: FakeStepCounter;
  flushStorage(): Promise<void>;
};

/** Creates the device capabilities of a phone whose state is in `store`. */
export async function createBrowserPlatform(store: PhoneStore): Promise<BrowserPlatform> {
  const launchState = store.getState();
  const clock: Clock = { getTimeMs: () => Date.now() + store.getState().clockOffsetMs };
  const appLifecycle = createFakeAppLifecycle();
  const connectivity = createFakeConnectivity();
  const locale = createFakeLocale({ timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone });
  const permissions = createFakePermissions(launchState.permissions);
  const location = createFakeLocationProvider(clock, permissions);
  const stepCounter = createFakeStepCounter(clock, permissions);
  const [database, fileStore] = await Promise.all([
    openBrowserDatabase(() => store.getState().isStorageFull),
    openBrowserFileStore(connectivity),
  ]);

  function applySettings(): void {
    const { isLocked, isOnline, isLocationServiceEnabled, isBatteryOptimizationEnabled, unitSystem } = store.getState();
    locale.updateSettings({ unitSystem });
    location.setLocationServiceEnabled(isLocationServiceEnabled);
    location.setBatteryOptimizationEnabled(isBatteryOptimizationEnabled);
    connectivity.setOnline(isOnline);
    appLifecycle.setInForeground(!isLocked);
  }

  applySettings();
  stepCounter.setCounterValue(launchState.stepCounterValue);
  store.subscribeToChanges(applySettings);
  permissions.subscribeToChanges(() => store.updateState({ permissions: permissions.getStatuses() }));

  return {
    appleSignIn: createBrowserAppleSignIn(launchState.appleUserId),
    appLifecycle,
    clock,
    connectivity,
    createUuid: () => crypto.randomUUID(),
    database,
    documentPicker: createBrowserDocumentPicker(fileStore),
    fileStore,
    haptics: createFakeHaptics(),
    locale,
    location,
    MapView: BrowserMap,
    notifications: createFakeNotifications(launchState.deviceToken),
    permissions,
    photoPicker: createBrowserPhotoPicker(fileStore),
    secureStorage: browserSecureStorage,
    shareSheet: createBrowserShareSheet(fileStore),
    speech: createFakeSpeech(),
    stepCounter,
    async flushStorage() {
      await Promise.all([database.flushChanges(), fileStore.flushChanges()]);
    },
  };
}
