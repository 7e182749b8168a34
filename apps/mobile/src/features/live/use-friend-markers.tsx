import { useReducer } from 'react';
import type { MapMarker } from '../../platform/map.ts';
import { FriendMarker } from './FriendMarker.tsx';
import { describeLiveFriend } from './live-friends.ts';
import { useLiveFriends } from './use-live-friends.ts';

export type FriendSelection = { kind: 'friend'; friendId: string };

/** Returns a dot for each friend whose position is visible. */
export function useFriendMarkers(selectedFriendId: string | null, onSelect: (friendId: string) => void): MapMarker[] {
  const friends = useLiveFriends();
  // Android draws a marker to a bitmap, which must be redrawn after each image load.
  const [loadCount, incrementLoadCount] = useReducer((count: number) => count + 1, 0);

  return friends.flatMap((friend) => {
    const { user, position, staleAgeText } = friend;
    if (!position) return [];
    const isSelected = user.id === selectedFriendId;
    return {
      id: `friend:${user.id}`,
      coordinate: position,
      content: <FriendMarker friend={friend} isSelected={isSelected} onAvatarLoad={incrementLoadCount} />,
      contentKey: [user.displayName, user.avatarKey, staleAgeText, isSelected, loadCount].join(),
      accessibilityLabel: `${user.displayName}: ${describeLiveFriend(friend)}`,
      onPress: () => onSelect(user.id),
    };
  });
}
