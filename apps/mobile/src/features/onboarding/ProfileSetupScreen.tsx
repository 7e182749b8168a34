import type { ReactNode } from 'react';
import { useUserServices } from '../../data/services.ts';
import { endSession } from '../../data/session.ts';
import { useLocalWriteWithToast } from '../../data/use-local-write.ts';
import { Button } from '../../ui/Button.tsx';
import { ErrorText } from '../../ui/ErrorText.tsx';
import { Header } from '../../ui/Header.tsx';
import { ScreenTitle } from '../../ui/ScreenTitle.tsx';
import { ScrollScreen } from '../../ui/ScrollScreen.tsx';
import { Text } from '../../ui/Text.tsx';
import { ProfileFields } from '../account/ProfileFields.tsx';
import { useProfileForm } from '../account/use-profile-form.ts';

/** Saving the profile ends this session stage, and the root layout then opens Onboarding. */
export function ProfileSetupScreen(): ReactNode {
  const services = useUserServices();
  const runWrite = useLocalWriteWithToast();
  const form = useProfileForm();
  const footer = (
    <>
      <ErrorText message={form.submitError} />
      <Button label="Continue" isPending={form.isPending} onPress={form.submitForm} />
    </>
  );
  return (
    <ScrollScreen header={<Header onLeadingPress={() => runWrite(() => endSession(services))} />} footer={footer}>
      <ScreenTitle>Who’s running?</ScreenTitle>
      <Text color="textSecondary">Your name shows on your pins and messages, never on the glow.</Text>
      <ProfileFields form={form} />
    </ScrollScreen>
  );
}
