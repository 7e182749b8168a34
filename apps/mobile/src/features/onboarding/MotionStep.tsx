import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactNode } from 'react';
import { requestPermission, usePermissionStatus } from '../../data/device-hooks.ts';
import { useServices } from '../../data/services.ts';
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
  return (
    <PermissionStep
      artworkSource={require('../../../assets/onboarding-motion.webp')}
      artworkOverlay={<Badge icon={BadgeCheck} tone="success" label="Verified by steps" />}
      topic="Motion"
      title={'Real steps\nlight the streets'}
      description="We check each activity against your phone’s step counter, so a drive never counts as a run."
      warning={status === 'granted' ? null : WARNING}
      requestAccess={async () => (await requestPermission(services, 'motion')) === 'granted'}
      onComplete={onComplete}
    />
  );
}
