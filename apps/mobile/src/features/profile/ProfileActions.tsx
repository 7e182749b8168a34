import type { Profile } from '@streetglow/api/contracts/profiles';
import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { spacing } from '../../ui/tokens.ts';
import { getFirstName } from '../friends/first-name.ts';
import { RelationshipButton } from '../friends/RelationshipButton.tsx';

export function ProfileActions({ profile }: { profile: Profile }): ReactNode {
  const { relationship } = profile;
  const buttonProps = { size: 'medium', style: styles.button } as const;
  const messageButton = (
    <Button
      label="Message"
      icon={MessageCircle}
      variant={relationship === 'friend' ? 'primary' : 'secondary'}
      onPress={() => router.navigate(`/conversation/${profile.id}`)}
      {...buttonProps}
    />
  );

  if (relationship === 'self') {
    return <Button label="Edit profile" size="medium" onPress={() => router.navigate('/edit-profile')} />;
  }
  return (
    <>
      {relationship === 'request_received' && (
        <Notice icon={UserRoundPlus} tone="accent" message={`${getFirstName(profile)} sent you a friend request.`}>
          <View style={styles.buttons}>
            <RelationshipButton action="declineRequest" user={profile} {...buttonProps} />
            <RelationshipButton action="acceptRequest" user={profile} {...buttonProps} />
          </View>
        </Notice>
      )}
      <View style={styles.buttons}>
        {relationship === 'none' && <RelationshipButton action="sendRequest" user={profile} {...buttonProps} />}
        {relationship === 'request_sent' && (
          <RelationshipButton action="cancelRequest" user={profile} {...buttonProps} />
        )}
        {messageButton}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  button: { flexGrow: 1 },
});
