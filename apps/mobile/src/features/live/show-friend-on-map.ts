import { router, type Href } from 'expo-router';

function buildFriendLink(friendId: string): Href {
  return { pathname: '/', params: { friendId } };
}

/** Returns from a screen above the tabs to the Map, with the friend selected. */
export function showFriendOnMap(friendId: string): void {
  router.dismissTo(buildFriendLink(friendId));
}

/** For a notification tap, which can also happen on a tab. `canDismiss` is false until the first navigation. */
export function openLiveShareNotification(friendId: string): void {
  if (router.canDismiss()) showFriendOnMap(friendId);
  else router.navigate(buildFriendLink(friendId));
}
