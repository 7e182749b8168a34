import * as Battery from 'expo-battery';
import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';
import { colors } from '../../ui/tokens.ts';
import type { Unsubscribe } from '../device-state.ts';
import type { LocationFix, LocationProvider } from '../location-provider.ts';
import { appLifecycle } from './app-lifecycle.ts';
import { convertLocationsToFixes } from './location-fixes.ts';

export const LOCATION_TASK_NAME = 'record-location';

// On Android, every lower accuracy implies at least 25 m between fixes.
const FIX_OPTIONS = { accuracy: Location.Accuracy.BestForNavigation, distanceInterval: 0, timeInterval: 1000 };

// Android delivers each background batch as a job, and jobs have a quota.
const ANDROID_BATCH_INTERVAL_MS = 5000;

async function startRecordingUpdates(): Promise<void> {
  // Android rejects a start from the background. After a headless relaunch the system has already restored the task.
  if (!appLifecycle.isInForeground() && (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME))) return;
  await Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, {
    ...FIX_OPTIONS,
    activityType: Location.ActivityType.Fitness,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    deferredUpdatesInterval: Platform.OS === 'android' ? ANDROID_BATCH_INTERVAL_MS : 0,
    foregroundService: {
      notificationTitle: 'Activity in progress',
      notificationBody: 'Streetglow uses your location until you finish.',
      notificationColor: colors.accent,
      killServiceOnDestroy: false,
    },
  });
}

async function stopRecordingUpdates(): Promise<void> {
  // Stopping an unregistered task throws.
  if (!(await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME))) return;
  await Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME);
}

function watchPosition(onFix: (fix: LocationFix) => void, onError: (error: unknown) => void): Unsubscribe {
  let isSubscribed = true;
  const pendingSubscription = Location.watchPositionAsync(
    { ...FIX_OPTIONS, mayShowUserSettingsDialog: false },
    (location) => {
      const [fix] = convertLocationsToFixes([location]);
      if (fix && isSubscribed) onFix(fix);
    },
    (reason) => onError(new Error(`watchPositionAsync failed: ${reason}`)),
  ).catch(onError);

  return () => {
    isSubscribed = false;
    void pendingSubscription.then((subscription) => subscription?.remove());
  };
}

function openServiceSettings(): Promise<void> {
  return Platform.OS === 'android'
    ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
    : Linking.openSettings();
}

export const locationProvider: LocationProvider = {
  startRecordingUpdates,
  stopRecordingUpdates,
  watchPosition,
  openServiceSettings,
  isLocationServiceEnabled: () => Location.hasServicesEnabledAsync(),
  isBatteryOptimizationEnabled: () => Battery.isBatteryOptimizationEnabledAsync(),
};
