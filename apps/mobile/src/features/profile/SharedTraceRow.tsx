import type { SharedTrace } from '@streetglow/api/contracts/profiles';
import { decodePolyline } from '@streetglow/core/polyline';
import { formatDistance, joinMeasurement } from '@streetglow/core/units';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUnitSystem } from '../../data/account.ts';
import { useUserServices } from '../../data/services.ts';
import { getDateContext } from '../../ui/date-format.ts';
import { Icon } from '../../ui/Icon.tsx';
import { Numeral } from '../../ui/Numeral.tsx';
import { RouteThumbnail } from '../../ui/RouteThumbnail.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { ACTIVITY_TYPE_ICONS } from '../activities/activity-icons.ts';
import { formatSharedTraceDay, getSharedTraceTitle } from './shared-trace-labels.ts';

export function SharedTraceRow({ userId, trace }: { userId: string; trace: SharedTrace }): ReactNode {
  const lines = useMemo(() => trace.encodedLines.map(decodePolyline), [trace]);
  const title = getSharedTraceTitle(trace);
  const distance = formatDistance(trace.visibleMeters, useUnitSystem(), 1);
  const day = formatSharedTraceDay(trace, getDateContext(useUserServices().platform));
  return (
    <Touchable
      aria-label={[title, joinMeasurement(distance), day].join(', ')}
      onPress={() => router.navigate({ pathname: '/shared-trace', params: { userId, activityId: trace.activityId } })}
      style={styles.row}
    >
      <RouteThumbnail lines={lines} />
      <View style={styles.content}>
        <View style={styles.titleRow}>
          <Icon icon={ACTIVITY_TYPE_ICONS[trace.type]} color="textSecondary" size={16} />
          <Text variant="bodyStrong" numberOfLines={1} style={styles.content}>
            {title}
          </Text>
        </View>
        <Numeral size="sm" {...distance} />
        <Text variant="caption" color="textSecondary">
          {day}
        </Text>
      </View>
      <Icon icon={ChevronRight} color="textSecondary" size={18} />
    </Touchable>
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
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
