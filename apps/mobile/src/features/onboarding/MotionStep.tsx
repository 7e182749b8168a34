import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactNode } from 'react';
import { requestPermission, usePermissionStatus } from '../../data/device-hooks.ts';
import { useServices } from '../../data/services.ts';
import { Artwork } from '../../ui/Artwork.tsx';
import { Badge } from '../../ui/Badge.tsx';
import { PermissionStep } from './PermissionStep.tsx';
import type { StepProps } from './StepLayout.tsx';

const WARNING = {
  title: 'Motion access is off',
  message: 'You can still record, but activities are saved as unverified and add no glow.',
};

export function MotionStep({ onComplete }: StepProps): ReactNode {
  const services = useServices();
  const status = usePermissionStatus('motion');
  const artwork = (
    <Artwork source={require('../../../assets/onboarding-motion.webp')}>
      {status !== 'denied' && <Badge icon={BadgeCheck} tone="success" label="Verified by steps" />}
    </Artwork>
  );
  return (
    <PermissionStep
      artwork={artwork}
      title={'Real steps\nlight the streets'}
      description="Motion access lets us check each activity against your phone’s step counter, so a drive never counts as a run."
      warning={status === 'granted' ? null : WARNING}
      requestAccess={async () => (await requestPermission(services, 'motion')) === 'granted'}
      onComplete={onComplete}
    />
  );
}
