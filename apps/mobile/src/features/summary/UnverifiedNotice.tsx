import type { Activity } from '@streetglow/api/contracts/activities';
import type { UnverifiedReason } from '@streetglow/core/activity';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { createSettingsAction, requestPermission, usePermissionStatus } from '../../data/device-hooks.ts';
import { logBackgroundError } from '../../data/errors.ts';
import { useUserServices } from '../../data/services.ts';
import type { ButtonProps } from '../../ui/Button.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { describeUnverifiedReason } from './verification-text.ts';

export function UnverifiedNotice({ activity, reason }: { activity: Activity; reason: UnverifiedReason }): ReactNode {
  const motionAccessAction = useMotionAccessAction();
  const { title, message } = describeUnverifiedReason(reason, activity);
  const action = reason === 'missing_steps' && activity.source === 'recorded' ? motionAccessAction : undefined;
  const advice = action ? ' Allow motion access to verify the next one.' : '';
  return (
    <Notice
      icon={Info}
      tone="warning"
      title={title}
      message={`${message} It still counts in your history, but adds no glow.${advice}`}
      action={action}
    />
  );
}

function useMotionAccessAction(): ButtonProps | undefined {
  const services = useUserServices();
  const status = usePermissionStatus('motion');
  if (status === 'undetermined') {
    return {
      label: 'Allow motion access',
      onPress: () => void requestPermission(services, 'motion').catch(logBackgroundError),
    };
  }
  return status === 'denied' ? createSettingsAction(services) : undefined;
}
