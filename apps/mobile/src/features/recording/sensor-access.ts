import { SECOND_MS } from '@streetglow/core/clock';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { createSettingsAction, requestPermission, usePermissionStatus } from '../../data/device-hooks.ts';
import { logBackgroundError } from '../../data/errors.ts';
import { useServices, type Services } from '../../data/services.ts';
import type { PermissionName } from '../../platform/permissions.ts';
import type { ButtonProps } from '../../ui/Button.tsx';
import { reconcileSensors } from './recording-sensors.ts';
import type { RecordingWarning, SensorAccess } from './recording-warnings.ts';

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

/** Returns the button that resolves `warning`, or null if the app cannot help. */
export function createRemedyAction(
  services: Services,
  access: SensorAccess,
  { remedy }: RecordingWarning,
): ButtonProps | null {
  if (remedy === null) return null;
  if (remedy === 'locationService') return createSettingsAction(services, 'locationService');
  if (remedy === 'settings' || access[remedy] !== 'undetermined') return createSettingsAction(services);
  return { label: 'Continue', onPress: () => void requestAccess(services, remedy).catch(logBackgroundError) };
}

async function requestAccess(services: Services, name: PermissionName): Promise<void> {
  await requestPermission(services, name);
  await reconcileSensors(services);
}
