import type { ActivityType } from '@streetglow/core/activity';
import { formatDistance, joinMeasurement } from '@streetglow/core/units';
import { useCallback, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUnitSystem } from '../../data/account.ts';
import { useLocalData } from '../../data/local-data.ts';
import { useUserServices, type UserServices } from '../../data/services.ts';
import { formatLocalTime, getDateContext, isInCurrentYear, type LocalTime } from '../../ui/date-format.ts';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/tokens.ts';
import { formatActivityCount } from '../activities/activity-labels.ts';
import { sumActivities } from '../activities/activity-totals.ts';
import { getMonthStart } from './history-list.ts';

type MonthHeadingProps = { monthStart: LocalTime; type: ActivityType | null };

export function MonthHeading({ monthStart, type }: MonthHeadingProps): ReactNode {
  const dateContext = getDateContext(useUserServices().platform);
  const unitSystem = useUnitSystem();
  const readTotals = useCallback(
    (services: UserServices) => sumActivities(services, { start: monthStart, end: getMonthStart(monthStart, 1) }, type),
    [monthStart, type],
  );
  const { activityCount, distanceMeters } = useLocalData('activities', readTotals);
  const monthStyle = isInCurrentYear(monthStart, dateContext) ? 'month' : 'monthYear';
  return (
    <View style={styles.row}>
      <Text role="heading" variant="label">
        {formatLocalTime(monthStart, monthStyle, dateContext.languageTag)}
      </Text>
      <Text variant="caption" color="textSecondary">
        {formatActivityCount(activityCount)} · {joinMeasurement(formatDistance(distanceMeters, unitSystem, 1))}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingTop: spacing.xl,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.screenMargin,
  },
});
