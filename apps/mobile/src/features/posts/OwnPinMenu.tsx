import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useUserServices } from '../../data/services.ts';
import { useLocalWrite } from '../../data/use-local-write.ts';
import { ActionSheet } from '../../ui/ActionSheet.tsx';
import { ConfirmDialog } from '../../ui/ConfirmDialog.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { useShowToast } from '../../ui/toast.ts';
import { openComposer } from './composer/open-composer.ts';
import type { PostDraft } from './post-draft.ts';
import { enqueuePostDeletion } from './post-uploads.ts';

export function OwnPinMenu({ draft, onDeleted }: { draft: PostDraft; onDeleted: () => void }): ReactNode {
  const services = useUserServices();
  const showToast = useShowToast();
  const { runWrite, errorMessage } = useLocalWrite();
  const [visibleSheet, setVisibleSheet] = useState<'menu' | 'deletion' | null>(null);
  const closeSheet = (): void => setVisibleSheet(null);

  function deletePin(): void {
    if (!runWrite(() => enqueuePostDeletion(services, draft))) return;
    const isStillShared = !draft.isNew && !services.platform.connectivity.isOnline();
    showToast({ message: isStillShared ? 'It disappears for others once you’re online' : 'Pin deleted' });
    closeSheet();
    onDeleted();
  }

  return (
    <>
      <IconButton icon={Ellipsis} label="More options" onPress={() => setVisibleSheet('menu')} />
      <ActionSheet
        isVisible={visibleSheet === 'menu'}
        title="Your pin"
        actions={[
          { label: 'Edit pin', icon: Pencil, onPress: () => openComposer(services, draft) },
          { label: 'Delete pin', icon: Trash, isDestructive: true, onPress: () => setVisibleSheet('deletion') },
        ]}
        onClose={closeSheet}
      />
      <ConfirmDialog
        isVisible={visibleSheet === 'deletion'}
        title="Delete this pin?"
        message="It disappears from the map for everyone. This can’t be undone."
        confirmLabel="Delete pin"
        error={errorMessage}
        onConfirm={deletePin}
        onCancel={closeSheet}
      />
    </>
  );
}
