import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState, type ReactNode } from 'react';
import { useAccount } from '../../data/account.ts';
import { Button } from '../../ui/Button.tsx';
import { ConfirmDialog } from '../../ui/ConfirmDialog.tsx';
import { ErrorText } from '../../ui/ErrorText.tsx';
import { Header } from '../../ui/Header.tsx';
import { navigateBack } from '../../ui/navigate-back.ts';
import { ScrollScreen } from '../../ui/ScrollScreen.tsx';
import { Text } from '../../ui/Text.tsx';
import { ProfileFields } from '../account/ProfileFields.tsx';
import { useProfileForm } from '../account/use-profile-form.ts';
import { AvatarEditor } from './AvatarEditor.tsx';

export function EditProfileScreen(): ReactNode {
  const account = useAccount();
  const [stage, setStage] = useState<'editing' | 'confirmingDiscard' | 'closing'>('editing');
  const form = useProfileForm(() => setStage('closing'));
  const hasChanges = form.nameField.value !== account.displayName || form.handleField.value !== account.handle;

  // Also intercepts the swipe back and Android's back button.
  usePreventRemove(hasChanges && stage !== 'closing', () => setStage('confirmingDiscard'));
  useEffect(() => {
    if (stage === 'closing') navigateBack();
  }, [stage]);

  const footer = (
    <>
      <ErrorText message={form.submitError} />
      <Button label="Save" isDisabled={!hasChanges} isPending={form.isPending} onPress={form.submitForm} />
    </>
  );
  return (
    <ScrollScreen header={<Header title="Edit profile" />} footer={footer}>
      <AvatarEditor />
      <ProfileFields form={form} />
      <Text variant="footnote" color="textSecondary">
        Anyone on Streetglow can see your name, handle and photo.
      </Text>
      <ConfirmDialog
        isVisible={stage === 'confirmingDiscard'}
        title="Discard changes?"
        message="Your name and handle stay as they were."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={() => setStage('closing')}
        onCancel={() => setStage('editing')}
      />
    </ScrollScreen>
  );
}
