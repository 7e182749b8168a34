import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useIsOnline } from '../../data/device-hooks.ts';
import { useRemoteConfig } from '../../data/remote-config.ts';
import { useServices } from '../../data/services.ts';
import { Banner } from '../../ui/Banner.tsx';
import { getDateContext } from '../../ui/date-format.ts';
import type { Glow } from '../glow/glow-queries.ts';
import { formatNoGlowHint, formatOfflineMessage } from '../glow/glow-text.ts';
import { MapNotice } from './MapNotice.tsx';

type MapStatusProps = { glow: Glow | null; canShowHint: boolean; onDismissHint: () => void };

/** Explains why the glow is old or absent. */
export function MapStatus({ glow, canShowHint, onDismissHint }: MapStatusProps): ReactNode {
  const { platform } = useServices();
  const isOnline = useIsOnline();
  const minUserCount = useRemoteConfig().glow_min_users;
  const snapshot = glow?.snapshot ?? null;

  if (!isOnline) return <Banner icon={CloudOff} message={formatOfflineMessage(snapshot, getDateContext(platform))} />;
  if (!glow) return null;
  if (glow.isError) {
    const retryAction = { label: 'Retry', onPress: glow.refetch, isPending: glow.isFetching };
    return (
      <Banner
        icon={CircleAlert}
        tone="danger"
        message={snapshot ? 'Couldn’t update the glow.' : 'Couldn’t load the glow.'}
        action={retryAction}
      />
    );
  }
  if (!snapshot) return <Banner icon={Sparkles} tone="neutral" message="Loading the glow…" />;
  if (snapshot.polylines.length > 0 || !canShowHint) return null;
  return (
    <MapNotice
      icon={Sparkles}
      iconColor="accent"
      {...formatNoGlowHint(snapshot.filter, minUserCount)}
      onDismiss={onDismissHint}
    />
  );
}
