import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUserServices } from '../../data/services.ts';
import { retryUpload } from '../../data/uploads.ts';
import { useLocalWrite } from '../../data/use-local-write.ts';
import { Button } from '../../ui/Button.tsx';
import { ConfirmDialog } from '../../ui/ConfirmDialog.tsx';
import { ErrorText } from '../../ui/ErrorText.tsx';
import { navigateBack } from '../../ui/navigate-back.ts';
import { Notice } from '../../ui/Notice.tsx';
import { spacing } from '../../ui/tokens.ts';
import { getDiscardPrompt } from './composer/discard-prompt.ts';
import { openComposer } from './composer/open-composer.ts';
import { getUploadErrorMessage } from './pin-labels.ts';
import type { PostDraft } from './post-draft.ts';
import { discardPostChange, postUploadHandler } from './post-uploads.ts';

export function UploadFailureNotice({ draft, errorCode }: { draft: PostDraft; errorCode: string }): ReactNode {
  const services = useUserServices();
  const { runWrite, errorMessage } = useLocalWrite();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function discardChange(): void {
    setIsConfirmingDiscard(false);
    const isDiscarded = runWrite(() => discardPostChange(services, draft));
    if (isDiscarded && draft.isNew) navigateBack();
  }

  return (
    <Notice
      icon={CloudAlert}
      tone="danger"
      title={draft.isNew ? 'This pin wasn’t posted' : 'Others still see the old version'}
      message={getUploadErrorMessage(errorCode)}
    >
      <View style={styles.actions}>
        <Button
          label="Retry"
          variant="secondary"
          size="small"
          onPress={() => runWrite(() => retryUpload(services, postUploadHandler, draft.id))}
          style={styles.action}
        />
        <Button
          label="Edit"
          variant="secondary"
          size="small"
          onPress={() => openComposer(services, draft)}
          style={styles.action}
        />
        <Button
          label="Discard"
          variant="destructiveSecondary"
          size="small"
          onPress={() => setIsConfirmingDiscard(true)}
          style={styles.action}
        />
      </View>
      <ErrorText message={errorMessage} />
      <ConfirmDialog
        isVisible={isConfirmingDiscard}
        {...getDiscardPrompt(draft)}
        onConfirm={discardChange}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </Notice>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, marginVertical: -spacing.xs },
  action: { flexGrow: 1 },
});
