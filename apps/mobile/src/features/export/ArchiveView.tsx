import { useMutation } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileArchive from 'lucide-react-native/icons/file-archive';
import Share from 'lucide-react-native/icons/share';
import { useEffect, type ReactNode } from 'react';
import { useIsInForeground } from '../../data/device-hooks.ts';
import { useUserServices } from '../../data/services.ts';
import { Button } from '../../ui/Button.tsx';
import { ErrorText } from '../../ui/ErrorText.tsx';
import { Header } from '../../ui/Header.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { navigateBack } from '../../ui/navigate-back.ts';
import { Notice } from '../../ui/Notice.tsx';
import { RowGroup } from '../../ui/RowGroup.tsx';
import { ScrollScreen } from '../../ui/ScrollScreen.tsx';
import { Text } from '../../ui/Text.tsx';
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
      <Text role="heading" variant="title">
        {'Your export\nis ready'}
      </Text>
      {omittedItemCount > 0 && (
        <Notice
          icon={CloudOff}
          tone="warning"
          title={omittedItemCount === 1 ? '1 item isn’t included' : `${omittedItemCount} items aren’t included`}
          message="Whatever isn’t saved and uploaded yet stays on this phone. Export again once it is."
        />
      )}
      <RowGroup>
        <ListRow
          leading={<Icon icon={FileArchive} color="success" />}
          title={fileName}
          subtitle="Streetglow removes its copy when you leave this screen."
        />
      </RowGroup>
      <SensitiveDataNotice />
    </ScrollScreen>
  );
}
