import type { UserSummary } from '@streetglow/api/contracts/profiles';
import type { ReactNode } from 'react';
import { ConfirmDialog } from '../../ui/ConfirmDialog.tsx';
import { getRelationshipErrorMessage, useRelationshipAction } from './relationship-changes.ts';

type RemoveFriendDialogProps = { user: UserSummary; isVisible: boolean; onClose: () => void };

export function RemoveFriendDialog({ user, isVisible, onClose }: RemoveFriendDialogProps): ReactNode {
  const removeFriend = useRelationshipAction('removeFriend', { onSuccess: onClose });

  function cancelDialog(): void {
    removeFriend.reset();
    onClose();
  }

  return (
    <ConfirmDialog
      isVisible={isVisible}
      title={`Remove ${user.displayName}?`}
      message="You’ll stop seeing each other’s routes, friends-only pins and live location. Your messages stay."
      confirmLabel="Remove"
      isPending={removeFriend.isPending}
      error={removeFriend.error && getRelationshipErrorMessage(removeFriend.error)}
      onConfirm={() => removeFriend.mutate(user.id)}
      onCancel={cancelDialog}
    />
  );
}
