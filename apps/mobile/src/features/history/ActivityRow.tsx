import type { Activity } from '@streetglow/api/contracts/activities';
import { decodePolyline } from '@streetglow/core/polyline';
import { computeSpeed, formatDistance, formatDuration, joinMeasurement } from '@streetglow/core/units';
import { router } from 'expo-router';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUnitSystem } from '../../data/account.ts';
import { useUserServices } from '../../data/services.ts';
import { findRelativeDayName, formatLocalTime, getDateContext, type LocalTime } from '../../ui/date-format.ts';
import { Icon } from '../../ui/Icon.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { Numeral } from '../../ui/Numeral.tsx';
import { RouteThumbnail } from '../../ui/RouteThumbnail.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { useIsSmallScreen } from '../../ui/use-is-small-screen.ts';
import { ACTIVITY_TYPE_ICONS } from '../activities/activity-icons.ts';
import { formatPaceOrSpeed, getActivityTitle } from '../activities/activity-labels.ts';
import { SYNC_BADGES, SyncBadge } from '../activities/SyncBadge.tsx';
import { useActivity } from '../activities/use-activity.ts';
import { useSyncStatus } from '../activities/use-sync-status.ts';

type ActivityRowProps = { activityId: string; localStartTime: LocalTime; onOpenMenu: (activity: Activity) => void };

export function ActivityRow({ activityId, localStartTime, onOpenMenu }: ActivityRowProps): ReactNode {
  const dateContext = getDateContext(useUserServices().platform);
  const unitSystem = useUnitSystem();
  const thumbnailSize = useIsSmallScreen() ? 60 : 76;
  const syncState = useSyncStatus(activityId).state;
  const activity = useActivity(activityId)?.activity;
  const lines = useMemo(() => activity?.routePreview.map(decodePolyline) ?? [], [activity]);
  // The list removes the row of a deleted activity one render later.
  if (!activity) return null;

  const { distanceMeters, movingSeconds } = activity.statistics;
  const title = getActivityTitle(activity);
  const distance = formatDistance(distanceMeters, unitSystem);
  const details = [
    findRelativeDayName(localStartTime, dateContext) ??
      formatLocalTime(localStartTime, 'weekdayDay', dateContext.languageTag),
    formatDuration(movingSeconds),
    joinMeasurement(formatPaceOrSpeed(activity.type, computeSpeed(distanceMeters, movingSeconds), unitSystem)),
  ];
  return (
    <View>
      <Touchable
        aria-label={[title, joinMeasurement(distance), ...details, SYNC_BADGES[syncState].label].join(', ')}
        onPress={() => router.navigate(`/activity/${activityId}`)}
        onLongPress={() => onOpenMenu(activity)}
        style={styles.row}
      >
        <RouteThumbnail lines={lines} size={thumbnailSize} emptyIcon={ACTIVITY_TYPE_ICONS[activity.type]} />
        <View style={styles.content}>
          <View style={styles.titleRow}>
            <Icon icon={ACTIVITY_TYPE_ICONS[activity.type]} color="textSecondary" size={16} />
            <Text variant="bodyStrong" numberOfLines={1} style={styles.content}>
              {title}
            </Text>
          </View>
          <View style={styles.distanceRow}>
            <Numeral size="sm" {...distance} />
            {syncState !== 'synced' && <SyncBadge state={syncState} />}
          </View>
          <View style={styles.detailsRow}>
            <Text variant="caption" color="textSecondary" style={styles.content}>
              {details.join(' · ')}
            </Text>
            {syncState === 'synced' && <Icon icon={CloudCheck} color="hiddenTrace" size={16} />}
          </View>
        </View>
      </Touchable>
      <IconButton
        icon={Ellipsis}
        label={`Options for ${title}`}
        variant="plain"
        color="textSecondary"
        onPress={() => onOpenMenu(activity)}
        style={styles.menuButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.screenMargin,
  },
  content: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingRight: spacing.xxxl },
  distanceRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  detailsRow: { flexDirection: 'row', alignItems: 'center' },
  menuButton: { position: 'absolute', top: 0, right: 7 },
});
