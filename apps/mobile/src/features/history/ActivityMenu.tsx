import type { Activity } from '@streetglow/api/contracts/activities';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { ActionSheet } from '../../ui/ActionSheet.tsx';
import { getActivityTitle } from '../activities/activity-labels.ts';
import { DeleteActivityDialog } from '../activities/DeleteActivityDialog.tsx';
import { TitleSheet } from '../activities/TitleSheet.tsx';

type ActivityMenuProps = { activity: Activity; isVisible: boolean; onClose: () => void };

/** The menu of a row, with the dialogs that it opens. It must stay mounted after `onClose`. */
export function ActivityMenu({ activity, isVisible, onClose }: ActivityMenuProps): ReactNode {
  const [dialog, setDialog] = useState<'title' | 'delete' | null>(null);
  const closeDialog = (): void => setDialog(null);
  return (
    <>
      <ActionSheet
        isVisible={isVisible}
        title={getActivityTitle(activity)}
        onClose={onClose}
        actions={[
          { label: 'Edit title', icon: Pencil, onPress: () => setDialog('title') },
          { label: 'Delete activity', icon: Trash, isDestructive: true, onPress: () => setDialog('delete') },
        ]}
      />
      <TitleSheet activity={activity} isVisible={dialog === 'title'} onClose={closeDialog} />
      <DeleteActivityDialog activity={activity} isSaved isVisible={dialog === 'delete'} onClose={closeDialog} />
    </>
  );
}
