import { useMutation } from '@tanstack/react-query';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../data/device-hooks.ts';
import { useUserServices } from '../../data/services.ts';
import { Button } from '../../ui/Button.tsx';
import { ErrorText } from '../../ui/ErrorText.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { RowGroup } from '../../ui/RowGroup.tsx';
import { ScreenTitle } from '../../ui/ScreenTitle.tsx';
import { ScrollScreen } from '../../ui/ScrollScreen.tsx';
import { Section } from '../../ui/Section.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/tokens.ts';
import { discardDocumentUploads, uploadDocuments } from './document-uploads.ts';
import { FailedUploadNotice } from './FailedUploadNotice.tsx';
import { ImportHeader } from './ImportHeader.tsx';
import { StravaSteps } from './StravaSteps.tsx';

const PICKER_ERROR_MESSAGE = 'Couldn’t open those files. Check your phone’s free space and try again.';

export function GuideView({ onShowResults }: { onShowResults?: () => void }): ReactNode {
  const services = useUserServices();
  const isOnline = useIsOnline();
  const selection = useMutation({
    async mutationFn() {
      const documents = await services.platform.documentPicker.pickDocuments();
      if (documents.length === 0) return;
      discardDocumentUploads(services);
      void uploadDocuments(services, services.platform.createUuid(), documents);
    },
  });

  const footer = (
    <>
      <ErrorText message={selection.isError ? PICKER_ERROR_MESSAGE : null} />
      <Button
        label="Choose files"
        icon={FolderOpen}
        isPending={selection.isPending}
        isDisabled={!isOnline}
        onPress={selection.mutate}
      />
    </>
  );

  return (
    <ScrollScreen header={<ImportHeader />} footer={footer}>
      <FailedUploadNotice />
      <ScreenTitle>{'Bring your\nhistory along'}</ScreenTitle>
      <Text color="textSecondary" style={styles.introduction}>
        Only you see what you import, until you choose otherwise. Nothing is added twice.
      </Text>
      <StravaSteps />
      <Section title="From a watch or another app">
        <RowGroup>
          <ListRow icon={Watch} title="GPX, FIT or TCX files" subtitle="Choose several, or a ZIP of them." />
        </RowGroup>
      </Section>
      {onShowResults && (
        <RowGroup>
          <ListRow icon={ListChecks} title="Your last import" onPress={onShowResults} />
        </RowGroup>
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ introduction: { marginBottom: spacing.sm } });
