import type { ReactNode } from 'react';
import { useIsSmallScreen } from '../../../ui/use-is-small-screen.ts';
import { DOCKED_PANEL_OVERLAP } from '../../map/DockedPanel.tsx';
import { useCurrentPosition } from '../../map/use-current-position.ts';
import { getGpsStatus } from '../gps-status.ts';
import { EMPTY_LIVE_LINE } from '../live-line.ts';
import { GpsBadge } from '../map/GpsBadge.tsx';
import { MapOverlay } from '../map/MapOverlay.tsx';
import { RecordMap } from '../map/RecordMap.tsx';
import { useSelectedActivityType } from '../selected-activity-type.ts';
import { useCurrentTime } from '../use-current-time.ts';
import { findLocationBlocker, listPermissionWarnings } from '../warnings/recording-warnings.ts';
import { useSensorAccess } from '../warnings/use-sensor-access.ts';
import { WarningList } from '../warnings/WarningList.tsx';
import { ReadyPanel } from './ReadyPanel.tsx';

/** The Record screen before Start. */
export function ReadyView(): ReactNode {
  const type = useSelectedActivityType();
  const access = useSensorAccess();
  const nowMs = useCurrentTime();
  const isSmallScreen = useIsSmallScreen();
  const { position } = useCurrentPosition({ isEnabled: access?.isLocationServiceEnabled });
  return (
    <>
      <RecordMap
        type={type}
        position={access?.isLocationServiceEnabled ? position : null}
        line={EMPTY_LIVE_LINE}
        isRecording={false}
        paddingBottom={DOCKED_PANEL_OVERLAP}
      >
        {access && !findLocationBlocker(access) && (
          <MapOverlay badges={<GpsBadge status={getGpsStatus(position, nowMs)} />}>
            {/* On a small screen, a second warning would cover the position marker. */}
            <WarningList warnings={listPermissionWarnings(access)} access={access} isSequential={isSmallScreen} />
          </MapOverlay>
        )}
      </RecordMap>
      <ReadyPanel access={access} />
    </>
  );
}
