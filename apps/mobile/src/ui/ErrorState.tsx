import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactNode } from 'react';
import { EmptyState } from './EmptyState.tsx';
import { useAnnouncement } from './use-announcement.ts';

type ErrorStateProps = { title: string; message: string; onRetry: () => void; isRetrying?: boolean; icon?: LucideIcon };

export function ErrorState({ title, message, onRetry, isRetrying, icon = CloudAlert }: ErrorStateProps): ReactNode {
  useAnnouncement(title);
  return (
    <EmptyState
      icon={icon}
      iconColor="warning"
      title={title}
      message={message}
      action={{ label: 'Retry', onPress: onRetry, isPending: isRetrying }}
    />
  );
}
