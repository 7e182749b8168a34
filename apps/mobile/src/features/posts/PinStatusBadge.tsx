import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '../../ui/Badge.tsx';
import { SYNC_BADGES } from '../activities/SyncBadge.tsx';
import { isHiddenFromAudience, type Pin } from './pins.ts';

/** Says why an own pin has not reached its audience. It renders nothing for any other pin. */
export function PinStatusBadge({ pin }: { pin: Pin }): ReactNode {
  if (pin.syncState !== 'synced') return <Badge {...SYNC_BADGES[pin.syncState]} style={styles.badge} />;
  if (!isHiddenFromAudience(pin)) return null;
  return <Badge label="Hidden spot" tone="warning" icon={EyeOff} style={styles.badge} />;
}

const styles = StyleSheet.create({ badge: { alignSelf: 'flex-start' } });
