import type { Coordinate } from '@streetglow/core/geometry';
import type { Unsubscribe } from './device-state.ts';

export type LocationFix = Coordinate & {
  /** Unix time in whole milliseconds. */
  recordedAt: number;
  /** Always positive: adapters drop fixes without a valid accuracy. */
  accuracyMeters: number;
  speedMetersPerSecond: number | null;
  elevationMeters: number | null;
};

export type LocationProvider = {
  /**
   * Starts updates that continue with the screen off. The entry point passes each batch to `handleLocationUpdate`.
   * Fixes can arrive late, repeated, out of order or cached from before this call. Idempotent.
   */
  startRecordingUpdates(): Promise<void>;
  /** Idempotent. */
  stopRecordingUpdates(): Promise<void>;
  /** Reports foreground positions for the map and the GPS status. Requires the location permission. */
  watchPosition(onFix: (fix: LocationFix) => void, onError: (error: unknown) => void): Unsubscribe;
  /** False when the system-wide location switch is off. */
  isLocationServiceEnabled(): Promise<boolean>;
  /** Opens the page of the system-wide switch on Android. iOS can open only the app's own page. */
  openServiceSettings(): Promise<void>;
  /** True when Android's battery optimization can delay fixes. Always false on iOS. */
  isBatteryOptimizationEnabled(): Promise<boolean>;
};
