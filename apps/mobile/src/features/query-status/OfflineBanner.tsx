import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useIsOnline } from '../../data/device-hooks.ts';
import { Banner } from '../../ui/Banner.tsx';

type OfflineBannerProps = {
  /** A sentence that says what being offline means on this screen. */
  consequence: string;
  style?: StyleProp<ViewStyle>;
};

/** Renders nothing while online. */
export function OfflineBanner({ consequence, style }: OfflineBannerProps): ReactNode {
  const isOnline = useIsOnline();
  if (isOnline) return null;
  return <Banner icon={CloudOff} message={`Offline. ${consequence}`} style={style} />;
}
