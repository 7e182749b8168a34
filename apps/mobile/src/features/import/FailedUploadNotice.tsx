import { BYTES_PER_GIGABYTE, MAX_IMPORT_UPLOAD_BYTES } from '@streetglow/api/contracts/imports';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getErrorCodeMessage } from '../../data/errors.ts';
import { useUserServices } from '../../data/services.ts';
import { Button } from '../../ui/Button.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { Text } from '../../ui/Text.tsx';
import { sizes, spacing } from '../../ui/tokens.ts';
import { discardDocumentUploads, uploadDocuments, useDocumentUploads } from './document-uploads.ts';

const UPLOAD_ERROR_MESSAGES = {
  PAYLOAD_TOO_LARGE: `Too large to upload. The limit is ${MAX_IMPORT_UPLOAD_BYTES / BYTES_PER_GIGABYTE} GB: zip it again without photos and videos.`,
  UNPROCESSABLE_CONTENT: 'Your phone cleared its temporary files. Choose the files again.',
};

export function FailedUploadNotice(): ReactNode {
  const services = useUserServices();
  const { failedUpload } = useDocumentUploads();
  if (!failedUpload) return null;

  const { importId, failures } = failedUpload;
  const documents = failures.map(({ document }) => document);
  const messages = new Set(failures.map(({ errorCode }) => getErrorCodeMessage(errorCode, UPLOAD_ERROR_MESSAGES)));
  const title = documents.length === 1 ? '1 file wasn’t uploaded' : `${documents.length} files weren’t uploaded`;

  return (
    <Notice icon={CloudOff} tone="warning" title={title} message={[...messages].join(' ')}>
      <View style={styles.details}>
        <Text variant="caption" numberOfLines={3}>
          {documents.map(({ fileName }) => fileName).join(', ')}
        </Text>
        <View style={styles.actions}>
          <Button
            label="Retry"
            accessibilityLabel="Retry upload"
            variant="secondary"
            size="small"
            onPress={() => void uploadDocuments(services, importId, documents)}
          />
          <Button label="Dismiss" variant="plain" size="small" onPress={() => discardDocumentUploads(services)} />
        </View>
      </View>
    </Notice>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.sm, paddingLeft: sizes.icon + spacing.md, marginVertical: -spacing.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
