import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useRemoteConfig } from '../../../data/remote-config.ts';
import type { GlowFilter } from '../../glow/glow-queries.ts';
import { formatNoGlowHint } from '../../glow/glow-text.ts';
import { MapNotice } from './MapNotice.tsx';

export function NoGlowNotice({ filter, onDismiss }: { filter: GlowFilter; onDismiss: () => void }): ReactNode {
  const minUserCount = useRemoteConfig().glow_min_users;
  return (
    <MapNotice icon={Sparkles} iconColor="accent" {...formatNoGlowHint(filter, minUserCount)} onDismiss={onDismiss} />
  );
}
