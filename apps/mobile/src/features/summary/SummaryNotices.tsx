import type { Activity } from '@streetglow/api/contracts/activities';
import { formatShortDistance, joinMeasurement } from '@streetglow/core/units';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Info from 'lucide-react-native/icons/info';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import type { ReactNode } from 'react';
import { useUnitSystem } from '../../data/account.ts';
import { Notice } from '../../ui/Notice.tsx';
import { hasRoute } from '../activities/activity-route.ts';
import { UnverifiedNotice } from './UnverifiedNotice.tsx';
import { useRouteDetails } from './use-route-details.ts';

/** `unverifiedMeters` is a difference of sums, so a smaller value is rounding error. */
const MIN_REPORTED_METERS = 10;

export function SummaryNotices({ activity }: { activity: Activity }): ReactNode {
  const unitSystem = useUnitSystem();
  const isEntirelyHidden = useRouteDetails(activity).data?.visibleLines.length === 0;
  if (!hasRoute(activity)) return <NoRouteNotice activity={activity} />;

  const { unverifiedReason, unverifiedMeters, signalGapCount, signalGapMeters } = activity.statistics;
  const formatLength = (meters: number): string => joinMeasurement(formatShortDistance(meters, unitSystem));
  const failedCheck = activity.type === 'ride' ? 'was too fast for a bike' : 'had too few steps or was too fast';
  return (
    <>
      {unverifiedReason && <UnverifiedNotice activity={activity} reason={unverifiedReason} />}
      {unverifiedMeters >= MIN_REPORTED_METERS && (
        <Notice
          icon={Info}
          tone="warning"
          title={`${formatLength(unverifiedMeters)} adds no glow`}
          message={`That part ${failedCheck}. The rest of your ${activity.type} is verified.`}
        />
      )}
      {signalGapCount > 0 && (
        <Notice
          icon={SatelliteDish}
          title={signalGapCount === 1 ? 'GPS signal lost once' : `GPS signal lost ${signalGapCount} times`}
          message={`${formatLength(signalGapMeters)} was measured in a straight line. It counts toward your distance, but adds no glow.`}
        />
      )}
      {isEntirelyHidden && (
        <Notice
          icon={EyeOff}
          title="This whole route is hidden"
          message="It stayed close to your start, your finish or a hidden zone. Only you see it, and it adds no glow."
        />
      )}
    </>
  );
}

function NoRouteNotice({ activity }: { activity: Activity }): ReactNode {
  if (activity.source === 'imported' && activity.pointCount === 0) {
    return (
      <Notice
        icon={MapPinOff}
        title={`Indoor ${activity.type}`}
        message="The file has no route, so there’s no map and no glow. Distance and time come from the device that recorded it."
      />
    );
  }
  // A drive in which every fix is rejected as a jump leaves no route either.
  if (activity.statistics.unverifiedReason === 'too_fast') {
    return <UnverifiedNotice activity={activity} reason="too_fast" />;
  }
  return (
    <Notice
      icon={MapPinOff}
      title="No route was recorded"
      message="GPS didn’t pick up any movement. It works best outdoors, with a clear view of the sky."
    />
  );
}
