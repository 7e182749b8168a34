import type { SignInResult } from '@streetglow/api/contracts/auth';
import type { Coordinate } from '@streetglow/core/geometry';
import type { PermissionStatuses } from '@streetglow/dev/fakes/phone/fake-permissions.ts';
import type { Movement } from '@streetglow/dev/simulation/movement.ts';
import type { HapticPattern } from '@streetglow/mobile/platform/feedback.ts';
import type { MapCircle, MapPolyline, MapRegion } from '@streetglow/mobile/platform/map.ts';
import type { PermissionName, PermissionStatus } from '@streetglow/mobile/platform/permissions.ts';

export type PhoneSettings = {
  movement: Movement | 'stand';
  /** Simulated seconds per real second. */
  timeScale: number;
  isOnline: boolean;
  isLocked: boolean;
  hasGpsSignal: boolean;
  isLocationServiceEnabled: boolean;
  isBatteryOptimizationEnabled: boolean;
  /** While true, every write to the app's database throws. */
  isStorageFull: boolean;
  unitSystem: 'metric' | 'imperial';
};

/** The device state that survives a relaunch, apart from the app's own storage. */
export type PhoneState = PhoneSettings & {
  permissions: PermissionStatuses;
  position: Coordinate;
  /** How far simulated time has moved the phone's clock ahead of the server's. */
  clockOffsetMs: number;
  stepCounterValue: number;
  deviceToken: string;
  appleUserId: string;
};

export type PhoneSnapshot = PhoneState & {
  isRecordingUpdatesActive: boolean;
  spokenTexts: string[];
  hapticPatterns: HapticPattern[];
  settingsOpenCount: number;
};

export type MapSnapshot = {
  region: MapRegion;
  circles: readonly MapCircle[];
  polylines: readonly MapPolyline[];
};

/** The interface through which the panel and the browser tests operate the simulated phone. */
export type PhoneControls = {
  getSnapshot(): PhoneSnapshot;
  updateSettings(changes: Partial<PhoneSettings>): void;
  /** Leaves the app, changes the permission in the system settings and returns. */
  setPermission(name: PermissionName, status: PermissionStatus): void;
  setPromptResponse(name: PermissionName, status: PermissionStatus): void;
  setPosition(position: Coordinate): Promise<void>;
  /** Covers the whole route at once, and advances the clock by the time that the movement takes. */
  moveAlongRoute(route: Coordinate[], movement: Movement): Promise<void>;
  /** Advances the clock at once, with one stationary fix for each second. */
  standStill(durationMs: number): Promise<void>;
  /** Advances the clock at once, without fixes. */
  advanceTime(durationMs: number): void;
  resetClock(): void;
  tapNotification(routingData: unknown): void;
  /** Null while the current screen has no loaded map. */
  getMapSnapshot(): MapSnapshot | null;
  /** Converts a coordinate on the current screen's map to viewport pixels. */
  projectCoordinate(coordinate: Coordinate): { x: number; y: number } | null;
  areMapsIdle(): boolean;
  /** Resolves once every write so far would survive a relaunch. */
  flushStorage(): Promise<void>;
};

/** Applies to the first launch only. */
export type PhoneSetup = { state?: Partial<PhoneState>; signInResult?: SignInResult };

declare global {
  /** Set by a browser test before the page loads. */
  var phoneSetup: PhoneSetup | undefined;
  /** Set in the phone's document once the app has launched. */
  var phoneControls: PhoneControls | undefined;
}
