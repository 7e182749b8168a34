import { SECOND_MS } from '@streetglow/core/clock';
import type { Coordinate } from '@streetglow/core/geometry';
import { requestPermission } from '../../data/device-hooks.ts';
import type { Services } from '../../data/services.ts';
import type { LocationFix } from '../../platform/location-provider.ts';

export type LocateResult = { status: 'located'; position: Coordinate } | { status: 'notPermitted' | 'unavailable' };

// A zone around an inaccurate or cached fix could leave the real address outside it.
const MAX_ACCURACY_METERS = 100;
const MAX_FIX_AGE_MS = 60 * SECOND_MS;
const TIMEOUT_MS = 15 * SECOND_MS;

/** Requests the location permission and waits for a recent, accurate fix. */
export async function locateDevice(services: Services): Promise<LocateResult> {
  const { location, clock } = services.platform;
  if ((await requestPermission(services, 'location')) !== 'granted') return { status: 'notPermitted' };

  const { promise, resolve } = Promise.withResolvers<LocateResult>();
  const reportUnavailable = (): void => resolve({ status: 'unavailable' });

  function handleFix({ lat, lon, accuracyMeters, recordedAt }: LocationFix): void {
    const isRecent = clock.getTimeMs() - recordedAt <= MAX_FIX_AGE_MS;
    if (isRecent && accuracyMeters <= MAX_ACCURACY_METERS) resolve({ status: 'located', position: { lat, lon } });
  }

  const stopWatching = location.watchPosition(handleFix, reportUnavailable);
  const timer = setTimeout(reportUnavailable, TIMEOUT_MS);
  const result = await promise;
  clearTimeout(timer);
  stopWatching();
  return result;
}
