import { SECOND_MS } from '@streetglow/core/clock';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { usePermissionStatus } from '../../../data/device-hooks.ts';
import { useServices } from '../../../data/services.ts';
import type { SensorAccess } from './recording-warnings.ts';

/** Android's quick settings change the location switch while the app stays in the foreground. */
const POLL_INTERVAL_MS = 2 * SECOND_MS;

/** Null until the first read. */
export function useSensorAccess(): SensorAccess | null {
  const provider = useServices().platform.location;
  const location = usePermissionStatus('location');
  const backgroundLocation = usePermissionStatus('backgroundLocation');
  const motion = usePermissionStatus('motion');
  const { data: settings } = useQuery({
    queryKey: ['locationSettings'],
    queryFn: async () => ({
      isLocationServiceEnabled: await provider.isLocationServiceEnabled(),
      isBatteryOptimizationEnabled: await provider.isBatteryOptimizationEnabled(),
    }),
    enabled: useIsFocused(),
    refetchInterval: POLL_INTERVAL_MS,
    // A failed read must not prevent recording.
    initialData: { isLocationServiceEnabled: true, isBatteryOptimizationEnabled: false },
  });
  if (!location || !backgroundLocation || !motion) return null;
  return { location, backgroundLocation, motion, ...settings };
}
