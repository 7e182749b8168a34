import type { Tone } from '../../ui/tokens.ts';
import type { GpsStatus } from '../recording/gps-status.ts';
import type { LiveShare } from './live-share.ts';

type LiveShareStatus = { label: string; tone: Tone; description: string };

const STATUSES = {
  off: {
    label: 'Share live',
    tone: 'neutral',
    description:
      'If you turn this on, friends get a notification and can follow you on their map, except in your hidden zones.',
  },
  starting: { label: 'Going live…', tone: 'success', description: 'Letting your friends know.' },
  visible: { label: 'Sharing live', tone: 'success', description: 'Your friends can see where you are right now.' },
  hidden: {
    label: 'Live · hidden here',
    tone: 'success',
    description:
      'Friends know you’re out, but not where. They’ll see you once you’re away from your start and your hidden zones.',
  },
  noGps: {
    label: 'Live · waiting',
    tone: 'warning',
    description: 'Friends aren’t getting updates. Sharing carries on when GPS is back.',
  },
  noConnection: {
    label: 'Live · offline',
    tone: 'warning',
    description: 'Friends aren’t getting updates. Sharing carries on when the connection is back.',
  },
} satisfies Record<string, LiveShareStatus>;

/** Describes what friends currently receive. */
export function getLiveShareStatus(share: LiveShare | null, gpsStatus: GpsStatus, isOnline: boolean): LiveShareStatus {
  if (!share) return STATUSES.off;
  if (!isOnline || share.failureCount > 0) return STATUSES.noConnection;
  if (gpsStatus !== 'ready') return STATUSES.noGps;
  if (share.lastDelivery === null) return STATUSES.starting;
  return share.lastDelivery === 'position' ? STATUSES.visible : STATUSES.hidden;
}
