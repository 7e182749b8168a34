import { useAtomValue } from 'jotai';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useIsOnline } from '../../data/device-hooks.ts';
import { isReconnectingAtom } from '../../data/realtime-client.ts';
import { Banner } from '../../ui/Banner.tsx';
import { OfflineBanner } from './OfflineBanner.tsx';
import type { QueryStatus } from './query-status.ts';

type ConnectionBannerProps = { query: QueryStatus; offlineConsequence?: string };

/** Says why the data on screen may be stale. */
export function ConnectionBanner({
  query,
  offlineConsequence = 'This may be out of date.',
}: ConnectionBannerProps): ReactNode {
  const isOnline = useIsOnline();
  const isReconnecting = useAtomValue(isReconnectingAtom);
  if (!isOnline) return <OfflineBanner consequence={offlineConsequence} />;
  if (isReconnecting) return <Banner icon={RefreshCw} message="Reconnecting…" />;
  if (!query.error) return null;
  return (
    <Banner
      icon={CloudAlert}
      message="Couldn’t refresh"
      action={{ label: 'Retry', isPending: query.isFetching, onPress: query.refetch }}
    />
  );
}
