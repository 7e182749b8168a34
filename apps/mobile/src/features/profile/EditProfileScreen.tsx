import Globe from 'lucide-react-native/icons/globe';
import { useEffect, type ReactNode } from 'react';
import { useAccount } from '../../data/account.ts';
import { Button } from '../../ui/Button.tsx';
import { ConfirmDialog } from '../../ui/ConfirmDialog.tsx';
import { ErrorText } from '../../ui/ErrorText.tsx';
import { Header } from '../../ui/Header.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { ScrollScreen } from '../../ui/ScrollScreen.tsx';
import { useDiscardGuard } from '../../ui/use-discard-guard.ts';
import { ProfileFields } from '../account/ProfileFields.tsx';
import { useProfileForm } from '../account/use-profile-form.ts';
import { AvatarEditor } from './AvatarEditor.tsx';

export function EditProfileScreen(): ReactNode {
  const account = useAccount();
  const form = useProfileForm();
  const hasChanges = form.nameField.value !== account.displayName || form.handleField.value !== account.handle;
  const { closeScreen, dialogProps } = useDiscardGuard(hasChanges);

  useEffect(() => {
    if (form.isSaved) closeScreen();
  }, [form.isSaved, closeScreen]);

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
      <ConfirmDialog {...dialogProps} title="Discard changes?" message="Your name and handle won’t change." />
    </ScrollScreen>
  );
}
