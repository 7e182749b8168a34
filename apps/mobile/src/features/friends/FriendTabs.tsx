import type { FriendLists } from '@streetglow/api/contracts/friends';
import type { Profile } from '@streetglow/api/contracts/profiles';
import { router, useLocalSearchParams } from 'expo-router';
import Send from 'lucide-react-native/icons/send';
import Share from 'lucide-react-native/icons/share';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../data/account.ts';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { RowGroup } from '../../ui/RowGroup.tsx';
import { SegmentedControl } from '../../ui/SegmentedControl.tsx';
import { spacing } from '../../ui/tokens.ts';
import { ConnectionBanner } from '../query-status/ConnectionBanner.tsx';
import { useFriendLists } from './friend-queries.ts';
import { useShareInvitation } from './use-share-invitation.ts';
import { UserList } from './UserList.tsx';

const EMPTY_STATES = {
  friends: {
    icon: Users,
    title: 'No friends yet',
    message: 'Search for a handle above, or send yours to a running mate.',
  },
  incoming: { icon: UserRoundPlus, title: 'No new requests', message: 'Friend requests sent to you appear here.' },
  outgoing: { icon: Send, title: 'No sent requests', message: 'Search for a handle above to add a friend.' },
};

export function FriendTabs({ renderUser }: { renderUser: (profile: Profile) => ReactElement }): ReactNode {
  const { tab } = useLocalSearchParams<{ tab?: string }>();
  const selectedTab: keyof FriendLists = tab === 'incoming' || tab === 'outgoing' ? tab : 'friends';
  const friendLists = useFriendLists();
  const { handle } = useAccount();
  const shareInvitation = useShareInvitation();

  return (
    <>
      <View style={styles.controls}>
        <SegmentedControl
          label="Lists"
          optionRole="tab"
          options={[
            { value: 'friends', label: 'Friends' },
            { value: 'incoming', label: 'Incoming', count: friendLists.data?.incoming.length },
            { value: 'outgoing', label: 'Outgoing' },
          ]}
          value={selectedTab}
          onChange={(nextTab) => router.setParams({ tab: nextTab })}
        />
        {friendLists.data && <ConnectionBanner query={friendLists} />}
      </View>
      <UserList
        key={selectedTab}
        users={friendLists.data?.[selectedTab]}
        query={friendLists}
        subject="your friends"
        renderUser={renderUser}
        emptyState={
          <EmptyState {...EMPTY_STATES[selectedTab]} action={{ label: 'Invite a friend', onPress: shareInvitation }} />
        }
        footer={
          <RowGroup style={styles.invitation}>
            <ListRow
              icon={Share}
              title="Invite a friend"
              subtitle={`Your handle is @${handle}`}
              onPress={shareInvitation}
            />
          </RowGroup>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.screenMargin,
  },
  invitation: { marginTop: spacing.lg },
});
