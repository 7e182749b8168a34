import type { UserSummary } from '@streetglow/api/contracts/profiles';
import type { ReactNode } from 'react';
import { ConfirmDialog } from '../../ui/ConfirmDialog.tsx';
import { useShowToast } from '../../ui/toast.ts';
import { getRelationshipErrorMessage, useRelationshipAction } from './relationship-changes.ts';

type BlockDialogProps = { user: UserSummary; isVisible: boolean; onClose: () => void; onBlocked?: () => void };

export function BlockDialog({ user, isVisible, onClose, onBlocked }: BlockDialogProps): ReactNode {
  const showToast = useShowToast();
  const blockUser = useRelationshipAction('blockUser', {
    onSuccess() {
      onClose();
      onBlocked?.();
      showToast({ message: `Blocked ${user.displayName}` });
    },
  });

  function cancelDialog(): void {
    blockUser.reset();
    onClose();
  }

  return (
    <ConfirmDialog
      isVisible={isVisible}
      title={`Block ${user.displayName}?`}
      message="You won’t see each other’s profile, pins, routes or messages, and any friendship ends. We won’t tell them."
      confirmLabel="Block"
      isPending={blockUser.isPending}
      error={blockUser.error && getRelationshipErrorMessage(blockUser.error)}
      onConfirm={() => blockUser.mutate(user.id)}
      onCancel={cancelDialog}
    />
  );
}
