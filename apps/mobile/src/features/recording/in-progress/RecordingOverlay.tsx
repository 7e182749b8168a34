import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState, type ReactNode } from 'react';
import { useIsOnline } from '../../../data/device-hooks.ts';
import { Badge } from '../../../ui/Badge.tsx';
import { IconButton } from '../../../ui/IconButton.tsx';
import { LiveShareControl } from '../../live/LiveShareControl.tsx';
import { VoiceButton } from '../../voice/VoiceButton.tsx';
import { getGpsStatus, isSignalLost } from '../gps-status.ts';
import { GpsBadge } from '../map/GpsBadge.tsx';
import { MapOverlay } from '../map/MapOverlay.tsx';
import { isPaused, type Recording } from '../recording.ts';
import { listRecordingWarnings, type RecordingWarning } from '../warnings/recording-warnings.ts';
import { useSensorAccess } from '../warnings/use-sensor-access.ts';
import { WarningList } from '../warnings/WarningList.tsx';

type RecordingOverlayProps = { recording: Recording; nowMs: number };

export function RecordingOverlay({ recording, nowMs }: RecordingOverlayProps): ReactNode {
  const access = useSensorAccess();
  const isOnline = useIsOnline();
  const [dismissedWarnings, setDismissedWarnings] = useState<RecordingWarning[]>([]);
  const gpsStatus = getGpsStatus(recording.lastFix, nowMs);
  const warnings = access ? listRecordingWarnings(recording, access, nowMs) : [];
  const activeWarnings = warnings.filter((warning) => warning.isCritical || !dismissedWarnings.includes(warning));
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
        <WarningList
          warnings={activeWarnings.slice(0, 1)}
          access={access}
          onDismiss={(warning) => setDismissedWarnings([...dismissedWarnings, warning])}
        />
      )}
    </MapOverlay>
  );
}
