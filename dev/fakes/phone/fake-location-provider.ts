import type { Clock } from '@streetglow/core/clock';
import type { Coordinate } from '@streetglow/core/geometry';
import type { LocationFix, LocationProvider } from '@streetglow/mobile/platform/location-provider.ts';
import type { FakePermissions } from './fake-permissions.ts';
import { createListenerSet } from './listener-set.ts';

type RecordingHandler = (fixes: LocationFix[]) => Promise<void> | void;

export type FakeLocationProvider = LocationProvider & {
  /** Registers the background task, normally `(fixes) => handleLocationUpdate(services, fixes)`. */
  setRecordingHandler(handler: RecordingHandler): void;
  isRecordingUpdatesActive(): boolean;
  getWatcherCount(): number;
  /** Passes the last fix to the watchers, and the batch to the recording handler while updates are active. */
  emitFixes(fixes: LocationFix[]): Promise<void>;
  /** Emits one stationary fix at the clock's time. */
  setPosition(position: Coordinate & Partial<LocationFix>): Promise<void>;
  emitWatchError(error: unknown): void;
  setLocationServiceEnabled(isEnabled: boolean): void;
  setBatteryOptimizationEnabled(isEnabled: boolean): void;
};

const PRECISE_ACCURACY_METERS = 5;
const APPROXIMATE_ACCURACY_METERS = 3000;

export function createFakeLocationProvider(clock: Clock, permissions: FakePermissions): FakeLocationProvider {
  const fixListeners = createListenerSet<LocationFix>();
  const errorListeners = createListenerSet<unknown>();
  let recordingHandler: RecordingHandler | null = null;
  let lastFix: LocationFix | null = null;
  let isRecordingUpdatesActive = false;
  let isServiceEnabled = true;
  let isBatteryOptimizationEnabled = false;

  function getAccessError(): Error | null {
    const status = permissions.getStatuses().location;
    if (status === 'denied' || status === 'undetermined') return new Error(`The location permission is ${status}`);
    return isServiceEnabled ? null : new Error('The location service is disabled');
  }

  function applyPermittedAccuracy(fix: LocationFix): LocationFix {
    const isApproximate = permissions.getStatuses().location === 'approximate';
    return isApproximate ? { ...fix, accuracyMeters: APPROXIMATE_ACCURACY_METERS } : fix;
  }

  async function emitFixes(fixes: LocationFix[]): Promise<void> {
    const newestFix = fixes.at(-1);
    if (!newestFix) return;
    lastFix = newestFix;
    if (getAccessError()) return;
    fixListeners.notifyListeners(applyPermittedAccuracy(newestFix));
    if (isRecordingUpdatesActive) await recordingHandler?.(fixes.map(applyPermittedAccuracy));
  }

  return {
    async startRecordingUpdates() {
      const accessError = getAccessError();
      if (accessError) throw accessError;
      isRecordingUpdatesActive = true;
    },
    async stopRecordingUpdates() {
      isRecordingUpdatesActive = false;
    },
    watchPosition(onFix, onError) {
      const removeFixListener = fixListeners.addListener(onFix);
      const removeErrorListener = errorListeners.addListener(onError);
      let isWatching = true;
      // A device reports the first result asynchronously.
      void Promise.resolve().then(() => {
        if (!isWatching) return;
        const accessError = getAccessError();
        if (accessError) onError(accessError);
        else if (lastFix) onFix(applyPermittedAccuracy({ ...lastFix, recordedAt: clock.getTimeMs() }));
      });
      return () => {
        isWatching = false;
        removeFixListener();
        removeErrorListener();
      };
    },
    isLocationServiceEnabled: async () => isServiceEnabled,
    openServiceSettings: () => permissions.openSettings(),
    isBatteryOptimizationEnabled: async () => isBatteryOptimizationEnabled,

    setRecordingHandler(handler) {
      recordingHandler = handler;
    },
    isRecordingUpdatesActive: () => isRecordingUpdatesActive,
    getWatcherCount: fixListeners.getListenerCount,
    emitFixes,
    setPosition: (position) =>
      emitFixes([
        {
          recordedAt: clock.getTimeMs(),
          accuracyMeters: PRECISE_ACCURACY_METERS,
          speedMetersPerSecond: null,
          elevationMeters: null,
          ...position,
        },
      ]),
    emitWatchError: errorListeners.notifyListeners,
    setLocationServiceEnabled(isEnabled) {
      isServiceEnabled = isEnabled;
    },
    setBatteryOptimizationEnabled(isEnabled) {
      isBatteryOptimizationEnabled = isEnabled;
    },
  };
}
