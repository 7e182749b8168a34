import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ComponentProps, ReactNode } from 'react';
import { Badge } from '../../ui/Badge.tsx';
import type { SyncState } from './use-sync-status.ts';

export const SYNC_BADGES: Record<SyncState, ComponentProps<typeof Badge>> = {
  queued: { label: 'Saved on device', tone: 'warning', icon: CloudOff },
  uploading: { label: 'Uploading', tone: 'neutral', icon: CloudUpload },
  synced: { label: 'Synced', tone: 'neutral', icon: CloudCheck },
  failed: { label: 'Upload failed', tone: 'danger', icon: CloudAlert },
};

export function SyncBadge({ state }: { state: SyncState }): ReactNode {
  return <Badge {...SYNC_BADGES[state]} />;
}
