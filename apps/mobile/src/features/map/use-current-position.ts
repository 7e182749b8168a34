import { MINUTE_MS } from '@streetglow/core/clock';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useIsInForeground, usePermissionStatus } from '../../data/device-hooks.ts';
import { useServices } from '../../data/services.ts';
import type { LocationFix } from '../../platform/location-provider.ts';
import type { PermissionStatus } from '../../platform/permissions.ts';

export type CurrentPosition = {
  /** The last fix, which can be old. Null before the first one and without the permission. */
  position: LocationFix | null;
  /** True from a provider error until the next fix. */
  hasError: boolean;
};

const NO_POSITION: CurrentPosition = { position: null, hasError: false };

const MAX_RECENT_FIX_AGE_MS = 2 * MINUTE_MS;

/** The first fix of a watch can be cached from before a journey. */
export function isRecentFix(fix: LocationFix, nowMs: number): boolean {
  return nowMs - fix.recordedAt <= MAX_RECENT_FIX_AGE_MS;
}

export function isLocationPermitted(status: PermissionStatus | undefined): boolean {
  return status === 'granted' || status === 'approximate';
}

/** Watches the position while the route is focused and the app is in the foreground. It never shows a prompt. */
export function useCurrentPosition({ isEnabled = true }: { isEnabled?: boolean } = {}): CurrentPosition {
  const { location } = useServices().platform;
  const [currentPosition, setCurrentPosition] = useState(NO_POSITION);
  const isPermitted = isLocationPermitted(usePermissionStatus('location'));
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const shouldWatch = isEnabled && isPermitted && isFocused && isInForeground;

  useEffect(() => {
    if (!shouldWatch) return undefined;
    return location.watchPosition(
      (position) => setCurrentPosition({ position, hasError: false }),
      () => setCurrentPosition(({ position }) => ({ position, hasError: true })),
    );
  }, [location, shouldWatch]);

  return isPermitted ? currentPosition : NO_POSITION;
}
