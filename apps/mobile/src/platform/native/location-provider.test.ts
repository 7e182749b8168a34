import { beforeEach, expect, it, jest } from '@jest/globals';
import * as ExpoLocation from 'expo-location';
import { Linking, Platform } from 'react-native';
import { setAppState } from '../../../test/native/app-state.ts';
import { createLocationObject } from '../../../test/native/expo-responses.ts';
import { flushPromises } from '../../../test/native/flush-promises.ts';
import { locationProvider } from './location-provider.ts';

jest.mock('expo-location');
const Location = jest.mocked(ExpoLocation);

beforeEach(() => {
  jest.clearAllMocks();
  setAppState('active');
  Location.hasStartedLocationUpdatesAsync.mockResolvedValue(false);
  Location.watchPositionAsync.mockResolvedValue({ remove: jest.fn() });
});

it('records every fix at the best accuracy, without automatic pauses, in a service that outlives the activity', async () => {
  await locationProvider.startRecordingUpdates();

  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith('record-location', {
    accuracy: Location.Accuracy.BestForNavigation,
    activityType: Location.ActivityType.Fitness,
    distanceInterval: 0,
    timeInterval: 1000,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    deferredUpdatesInterval: Platform.select({ ios: 0, android: 5000 }),
    foregroundService: expect.objectContaining({ killServiceOnDestroy: false }),
  });
});

it('does not restart a registered task from the background', async () => {
  Location.hasStartedLocationUpdatesAsync.mockResolvedValue(true);
  setAppState('background');

  await locationProvider.startRecordingUpdates();

  expect(Location.startLocationUpdatesAsync).not.toHaveBeenCalled();
});

it('restarts a registered task in the foreground, because its service may have stopped', async () => {
  Location.hasStartedLocationUpdatesAsync.mockResolvedValue(true);

  await locationProvider.startRecordingUpdates();

  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledTimes(1);
});

it('stops a registered task', async () => {
  Location.hasStartedLocationUpdatesAsync.mockResolvedValue(true);

  await locationProvider.stopRecordingUpdates();

  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledWith('record-location');
});

it('does not stop an unregistered task', async () => {
  await locationProvider.stopRecordingUpdates();

  expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
});

it('reports a watched position as a fix', () => {
  const onFix = jest.fn();
  locationProvider.watchPosition(onFix, jest.fn());
  const [, emitLocation] = Location.watchPositionAsync.mock.lastCall!;

  emitLocation(createLocationObject());

  expect(onFix).toHaveBeenCalledWith(expect.objectContaining({ lat: 52.52, lon: 13.4 }));
});

it('removes a watch that is unsubscribed before it has started', async () => {
  const remove = jest.fn();
  Location.watchPositionAsync.mockResolvedValue({ remove });
  const unsubscribe = locationProvider.watchPosition(jest.fn(), jest.fn());

  unsubscribe();
  await flushPromises();

  expect(remove).toHaveBeenCalledTimes(1);
});

it('reports a watch that fails to start', async () => {
  const onError = jest.fn();
  Location.watchPositionAsync.mockRejectedValue(new Error('Not authorized'));

  locationProvider.watchPosition(jest.fn(), onError);
  await flushPromises();

  expect(onError).toHaveBeenCalledWith(new Error('Not authorized'));
});

it("opens the location settings on Android and the app's settings on iOS", async () => {
  await locationProvider.openServiceSettings();

  expect({
    intents: jest.mocked(Linking).sendIntent.mock.calls.flat(),
    appSettingsCount: jest.mocked(Linking).openSettings.mock.calls.length,
  }).toEqual(
    Platform.select({
      ios: { intents: [], appSettingsCount: 1 },
      android: { intents: ['android.settings.LOCATION_SOURCE_SETTINGS'], appSettingsCount: 0 },
    }),
  );
});
