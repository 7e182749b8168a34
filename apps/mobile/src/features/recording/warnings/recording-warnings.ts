import { MAX_POINT_COUNT } from '@streetglow/api/contracts/activities';
import { SECOND_MS } from '@streetglow/core/clock';
import type { PermissionStatus } from '../../../platform/permissions.ts';
import { isSignalLost } from '../gps-status.ts';
import { isPaused, type Recording } from '../recording.ts';

export type SensorAccess = {
  location: PermissionStatus;
  backgroundLocation: PermissionStatus;
  motion: PermissionStatus;
  isLocationServiceEnabled: boolean;
  isBatteryOptimizationEnabled: boolean;
};

export type RecordingWarning = {
  title: string;
  message: string;
  /** A critical warning cannot be dismissed. */
  isCritical: boolean;
  /** The permission to request, the app's settings or the system-wide location switch. */
  resolution: 'location' | 'backgroundLocation' | 'motion' | 'appSettings' | 'locationService' | null;
};

/** Long enough to show the effect of a permission that was refused at Start. */
const PERMISSION_WARNING_DURATION_MS = 20 * SECOND_MS;

const WARNINGS = {
  serviceDisabled: {
    title: 'Location is turned off',
    message: 'Turn on location in your phone’s settings so Streetglow can record your route.',
    isCritical: true,
    resolution: 'locationService',
  },
  undetermined: {
    title: 'Allow location to record',
    message:
      'Streetglow uses your location to record your route, even with the screen off. ' +
      'Trimmed routes light up the map anonymously, and your friends can see them.',
    isCritical: true,
    resolution: 'location',
  },
  denied: {
    title: 'Location access is off',
    message: 'Without it, Streetglow can’t measure your distance or draw your route. Allow location in Settings.',
    isCritical: true,
    resolution: 'appSettings',
  },
  approximate: {
    title: 'Precise location is off',
    message: 'An approximate position can’t measure your distance. Turn on precise location in Settings.',
    isCritical: true,
    resolution: 'appSettings',
  },
  backgroundLocation: {
    title: 'Recording may stop when locked',
    message: 'Set location access to “Always” to keep recording when you lock the screen or switch apps.',
    isCritical: false,
    resolution: 'backgroundLocation',
  },
  motion: {
    title: 'Motion access is off',
    message: 'Without your step count, activities are saved as unverified and add no glow to the map.',
    isCritical: false,
    resolution: 'motion',
  },
  storageFull: {
    title: 'Your phone’s storage is full',
    message:
      'Recording continues, but the newest part is lost if Streetglow closes. ' +
      'Free up some space and it’s saved automatically.',
    isCritical: true,
    resolution: null,
  },
  pointLimit: {
    title: 'Maximum length reached',
    message: 'This activity can’t get any longer. Finish it and start a new one to keep recording.',
    isCritical: true,
    resolution: null,
  },
  interrupted: {
    title: 'Recording was interrupted',
    message: 'Streetglow was closed for a while. Everything up to then is safe: resume to carry on, or finish here.',
    isCritical: false,
    resolution: null,
  },
  signalLost: {
    title: 'No GPS signal',
    message: 'Your time keeps running. When the signal returns, the missing stretch counts as a straight line.',
    isCritical: true,
    resolution: null,
  },
  batteryOptimization: {
    title: 'Battery saving may cause gaps',
    message:
      'Part of this route had no GPS. Your phone may be limiting Streetglow to save power: ' +
      'set its battery use to “Unrestricted” in Settings.',
    isCritical: false,
    resolution: 'appSettings',
  },
} satisfies Record<string, RecordingWarning>;

/** Returns the reason why no usable fix can arrive, or null. */
export function findLocationBlocker(access: SensorAccess): RecordingWarning | null {
  if (!access.isLocationServiceEnabled) return WARNINGS.serviceDisabled;
  return access.location === 'granted' ? null : WARNINGS[access.location];
}

/** Returns the missing permissions that do not prevent recording. */
export function listPermissionWarnings(access: SensorAccess): RecordingWarning[] {
  const names = ['backgroundLocation', 'motion'] as const;
  return names.filter((name) => access[name] !== 'granted').map((name) => WARNINGS[name]);
}

/** Returns the warnings in order of decreasing severity. */
export function listRecordingWarnings(recording: Recording, access: SensorAccess, nowMs: number): RecordingWarning[] {
  const warnings: RecordingWarning[] = [];
  const locationBlocker = findLocationBlocker(access);
  if (locationBlocker) warnings.push(locationBlocker);
  if (recording.writeFailedAt !== null) warnings.push(WARNINGS.storageFull);
  if (recording.track.points.length >= MAX_POINT_COUNT) warnings.push(WARNINGS.pointLimit);
  if (recording.pauseReason === 'interrupted') warnings.push(WARNINGS.interrupted);
  if (!isPaused(recording) && isSignalLost(recording, nowMs)) warnings.push(WARNINGS.signalLost);
  if (recording.track.getLine().hasSignalGap) {
    if (access.isBatteryOptimizationEnabled) warnings.push(WARNINGS.batteryOptimization);
    if (access.backgroundLocation !== 'granted') warnings.push(WARNINGS.backgroundLocation);
  }
  if (nowMs - recording.startedAt < PERMISSION_WARNING_DURATION_MS) warnings.push(...listPermissionWarnings(access));
  return warnings;
}
