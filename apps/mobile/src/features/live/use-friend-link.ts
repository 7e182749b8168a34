import { idSchema } from '@streetglow/api/schema';
import { useFocusEffect, useLocalSearchParams, useNavigation } from 'expo-router';
import { useCallback, useEffect, useRef } from 'react';
import { STREET_SPAN_METERS, type MapCamera } from '../map/use-map-camera.ts';
import { useFriendLocations, useLiveFriends } from './use-live-friends.ts';

type FriendLinkParameters = { friendId?: string };

/**
 * Selects the friend of a link such as `/?friendId=…`, and centres the camera once their position is known, unless
 * the selection has changed by then. `onSelect` must be a stable function.
 */
export function useFriendLink(
  camera: MapCamera,
  selectedFriendId: string | null,
  onSelect: (friendId: string) => void,
): void {
  const navigation = useNavigation<{ setParams(parameters: FriendLinkParameters): void }>();
  const { friendId } = useLocalSearchParams<FriendLinkParameters>();
  const uncenteredFriendIdRef = useRef<string | null>(null);
  const { isFetching, refetch } = useFriendLocations();
  const position = useLiveFriends().find(({ user }) => user.id === selectedFriendId)?.position;

  // On a cold start, a plain effect runs before the navigator accepts actions.
  useFocusEffect(
    useCallback(() => {
      if (!idSchema.allows(friendId)) return;
      // After a time in the background, the cached position can be minutes old.
      void refetch();
      onSelect(friendId);
      uncenteredFriendIdRef.current = friendId;
      // Clearing the parameter lets the same link work again.
      navigation.setParams({ friendId: undefined });
    }, [friendId, refetch, onSelect, navigation]),
  );

  useEffect(() => {
    if (isFetching || !position || uncenteredFriendIdRef.current !== selectedFriendId) return;
    uncenteredFriendIdRef.current = null;
    camera.centerOn(position, STREET_SPAN_METERS);
  }, [isFetching, position, selectedFriendId, camera]);
}
