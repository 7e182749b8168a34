import { router } from 'expo-router';

/** Opens the Map with the friend selected, from any screen. */
export function showFriendOnMap(friendId: string): void {
  const href = { pathname: '/', params: { friendId } };
  if (router.canDismiss()) router.dismissTo(href);
  else router.navigate(href);
}
