import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactNode } from 'react';
import { getErrorCode } from '../../data/errors.ts';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { navigateBack } from '../../ui/navigate-back.ts';

/** BAD_REQUEST answers a link whose user id is malformed. */
export function isUserUnavailableError(error: Error | null): boolean {
  return ['NOT_FOUND', 'BAD_REQUEST'].includes(getErrorCode(error));
}

export function UserUnavailable(): ReactNode {
  return (
    <EmptyState
      icon={UserRoundX}
      iconColor="textSecondary"
      title="Account not available"
      message="You can’t see or message this person."
      action={{ label: 'Go back', onPress: navigateBack }}
    />
  );
}
