import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState, type ReactNode } from 'react';
import { useIsOnline } from '../../data/device-hooks.ts';
import { Badge } from '../../ui/Badge.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { LiveShareControl } from '../live/LiveShareControl.tsx';
import { GpsBadge } from './GpsBadge.tsx';
import { getGpsStatus } from './gps-status.ts';
import { MapOverlay } from './MapOverlay.tsx';
import { listRecordingWarnings, type RecordingWarning } from './recording-warnings.ts';
import type { Recording } from './recording.ts';
import { useSensorAccess } from './sensor-access.ts';
import { WarningList } from './WarningList.tsx';

type RecordingOverlayProps = { recording: Recording; nowMs: number };

export function RecordingOverlay({ recording, nowMs }: RecordingOverlayProps): ReactNode {
  const access = useSensorAccess();
  const isOnline = useIsOnline();
  const [dismissedWarnings, setDismissedWarnings] = useState<RecordingWarning[]>([]);
  const gpsStatus = getGpsStatus(recording.lastFix, nowMs);
  const warnings = access ? listRecordingWarnings(recording, access, nowMs) : [];
  const activeWarnings = warnings.filter((warning) => warning.isCritical || !dismissedWarnings.includes(warning));

  const badges = (
    <>
      <LiveShareControl activityId={recording.activityId} gpsStatus={gpsStatus} />
      {!isOnline && recording.writeFailedAt === null && (
        <Badge icon={CloudOff} tone="warning" label="Saved on device" />
      )}
      {gpsStatus !== 'ready' && <GpsBadge status={gpsStatus} />}
    </>
  );
  return (
    <MapOverlay
      leading={<IconButton icon={ChevronDown} label="Minimize" onPress={() => router.navigate('/')} />}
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
