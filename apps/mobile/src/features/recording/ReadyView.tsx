import type { ReactNode } from 'react';
import { useCurrentPosition } from '../map/use-current-position.ts';
import { getGpsStatus } from './gps-status.ts';
import { GpsBadge } from './GpsBadge.tsx';
import { EMPTY_LIVE_LINE } from './live-line.ts';
import { MapOverlay } from './MapOverlay.tsx';
import { READY_PANEL_OVERLAP, ReadyPanel } from './ReadyPanel.tsx';
import { findLocationBlocker, listPermissionWarnings } from './recording-warnings.ts';
import { RecordMap } from './RecordMap.tsx';
import { useSelectedActivityType } from './selected-activity-type.ts';
import { useSensorAccess } from './sensor-access.ts';
import { useCurrentTime } from './use-current-time.ts';
import { WarningList } from './WarningList.tsx';

/** The Record screen before Start. */
export function ReadyView(): ReactNode {
  const type = useSelectedActivityType();
  const access = useSensorAccess();
  const nowMs = useCurrentTime();
  const { position } = useCurrentPosition({ isEnabled: access?.isLocationServiceEnabled });
  return (
    <>
      <RecordMap
        type={type}
        position={position}
        line={EMPTY_LIVE_LINE}
        isRecording={false}
        paddingBottom={READY_PANEL_OVERLAP}
      >
        {access && !findLocationBlocker(access) && (
          <MapOverlay badges={<GpsBadge status={getGpsStatus(position, nowMs)} />}>
            <WarningList warnings={listPermissionWarnings(access)} access={access} />
          </MapOverlay>
        )}
      </RecordMap>
      <ReadyPanel access={access} />
    </>
  );
}
