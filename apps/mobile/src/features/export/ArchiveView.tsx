import { useMutation } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileArchive from 'lucide-react-native/icons/file-archive';
import Share from 'lucide-react-native/icons/share';
import { useEffect, type ReactNode } from 'react';
import { useIsInForeground } from '../../data/device-hooks.ts';
import { useUserServices } from '../../data/services.ts';
import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { ErrorText } from '../../ui/ErrorText.tsx';
import { Header } from '../../ui/Header.tsx';
import { navigateBack } from '../../ui/navigate-back.ts';
import { Notice } from '../../ui/Notice.tsx';
import { ScrollScreen } from '../../ui/ScrollScreen.tsx';
import type { ExportArchive } from './download-export.ts';
import { SensitiveDataNotice } from './SensitiveDataNotice.tsx';

export function ArchiveView({ archive }: { archive: ExportArchive }): ReactNode {
  const { uri, fileName, omittedItemCount } = archive;
  const { shareSheet } = useUserServices().platform;
  const isInForeground = useIsInForeground();
  const {
    mutate: shareArchive,
    isIdle,
    isPending,
    isError,
  } = useMutation({ mutationFn: () => shareSheet.shareFile(uri, 'zip') });

  // Neither system presents a share sheet from the background.
  useEffect(() => {
    if (isIdle && isInForeground) shareArchive();
  }, [isIdle, isInForeground, shareArchive]);

  const footer = (
    <>
      <ErrorText message={isError ? 'Couldn’t open the share sheet. Try again.' : null} />
      <Button label="Save or share" icon={Share} isPending={isPending} onPress={shareArchive} />
      <Button label="Done" variant="secondary" onPress={navigateBack} />
    </>
  );

  return (
    <ScrollScreen header={<Header title="Export my data" />} footer={footer}>
      {omittedItemCount > 0 && (
        <Notice
          icon={CloudOff}
          tone="warning"
          title={omittedItemCount === 1 ? '1 item isn’t included' : `${omittedItemCount} items aren’t included`}
          message="Only what’s saved and uploaded can be exported. Try again later."
        />
      )}
      <EmptyState
        icon={FileArchive}
        iconColor="success"
        title="Your export is ready"
        message={`Save ${fileName} before you leave this screen.`}
      />
      <SensitiveDataNotice />
    </ScrollScreen>
  );
}
