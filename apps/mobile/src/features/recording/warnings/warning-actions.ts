import { createSettingsAction, requestPermission } from '../../../data/device-hooks.ts';
import { logBackgroundError } from '../../../data/errors.ts';
import type { Services } from '../../../data/services.ts';
import type { PermissionName } from '../../../platform/permissions.ts';
import type { ButtonProps } from '../../../ui/Button.tsx';
import { reconcileSensors } from '../recording-sensors.ts';
import type { RecordingWarning, SensorAccess } from './recording-warnings.ts';

/** Returns the button that resolves `warning`, or null if the app cannot help. */
export function createResolutionAction(
  services: Services,
  access: SensorAccess,
  { resolution }: RecordingWarning,
): ButtonProps | null {
  if (resolution === null) return null;
  if (resolution === 'locationService') return createSettingsAction(services, 'locationService');
  if (resolution === 'appSettings' || access[resolution] !== 'undetermined') return createSettingsAction(services);
  return { label: 'Continue', onPress: () => void requestAccess(services, resolution).catch(logBackgroundError) };
}

async function requestAccess(services: Services, name: PermissionName): Promise<void> {
  await requestPermission(services, name);
  await reconcileSensors(services);
}
