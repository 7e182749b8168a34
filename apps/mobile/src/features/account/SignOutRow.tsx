import { useMutation } from '@tanstack/react-query';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactNode } from 'react';
import { useLocalData } from '../../data/local-data.ts';
import { useUserServices } from '../../data/services.ts';
import { endSession } from '../../data/session.ts';
import { countUploads } from '../../data/uploads.ts';
import { LOCAL_WRITE_ERROR_MESSAGE } from '../../data/use-local-write.ts';
import { ConfirmDialog } from '../../ui/ConfirmDialog.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { finishRecording } from '../recording/finish-recording.ts';
import { useIsRecording } from '../recording/recording-state.ts';

export function SignOutRow(): ReactNode {
  const services = useUserServices();
  const isRecording = useIsRecording();
  const unsyncedCount = useLocalData('uploads', countUploads);
  const [isConfirming, setIsConfirming] = useState(false);
  const signOut = useMutation({
    async mutationFn() {
      await finishRecording(services);
      endSession(services);
    },
  });

  function cancelSignOut(): void {
    setIsConfirming(false);
    signOut.reset();
  }

  return (
    <>
      <ListRow icon={LogOut} title="Sign out" hasChevron={false} onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        isVisible={isConfirming}
        title="Sign out?"
        message="Your activities and settings will be here when you sign back in."
        confirmLabel={isRecording || unsyncedCount > 0 ? 'Sign out anyway' : 'Sign out'}
        isPending={signOut.isPending}
        error={signOut.isError ? LOCAL_WRITE_ERROR_MESSAGE : null}
        onConfirm={signOut.mutate}
        onCancel={cancelSignOut}
      >
        {unsyncedCount > 0 && (
          <Notice
            icon={CloudOff}
            tone="warning"
            title={unsyncedCount === 1 ? '1 item isn’t uploaded yet' : `${unsyncedCount} items aren’t uploaded yet`}
            message="Uploading continues only when you sign in again on this phone."
          />
        )}
        {isRecording && (
          <Notice
            icon={CircleDot}
            tone="warning"
            title="You’re still recording"
            message="Signing out finishes the activity. You can save it when you’re back."
          />
        )}
      </ConfirmDialog>
    </>
  );
}
