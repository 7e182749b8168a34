import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useIsOnline } from '../../../data/device-hooks.ts';
import { useServices } from '../../../data/services.ts';
import { Banner } from '../../../ui/Banner.tsx';
import { getDateContext } from '../../../ui/date-format.ts';
import type { Glow } from '../../glow/glow-queries.ts';
import { formatOfflineMessage } from '../../glow/glow-text.ts';

/** Explains why the glow is old or absent. */
export function GlowStatusBanner({ glow }: { glow: Glow | null }): ReactNode {
  const { platform } = useServices();
  const isOnline = useIsOnline();
  const snapshot = glow?.snapshot ?? null;

  if (!isOnline) return <Banner icon={CloudOff} message={formatOfflineMessage(snapshot, getDateContext(platform))} />;
  if (!glow) return null;
  if (glow.isError) {
    const retryAction = { label: 'Retry', onPress: glow.refetch, isPending: glow.isFetching };
    return (
      <Banner
        icon={CloudAlert}
        message={snapshot ? 'Couldn’t update the glow.' : 'Couldn’t load the glow.'}
        action={retryAction}
      />
    );
  }
  return snapshot ? null : <Banner icon={Sparkles} tone="neutral" message="Loading the glow…" />;
}
