import { useAtomValue } from 'jotai';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useIsOnline } from '../../data/device-hooks.ts';
import { isReconnectingAtom } from '../../data/realtime-client.ts';
import { Banner } from '../../ui/Banner.tsx';
import { useLiveFriends } from './use-live-friends.ts';

/** On the Map, only friends' dots depend on the socket. While the phone is offline, the Map has its own banner. */
export function LiveConnectionBanner(): ReactNode {
  const isOnline = useIsOnline();
  const isReconnecting = useAtomValue(isReconnectingAtom);
  const hasLiveFriends = useLiveFriends().length > 0;
  if (!isOnline || !isReconnecting || !hasLiveFriends) return null;
  return <Banner icon={RefreshCw} message="Reconnecting…" />;
}
