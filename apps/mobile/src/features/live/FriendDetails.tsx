import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/tokens.ts';
import { useFriendLists } from '../friends/friend-queries.ts';
import { PanelTitle } from '../map/panel/PanelTitle.tsx';
import { UserAvatar } from '../media/UserAvatar.tsx';
import { describeLiveFriend } from './live-friends.ts';
import { useFriendLocations, useLiveFriends } from './use-live-friends.ts';

type FriendDetailsProps = { friendId: string; onClose: () => void };

const AVATAR_SIZE = 48;

function describeMissingLocation({ isFetching, isError }: { isFetching: boolean; isError: boolean }): string {
  if (isFetching) return 'Finding their location…';
  return isError ? 'Couldn’t load their location' : 'No longer sharing live';
}

/** The Map panel's content for a selected friend. It stays after the share ends, to say why the dot is gone. */
export function FriendDetails({ friendId, onClose }: FriendDetailsProps): ReactNode {
  const locationsQuery = useFriendLocations();
  const friend = useLiveFriends().find(({ user }) => user.id === friendId);
  const profile = useFriendLists().data?.friends.find(({ id }) => id === friendId);
  const user = friend?.user ?? profile;
  const isCurrent = Boolean(friend?.position && !friend.staleAgeText);
  const canRetry = !friend && locationsQuery.isError;

  return (
    <View style={styles.details}>
      <View style={styles.row}>
        {user && <UserAvatar user={user} size={AVATAR_SIZE} />}
        <View style={styles.text}>
          <PanelTitle title={user?.displayName ?? 'Live location'} onClose={onClose} />
          <Text variant="callout" color={isCurrent ? 'success' : 'textSecondary'}>
            {friend ? describeLiveFriend(friend) : describeMissingLocation(locationsQuery)}
          </Text>
        </View>
      </View>
      {canRetry && (
        <Button label="Retry" variant="secondary" size="medium" onPress={() => void locationsQuery.refetch()} />
      )}
      {user && !canRetry && (
        <Button
          label="Message"
          icon={MessageCircle}
          size="medium"
          onPress={() => router.navigate(`/conversation/${friendId}`)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.lg, paddingTop: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
