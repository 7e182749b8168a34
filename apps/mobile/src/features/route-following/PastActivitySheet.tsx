import type { Activity } from '@streetglow/api/contracts/activities';
import { decodePolyline } from '@streetglow/core/polyline';
import { formatDistance } from '@streetglow/core/units';
import History from 'lucide-react-native/icons/history';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useUnitSystem } from '../../data/account.ts';
import { useLocalData } from '../../data/local-data.ts';
import { useServices, type UserServices } from '../../data/services.ts';
import { formatDay, getDateContext } from '../../ui/date-format.ts';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Numeral } from '../../ui/Numeral.tsx';
import { RouteThumbnail } from '../../ui/RouteThumbnail.tsx';
import { Sheet } from '../../ui/Sheet.tsx';
import { Text } from '../../ui/Text.tsx';
import { getActivityTitle } from '../activities/activity-labels.ts';
import { hasRoute } from '../activities/activity-route.ts';
import { listSavedActivities } from '../activities/local-activities.ts';
import { openLoops } from '../loops/open-loops.ts';

type PastActivitySheetProps = { isVisible: boolean; onSelect: (activity: Activity) => void; onClose: () => void };

type PastActivityListProps = { onSelect: (activity: Activity) => void; onFindLoop: () => void };

const MAX_ACTIVITY_COUNT = 30;

function readRecentActivities(services: UserServices): Activity[] {
  return listSavedActivities(services, MAX_ACTIVITY_COUNT);
}

export function PastActivitySheet({ isVisible, onSelect, onClose }: PastActivitySheetProps): ReactNode {
  function selectActivity(activity: Activity): void {
    onClose();
    onSelect(activity);
  }

  function findLoop(): void {
    onClose();
    openLoops();
  }

  return (
    <Sheet isVisible={isVisible} title="Past activities" onClose={onClose}>
      <PastActivityList onSelect={selectActivity} onFindLoop={findLoop} />
    </Sheet>
  );
}

function PastActivityList({ onSelect, onFindLoop }: PastActivityListProps): ReactNode {
  const recentActivities = useLocalData('activities', readRecentActivities);
  const activities = recentActivities.filter(hasRoute);
  const isTruncated = recentActivities.length === MAX_ACTIVITY_COUNT;
  if (activities.length === 0 && !isTruncated) {
    return (
      <EmptyState
        icon={History}
        title="No routes yet"
        message="Save a run, walk or ride, and you can follow it again from here."
        action={{ label: 'Find a loop instead', onPress: onFindLoop }}
      />
    );
  }
  return (
    <>
      <View>
        {activities.map((activity) => (
          <PastActivityRow key={activity.id} activity={activity} onPress={() => onSelect(activity)} />
        ))}
      </View>
      {isTruncated && (
        <Text variant="footnote" color="textSecondary" align="center">
          To follow an older one, open it in History.
        </Text>
      )}
    </>
  );
}

function PastActivityRow({ activity, onPress }: { activity: Activity; onPress: () => void }): ReactNode {
  const dateContext = getDateContext(useServices().platform, activity.timeZone);
  const unitSystem = useUnitSystem();
  const lines = useMemo(() => activity.routePreview.map(decodePolyline), [activity]);
  return (
    <ListRow
      title={getActivityTitle(activity)}
      subtitle={formatDay(activity.startedAt, dateContext)}
      numberOfLines={2}
      leading={<RouteThumbnail lines={lines} size={54} />}
      trailing={<Numeral size="sm" {...formatDistance(activity.statistics.distanceMeters, unitSystem, 1)} />}
      hasChevron={false}
      onPress={onPress}
    />
  );
}
