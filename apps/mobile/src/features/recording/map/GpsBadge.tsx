import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import type { ReactNode } from 'react';
import { Badge } from '../../../ui/Badge.tsx';
import type { Tone } from '../../../ui/tokens.ts';
import type { GpsStatus } from '../gps-status.ts';

const BADGE_BY_STATUS: Record<GpsStatus, { label: string; tone: Tone }> = {
  searching: { label: 'Finding GPS…', tone: 'neutral' },
  weak: { label: 'Weak GPS', tone: 'warning' },
  ready: { label: 'GPS ready', tone: 'success' },
};

export function GpsBadge({ status }: { status: GpsStatus }): ReactNode {
  return <Badge icon={SatelliteDish} {...BADGE_BY_STATUS[status]} />;
}
