import Radio from 'lucide-react-native/icons/radio';
import type { ReactNode } from 'react';
import { Icon } from '../../ui/Icon.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { RowGroup } from '../../ui/RowGroup.tsx';
import { UserAvatar } from '../media/UserAvatar.tsx';
import { describeLiveFriend } from './live-friends.ts';
import { showFriendOnMap } from './show-friend-on-map.ts';
import { useLiveFriends } from './use-live-friends.ts';

const AVATAR_SIZE = 40;

/** Lists every friend who is sharing, also those outside the map's region. */
export function LiveFriendList(): ReactNode {
  const friends = useLiveFriends();
  if (friends.length === 0) return null;
  return (
    <RowGroup>
      {friends.map((friend) => (
        <ListRow
          key={friend.user.id}
          leading={<UserAvatar user={friend.user} size={AVATAR_SIZE} />}
          title={friend.user.displayName}
          subtitle={describeLiveFriend(friend)}
          numberOfLines={1}
          trailing={<Icon icon={Radio} color={friend.staleAgeText ? 'textSecondary' : 'success'} />}
          onPress={() => showFriendOnMap(friend.user.id)}
        />
      ))}
    </RowGroup>
  );
}
