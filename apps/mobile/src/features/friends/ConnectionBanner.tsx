import { useAtomValue } from 'jotai';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useIsOnline } from '../../data/device-hooks.ts';
import { isReconnectingAtom } from '../../data/realtime-client.ts';
import { Banner } from '../../ui/Banner.tsx';
import type { QueryStatus } from './ListFallback.tsx';

type ConnectionBannerProps = { query: QueryStatus; offlineMessage?: string };

/** Says why the data on screen may be stale. */
export function ConnectionBanner({
  query,
  offlineMessage = 'Offline. This may be out of date.',
}: ConnectionBannerProps): ReactNode {
  const isOnline = useIsOnline();
  const isReconnecting = useAtomValue(isReconnectingAtom);
  if (!isOnline) return <Banner icon={WifiOff} message={offlineMessage} />;
  if (isReconnecting) return <Banner icon={RefreshCw} message="Reconnecting…" />;
  if (!query.error) return null;
  return (
    <Banner
      icon={CloudAlert}
      message="Couldn’t refresh"
      action={{ label: 'Retry', onPress: () => void query.refetch() }}
    />
  );
}
