import type { Activity } from '@streetglow/api/contracts/activities';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useIsOnline } from '../../data/device-hooks.ts';
import { getErrorMessage } from '../../data/errors.ts';
import { Card } from '../../ui/Card.tsx';
import { LoadingState } from '../../ui/LoadingState.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { Skeleton } from '../../ui/Skeleton.tsx';
import { Text } from '../../ui/Text.tsx';
import { SplitsChart } from './SplitsChart.tsx';
import { useRouteDetails } from './use-route-details.ts';

const SKELETON_WIDTHS = ['70%', '85%', '75%', '95%'] as const;

/** The splits chart, or the state of the track points that it needs. */
export function SplitsSection({ activity }: { activity: Activity }): ReactNode {
  const isOnline = useIsOnline();
  const { data: routeDetails, error, refetch } = useRouteDetails(activity);

  if (routeDetails) {
    // A single split only repeats the average pace.
    return routeDetails.splitBars.length > 1 && <SplitsChart bars={routeDetails.splitBars} type={activity.type} />;
  }
  if (error && !isOnline) {
    return (
      <Notice
        icon={CloudOff}
        title="Details aren’t on this phone yet"
        message="Splits, hidden parts and GPX sharing will appear when you’re back online."
      />
    );
  }
  if (error) {
    return (
      <Notice
        icon={CloudAlert}
        tone="warning"
        title="Couldn’t load the details"
        message={getErrorMessage(error)}
        action={{ label: 'Retry', accessibilityLabel: 'Retry loading the details', onPress: () => void refetch() }}
      />
    );
  }
  return (
    <Card>
      <Text variant="label">Splits</Text>
      <LoadingState label="Loading splits">
        {SKELETON_WIDTHS.map((width) => (
          <Skeleton key={width} width={width} />
        ))}
      </LoadingState>
    </Card>
  );
}
