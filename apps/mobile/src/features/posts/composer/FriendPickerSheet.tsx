import { normalizeHandleSearch, type UserSummary } from '@streetglow/api/contracts/profiles';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../ui/Button.tsx';
import { LoadingState } from '../../../ui/LoadingState.tsx';
import { Notice } from '../../../ui/Notice.tsx';
import { OptionRow } from '../../../ui/OptionRow.tsx';
import { SearchField } from '../../../ui/SearchField.tsx';
import { Sheet } from '../../../ui/Sheet.tsx';
import { SkeletonRows } from '../../../ui/SkeletonRows.tsx';
import { Text } from '../../../ui/Text.tsx';
import { useFriendLists } from '../../friends/friend-queries.ts';
import { filterUsers } from '../../friends/search-results.ts';
import { UserAvatar } from '../../media/UserAvatar.tsx';

type SelectionProps = { selectedIds: string[]; onChange: (selectedIds: string[]) => void };
type FriendPickerSheetProps = SelectionProps & { isVisible: boolean; onClose: () => void };

const MIN_SEARCHABLE_FRIEND_COUNT = 8;
/** The sheet is not virtualized. Search reaches the other friends. */
const MAX_UNSELECTED_ROW_COUNT = 50;
const AVATAR_SIZE = 40;

export function FriendPickerSheet({ isVisible, onClose, ...selectionProps }: FriendPickerSheetProps): ReactNode {
  return (
    <Sheet
      isVisible={isVisible}
      title="Pick friends"
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <FriendPicker {...selectionProps} />
    </Sheet>
  );
}

function FriendPicker(selectionProps: SelectionProps): ReactNode {
  const query = useFriendLists();
  const friends = query.data?.friends;
  if (friends?.length === 0) {
    return (
      <Notice icon={Users} title="No friends yet" message="Choose another audience for now. You can change it later." />
    );
  }
  if (friends) return <FriendOptions friends={friends} {...selectionProps} />;
  if (query.isError) {
    const retryAction = { label: 'Retry', isPending: query.isFetching, onPress: query.refetch };
    return (
      <Notice
        icon={CloudAlert}
        tone="warning"
        title="Couldn’t load your friends"
        message="Choose Only me for now, and share the pin later."
        action={retryAction}
      />
    );
  }
  return (
    <LoadingState label="Loading your friends">
      <SkeletonRows leading="avatar" rowCount={3} />
    </LoadingState>
  );
}

function FriendOptions({ friends, selectedIds, onChange }: SelectionProps & { friends: UserSummary[] }): ReactNode {
  const [searchText, setSearchText] = useState('');
  const matches = filterUsers(friends, normalizeHandleSearch(searchText));
  const listedFriends = matches.filter(({ id }, index) => index < MAX_UNSELECTED_ROW_COUNT || selectedIds.includes(id));

  function toggleFriend(friendId: string): void {
    onChange(selectedIds.includes(friendId) ? selectedIds.filter((id) => id !== friendId) : [...selectedIds, friendId]);
  }

  return (
    <>
      {friends.length >= MIN_SEARCHABLE_FRIEND_COUNT && (
        <SearchField label="Search friends" value={searchText} onChangeText={setSearchText} />
      )}
      <View>
        {listedFriends.map((friend) => (
          <OptionRow
            key={friend.id}
            role="checkbox"
            leading={<UserAvatar user={friend} size={AVATAR_SIZE} />}
            title={friend.displayName}
            subtitle={`@${friend.handle}`}
            numberOfLines={1}
            isSelected={selectedIds.includes(friend.id)}
            onPress={() => toggleFriend(friend.id)}
          />
        ))}
      </View>
      {matches.length === 0 && <Text color="textSecondary">No friend has that name.</Text>}
      {matches.length > listedFriends.length && <Text color="textSecondary">Search to find your other friends.</Text>}
    </>
  );
}
