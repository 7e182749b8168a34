import { getProductionServices, loadProductionEntry } from '../../../test/native/production-entry.ts';
import { beforeEach, expect, it, jest } from '@jest/globals';
import { offsetCoordinate } from '@streetglow/core/geometry';
import { runBackgroundTask } from '../../../test/native/background-tasks.ts';
import { createLocationObject } from '../../../test/native/expo-responses.ts';
import * as SecureStore from '../../../test/native/expo-secure-store-mock.ts';
import { openDatabaseSync } from '../../../test/native/expo-sqlite-mock.ts';
import { signInTestAccount, TEST_API_URL } from '../../../test/test-account.ts';
import { createServices } from '../../create-services.ts';
import { startRecording } from '../../features/recording/recording-actions.ts';
import { readRecording } from '../../features/recording/recording-storage.ts';
import { computeRecordingMetrics } from '../../features/recording/recording-metrics.ts';
import { createNativePlatform } from './create-native-platform.ts';

jest.mock('../../route-context.ts', () => ({}));

const WALKING_SPEED_METERS_PER_SECOND = 1.5;
const BATCH_SECONDS = 5;

const openDatabaseAfterRelaunch = jest.fn<typeof openDatabaseSync>();

beforeEach(() => {
  jest.useFakeTimers();
  SecureStore.items.clear();
  openDatabaseAfterRelaunch.mockReturnValue(openDatabaseSync());
});

/** Evaluates the entry with new module state, in the background and with no component mounted. */
function launchHeadless(apiUrl?: string) {
  jest.resetModules();
  jest.doMock('expo-secure-store', () => SecureStore);
  jest.doMock('expo-sqlite', () => ({ openDatabaseSync: openDatabaseAfterRelaunch }));
  jest.requireActual<typeof import('react-native')>('react-native').AppState.currentState = 'background';
  loadProductionEntry(apiUrl);
}

/** Starts a walk in a process that shares only its database and keychain with the next launch. */
async function startWalk() {
  openDatabaseSync.mockReturnValueOnce(openDatabaseAfterRelaunch());
  const services = await signInTestAccount(createServices({ platform: createNativePlatform(), apiUrl: TEST_API_URL }));
  await startRecording(services, 'walk');
  return services;
}

async function deliverWalkLocations(durationSeconds: number) {
  const startedAt = Date.now();
  const locations = Array.from({ length: durationSeconds + 1 }, (_, second) => {
    const { lat, lon } = offsetCoordinate({ lat: 52.52, lon: 13.4 }, 0, second * WALKING_SPEED_METERS_PER_SECOND);
    const coords = { latitude: lat, longitude: lon, speed: WALKING_SPEED_METERS_PER_SECOND };
    return createLocationObject(coords, startedAt + second * 1000);
  });
  for (let index = 0; index < locations.length; index += BATCH_SECONDS) {
    const batch = locations.slice(index, index + BATCH_SECONDS);
    jest.setSystemTime(batch.at(-1)!.timestamp);
    await runBackgroundTask('record-location', { data: { locations: batch } });
  }
}

it('acceptance 3: distance and time include ten minutes that only the background task received', async () => {
  const services = await startWalk();
  launchHeadless();

  await deliverWalkLocations(600);

  expect(computeRecordingMetrics(readRecording(services)!, Date.now())).toMatchObject({
    distanceMeters: expect.closeTo(900, 0),
    elapsedSeconds: 600,
    movingSeconds: 600,
  });
});

it('stores the next batch after the database failed to open', async () => {
  const services = await startWalk();
  launchHeadless();
  openDatabaseAfterRelaunch.mockImplementationOnce(() => {
    throw new Error('database or disk is full');
  });
  await expect(deliverWalkLocations(0)).rejects.toThrow('disk is full');

  await deliverWalkLocations(4);

  expect(readRecording(services)?.track.points).toHaveLength(5);
});

it('processes the upload queue in the scheduled task', async () => {
  launchHeadless();
  await runBackgroundTask('record-location', { data: { locations: [] } });
  const processUploads = jest.spyOn(getProductionServices().uploadQueue, 'processUploads');

  await runBackgroundTask('process-uploads');

  expect(processUploads).toHaveBeenCalledTimes(1);
});

it('detects a reconnection that the suspended process missed before it processes the upload queue', async () => {
  launchHeadless();
  await runBackgroundTask('process-uploads');
  const { platform, uploadQueue } = getProductionServices();
  const onlineStates: boolean[] = [];
  jest.spyOn(uploadQueue, 'processUploads').mockImplementation(async () => {
    onlineStates.push(platform.connectivity.isOnline());
  });
  const Network = jest.requireMock<typeof import('expo-network')>('expo-network');
  jest.mocked(Network.getNetworkStateAsync).mockResolvedValue({ isConnected: true });

  await runBackgroundTask('process-uploads');

  expect(onlineStates).toEqual([true]);
});

it('throws at launch without a server address', () => {
  expect(() => launchHeadless('')).toThrow('EXPO_PUBLIC_API_URL must be set');
});
