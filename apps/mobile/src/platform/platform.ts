import type { Clock } from '@streetglow/core/clock';
import type { AppleSignIn } from './apple-sign-in.ts';
import type { AppLifecycle, Connectivity, DeviceLocale } from './device-state.ts';
import type { Haptics, Speech } from './feedback.ts';
import type { DocumentPicker, FileStore, PhotoPicker, ShareSheet } from './files.ts';
import type { LocalDatabase } from './local-database.ts';
import type { LocationProvider } from './location-provider.ts';
import type { MapComponent } from './map.ts';
import type { Notifications } from './notifications.ts';
import type { Permissions } from './permissions.ts';
import type { SecureStorage } from './secure-storage.ts';
import type { StepCounter } from './step-counter.ts';

/** Every device capability that the app uses. The entry point supplies the adapters. */
export type Platform = {
  /** Null on Android. */
  appleSignIn: AppleSignIn | null;
  appLifecycle: AppLifecycle;
  clock: Clock;
  connectivity: Connectivity;
  createUuid: () => string;
  database: LocalDatabase;
  documentPicker: DocumentPicker;
  fileStore: FileStore;
  haptics: Haptics;
  locale: DeviceLocale;
  location: LocationProvider;
  MapView: MapComponent;
  notifications: Notifications;
  permissions: Permissions;
  photoPicker: PhotoPicker;
  secureStorage: SecureStorage;
  shareSheet: ShareSheet;
  speech: Speech;
  stepCounter: StepCounter;
};
