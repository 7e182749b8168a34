import { usePreventRemove } from 'expo-router/react-navigation';
import Globe from 'lucide-react-native/icons/globe';
import { useEffect, useState, type ReactNode } from 'react';
import { useAccount } from '../../data/account.ts';
import { Button } from '../../ui/Button.tsx';
import { ConfirmDialog } from '../../ui/ConfirmDialog.tsx';
import { ErrorText } from '../../ui/ErrorText.tsx';
import { Header } from '../../ui/Header.tsx';
import { navigateBack } from '../../ui/navigate-back.ts';
import { Notice } from '../../ui/Notice.tsx';
import { ScrollScreen } from '../../ui/ScrollScreen.tsx';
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
      <Notice icon={Globe} message="Anyone on Streetglow can see your name, handle and photo." />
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
