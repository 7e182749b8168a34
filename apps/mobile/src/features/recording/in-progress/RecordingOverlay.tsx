import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useIsOnline } from '../../../data/device-hooks.ts';
import { Badge } from '../../../ui/Badge.tsx';
import { IconButton } from '../../../ui/IconButton.tsx';
import { LiveShareControl } from '../../live/LiveShareControl.tsx';
import { VoiceButton } from '../../voice/VoiceButton.tsx';
import { getGpsStatus, isSignalLost } from '../gps-status.ts';
import { GpsBadge } from '../map/GpsBadge.tsx';
import { MapOverlay } from '../map/MapOverlay.tsx';
import { isPaused, type Recording } from '../recording.ts';
import { listRecordingWarnings } from '../warnings/recording-warnings.ts';
import { useSensorAccess } from '../warnings/use-sensor-access.ts';
import { WarningList } from '../warnings/WarningList.tsx';

type RecordingOverlayProps = { recording: Recording; nowMs: number };

export function RecordingOverlay({ recording, nowMs }: RecordingOverlayProps): ReactNode {
  const access = useSensorAccess();
  const isOnline = useIsOnline();
  const gpsStatus = getGpsStatus(recording.lastFix, nowMs);
  // A lost signal has its own warning.
  const hasGpsBadge = gpsStatus !== 'ready' && (isPaused(recording) || !isSignalLost(recording, nowMs));

  const badges = (
    <>
      <LiveShareControl activityId={recording.activityId} gpsStatus={gpsStatus} />
      {!isOnline && recording.writeFailedAt === null && (
        <Badge icon={CloudOff} tone="warning" label="Saved on device" />
      )}
      {hasGpsBadge && <GpsBadge status={gpsStatus} />}
    </>
  );
  return (
    <MapOverlay
      leading={<IconButton icon={ChevronDown} label="Minimize" onPress={() => router.navigate('/')} />}
      trailing={<VoiceButton />}
      badges={badges}
    >
      {access && (
        <WarningList warnings={listRecordingWarnings(recording, access, nowMs)} access={access} isSequential />
      )}
    </MapOverlay>
  );
}
