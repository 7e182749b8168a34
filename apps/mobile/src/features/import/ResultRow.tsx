import type { Activity } from '@streetglow/api/contracts/activities';
import type { ImportResult } from '@streetglow/api/contracts/imports';
import { decodePolyline } from '@streetglow/core/polyline';
import { formatDistance, joinMeasurement } from '@streetglow/core/units';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CopyCheck from 'lucide-react-native/icons/copy-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUnitSystem } from '../../data/account.ts';
import { useUserServices } from '../../data/services.ts';
import { formatDay, getDateContext } from '../../ui/date-format.ts';
import { Icon } from '../../ui/Icon.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { RouteThumbnail } from '../../ui/RouteThumbnail.tsx';
import { radii, tones } from '../../ui/tokens.ts';
import { ACTIVITY_TYPE_ICONS } from '../activities/activity-icons.ts';
import { getActivityTitle } from '../activities/activity-labels.ts';
import { useActivity } from '../activities/use-activity.ts';

const THUMBNAIL_SIZE = 48;

const STATUS_STYLES = {
  imported: { icon: Check, tone: 'success', defaultMessage: 'Added, and deleted since' },
  duplicate: { icon: CopyCheck, tone: 'neutral', defaultMessage: 'Already in your history' },
  skipped: { icon: CircleMinus, tone: 'neutral', defaultMessage: 'Skipped' },
  failed: { icon: TriangleAlert, tone: 'warning', defaultMessage: 'Failed' },
} as const;

export function ResultRow({ result }: { result: ImportResult }): ReactNode {
  const activity = useActivity(result.activityId ?? '')?.activity;
  if (activity && result.status === 'imported') return <ImportedActivityRow activity={activity} />;

  const { icon, tone, defaultMessage } = STATUS_STYLES[result.status];
  const { color, backgroundColor } = tones[tone];
  return (
    <ListRow
      title={result.fileName}
      subtitle={result.message ?? defaultMessage}
      leading={
        <View style={[styles.statusIcon, { backgroundColor }]}>
          <Icon icon={icon} color={color} />
        </View>
      }
      onPress={activity && (() => openActivity(activity))}
    />
  );
}

function ImportedActivityRow({ activity }: { activity: Activity }): ReactNode {
  const dateContext = getDateContext(useUserServices().platform, activity.timeZone);
  const distance = formatDistance(activity.statistics.distanceMeters, useUnitSystem());
  const lines = useMemo(() => activity.routePreview.map(decodePolyline), [activity]);

  return (
    <ListRow
      title={getActivityTitle(activity)}
      subtitle={`${joinMeasurement(distance)} · ${formatDay(activity.startedAt, dateContext)}`}
      numberOfLines={1}
      leading={<RouteThumbnail lines={lines} size={THUMBNAIL_SIZE} emptyIcon={ACTIVITY_TYPE_ICONS[activity.type]} />}
      onPress={() => openActivity(activity)}
    />
  );
}

function openActivity({ id }: Activity): void {
  router.navigate(`/activity/${id}`);
}

const styles = StyleSheet.create({
  statusIcon: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
  },
});
