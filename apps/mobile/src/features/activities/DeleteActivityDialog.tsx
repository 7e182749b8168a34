import type { Activity } from '@streetglow/api/contracts/activities';
import { useState, type ReactNode } from 'react';
import { useUserServices } from '../../data/services.ts';
import { ConfirmDialog } from '../../ui/ConfirmDialog.tsx';
import { useShowToast } from '../../ui/toast.ts';
import { deleteActivityPosts } from '../posts/activity-posts.ts';
import { PostDeletionChoice } from '../posts/PostDeletionChoice.tsx';
import { deleteActivity } from './activity-actions.ts';
import { ACTIVITY_TYPE_LABELS, getActivityTitle } from './activity-labels.ts';
import { useLocalWrite } from '../../data/use-local-write.ts';

type DeleteActivityDialogProps = {
  activity: Activity;
  isSaved: boolean;
  isVisible: boolean;
  onClose: () => void;
  onDeleted?: () => void;
};

/** Confirms and performs the deletion of a saved activity, or the discarding of a finished one. */
export function DeleteActivityDialog({
  activity,
  isSaved,
  isVisible,
  onClose,
  onDeleted,
}: DeleteActivityDialogProps): ReactNode {
  const services = useUserServices();
  const showToast = useShowToast();
  const { runWrite, errorMessage, clearError } = useLocalWrite();
  const [shouldDeletePosts, setShouldDeletePosts] = useState(false);
  const verb = isSaved ? 'Delete' : 'Discard';
  const message = isSaved
    ? `“${getActivityTitle(activity)}” will be gone for good, on all your phones. Any glow it added fades within a day.`
    : 'Its route and stats will be erased. This can’t be undone.';

  function closeDialog(): void {
    clearError();
    setShouldDeletePosts(false);
    onClose();
  }

  function confirmDeletion(): void {
    if (shouldDeletePosts && !runWrite(() => deleteActivityPosts(services, activity.id))) return;
    if (!runWrite(() => deleteActivity(services, activity.id))) return;
    showToast({ message: `${ACTIVITY_TYPE_LABELS[activity.type]} ${isSaved ? 'deleted' : 'discarded'}` });
    closeDialog();
    onDeleted?.();
  }

  return (
    <ConfirmDialog
      isVisible={isVisible}
      title={`${verb} this ${activity.type}?`}
      message={message}
      confirmLabel={`${verb} ${activity.type}`}
      error={errorMessage}
      onConfirm={confirmDeletion}
      onCancel={closeDialog}
    >
      <PostDeletionChoice
        activityId={activity.id}
        shouldDeletePosts={shouldDeletePosts}
        onChange={setShouldDeletePosts}
      />
    </ConfirmDialog>
  );
}
