import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { requestPermission, usePermissionStatus } from '../../data/device-hooks.ts';
import { useServices, type Services } from '../../data/services.ts';
import type { PermissionStatus } from '../../platform/permissions.ts';
import { PermissionStep, type PermissionWarning } from './PermissionStep.tsx';
import type { StepProps } from './StepLayout.tsx';

// Both stores require this disclosure before the system prompt.
const DISCLOSURE =
  'We use your location while you record, even with the screen off or the app closed. ' +
  'Trimmed routes add anonymous glow, and friends can see them.';

// Android records through a foreground service, which needs no background permission.
const PROMPT_ADVICE = Platform.select({
  android: 'Choose “Precise” when asked.',
  default: 'Choose “Always” when asked.',
});

async function requestLocationAccess(services: Services): Promise<boolean> {
  const status = await requestPermission(services, 'location');
  if (status !== 'granted' && status !== 'approximate') return false;
  const backgroundStatus = await requestPermission(services, 'backgroundLocation');
  return status === 'granted' && backgroundStatus === 'granted';
}

function getLocationWarning(status?: PermissionStatus, backgroundStatus?: PermissionStatus): PermissionWarning | null {
  if (status === 'approximate') {
    return {
      title: 'Precise location is off',
      message: 'An approximate position can’t measure your distance or draw your route.',
    };
  }
  if (status !== 'granted') {
    return { title: 'Location is off', message: 'You can explore the map, but you can’t record until you allow it.' };
  }
  if (backgroundStatus !== 'granted') {
    return {
      title: 'Location isn’t on “Always”',
      message: 'Recording may stop when you lock the screen or switch apps.',
    };
  }
  return null;
}

export function LocationStep({ onComplete }: StepProps): ReactNode {
  const services = useServices();
  const status = usePermissionStatus('location');
  const backgroundStatus = usePermissionStatus('backgroundLocation');
  return (
    <PermissionStep
      artworkSource={require('../../../assets/onboarding-location.webp')}
      topic="Location"
      title={'Press Start,\npocket your\u00a0phone'}
      description={DISCLOSURE}
      promptAdvice={PROMPT_ADVICE}
      warning={getLocationWarning(status, backgroundStatus)}
      requestAccess={() => requestLocationAccess(services)}
      onComplete={onComplete}
    />
  );
}
