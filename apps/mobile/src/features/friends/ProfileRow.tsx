import type { Profile } from '@streetglow/api/contracts/profiles';
import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../ui/IconButton.tsx';
import { spacing } from '../../ui/tokens.ts';
import { RelationshipButton } from './RelationshipButton.tsx';
import { UserRow } from './UserRow.tsx';

type ProfileRowProps = { profile: Profile; onOpenMenu: (profile: Profile) => void };

/** A user with the actions that the relationship allows. */
export function ProfileRow({ profile, onOpenMenu }: ProfileRowProps): ReactNode {
  return (
    <UserRow
      user={profile}
      onPress={() => router.navigate(`/user/${profile.id}`)}
      actions={<RowActions key={profile.relationship} profile={profile} onOpenMenu={onOpenMenu} />}
    />
  );
}

function RowActions({ profile, onOpenMenu }: ProfileRowProps): ReactNode {
  switch (profile.relationship) {
    case 'friend':
      return (
        <View style={styles.iconButtons}>
          <IconButton
            icon={MessageCircle}
            label={`Message ${profile.displayName}`}
            onPress={() => router.navigate(`/conversation/${profile.id}`)}
          />
          <IconButton
            icon={Ellipsis}
            label={`Options for ${profile.displayName}`}
            variant="plain"
            color="textSecondary"
            onPress={() => onOpenMenu(profile)}
          />
        </View>
      );
    case 'request_received':
      return (
        <View style={styles.iconButtons}>
          <RelationshipButton action="acceptRequest" user={profile} />
          <RelationshipButton action="declineRequest" user={profile} icon={X} />
        </View>
      );
    case 'request_sent':
      return <RelationshipButton action="cancelRequest" user={profile} shortLabel="Cancel" />;
    case 'none':
      return <RelationshipButton action="sendRequest" user={profile} shortLabel="Add" variant="secondary" />;
    case 'self':
      return null;
  }
}

const styles = StyleSheet.create({
  // Aligns the last icon, not its touch target, with the screen margin.
  iconButtons: { flexDirection: 'row', marginRight: -spacing.md },
});
