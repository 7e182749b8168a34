import type { UserSummary } from '@streetglow/api/contracts/profiles';
import type { ReactNode } from 'react';
import { ConfirmDialog } from '../../ui/ConfirmDialog.tsx';
import { useShowToast } from '../../ui/toast.ts';
import { getRelationshipErrorMessage, useRelationshipAction } from './relationship-changes.ts';

const DIALOGS = {
  removeFriend: {
    verb: 'Remove',
    toastPrefix: 'Removed',
    message: 'You’ll stop seeing each other’s routes, friends-only pins and live location. Your messages stay.',
  },
  blockUser: {
    verb: 'Block',
    toastPrefix: 'Blocked',
    message:
      'You won’t see each other’s profile, pins, routes or messages, and any friendship ends. We won’t tell them.',
  },
};

type RelationshipDialogProps = {
  action: keyof typeof DIALOGS;
  user: UserSummary;
  isVisible: boolean;
  onClose: () => void;
  onSuccess?: () => void;
};

/** Confirms and runs one of the actions that end a friendship. */
export function RelationshipDialog({
  action,
  user,
  isVisible,
  onClose,
  onSuccess,
}: RelationshipDialogProps): ReactNode {
  const { verb, toastPrefix, message } = DIALOGS[action];
  const showToast = useShowToast();
  const mutation = useRelationshipAction(action, {
    onSuccess() {
      onClose();
      onSuccess?.();
      showToast({ message: `${toastPrefix} ${user.displayName}` });
    },
  });

  function cancelDialog(): void {
    mutation.reset();
    onClose();
  }

  return (
    <ConfirmDialog
      isVisible={isVisible}
      title={`${verb} ${user.displayName}?`}
      message={message}
      confirmLabel={verb}
      isPending={mutation.isPending}
      error={mutation.error && getRelationshipErrorMessage(mutation.error)}
      onConfirm={() => mutation.mutate(user.id)}
      onCancel={cancelDialog}
    />
  );
}
