import { DELETION_CONFIRMATION, isDeletionConfirmed } from '@streetglow/api/contracts/account-deletion';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../data/device-hooks.ts';
import { getErrorMessage } from '../../data/errors.ts';
import { useUserServices } from '../../data/services.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import { ErrorText } from '../../ui/ErrorText.tsx';
import { Header } from '../../ui/Header.tsx';
import { ScreenTitle } from '../../ui/ScreenTitle.tsx';
import { ScrollScreen } from '../../ui/ScrollScreen.tsx';
import { Text } from '../../ui/Text.tsx';
import { TextField } from '../../ui/TextField.tsx';
import { spacing } from '../../ui/tokens.ts';
import { useIsSmallScreen } from '../../ui/use-is-small-screen.ts';
import { OfflineBanner } from '../query-status/OfflineBanner.tsx';
import { useIsRecording } from '../recording/recording-state.ts';
import { ContentSummary } from './ContentSummary.tsx';
import { deleteAccount } from './delete-account.ts';

export function DeleteAccountScreen(): ReactNode {
  const services = useUserServices();
  const isOnline = useIsOnline();
  const isRecording = useIsRecording();
  const isSmallScreen = useIsSmallScreen();
  const [typedText, setTypedText] = useState('');
  const deletion = useMutation({ mutationFn: () => deleteAccount(services) });
  const isConfirmed = isDeletionConfirmed(typedText);

  const confirmationField = (
    <TextField
      label={`Type ${DELETION_CONFIRMATION} to confirm`}
      value={typedText}
      isDestructive={isConfirmed}
      isCompact={isSmallScreen}
      readOnly={deletion.isPending}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="done"
      onChangeText={setTypedText}
    />
  );
  const footer = (
    <>
      {/* On a small screen the field would otherwise be out of view, below the content. */}
      {isSmallScreen && confirmationField}
      <ErrorText message={deletion.error && getErrorMessage(deletion.error)} />
      <Button
        label="Delete my account"
        variant="destructive"
        isDisabled={!isConfirmed || !isOnline}
        isPending={deletion.isPending}
        onPress={deletion.mutate}
      />
    </>
  );

  return (
    <ScrollScreen
      header={<Header title="Delete account" leading="close" />}
      footer={footer}
      contentStyle={isSmallScreen && styles.compactContent}
    >
      <OfflineBanner consequence="Connect to delete." />
      {isRecording && <Banner icon={CircleDot} message="This also erases your recording." />}
      <ScreenTitle>{'This can’t\nbe undone'}</ScreenTitle>
      <Text color="textSecondary">You’ll be signed out at once, and all of this will be erased.</Text>
      <ContentSummary />
      <Button
        label="Export my data first"
        variant="secondary"
        size={isSmallScreen ? 'medium' : 'large'}
        icon={Share}
        isDisabled={deletion.isPending}
        onPress={() => router.navigate('/export')}
      />
      {!isSmallScreen && confirmationField}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  compactContent: { gap: spacing.sm, paddingTop: 0 },
});
