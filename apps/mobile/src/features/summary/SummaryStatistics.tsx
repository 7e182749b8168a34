import type { Activity } from '@streetglow/api/contracts/activities';
import { SECOND_MS } from '@streetglow/core/clock';
import { computeSpeed, formatDistance, formatDuration, formatElevation } from '@streetglow/core/units';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useUnitSystem } from '../../data/account.ts';
import { Numeral } from '../../ui/Numeral.tsx';
import { Statistic } from '../../ui/Statistic.tsx';
import { spacing } from '../../ui/tokens.ts';
import { useIsSmallScreen } from '../../ui/use-is-small-screen.ts';
import { formatPaceOrSpeed } from '../activities/activity-labels.ts';
import { SummaryBadges } from './SummaryBadges.tsx';

const SMALL_SCREEN_DISTANCE_SIZE = 56;
const MAX_THREE_COLUMN_FONT_SCALE = 1.15;

export function SummaryStatistics({ activity, isSaved }: { activity: Activity; isSaved: boolean }): ReactNode {
  const unitSystem = useUnitSystem();
  const isSmallScreen = useIsSmallScreen();
  const hasLargeText = useWindowDimensions().fontScale > MAX_THREE_COLUMN_FONT_SCALE;
  const { type, stepCount, startedAt, endedAt } = activity;
  const { distanceMeters, movingSeconds, elevationGainMeters } = activity.statistics;
  const distance = formatDistance(distanceMeters, unitSystem);

  const statistics: { label: string; value: string; unit?: string }[] = [
    { label: 'Moving time', value: formatDuration(movingSeconds) },
    { label: 'Elapsed time', value: formatDuration((endedAt - startedAt) / SECOND_MS) },
    {
      label: type === 'ride' ? 'Avg speed' : 'Avg pace',
      ...formatPaceOrSpeed(type, computeSpeed(distanceMeters, movingSeconds), unitSystem),
    },
  ];
  if (type !== 'ride' && stepCount !== null) {
    // Every other number uses a decimal point, so the group separator is a comma in every locale.
    statistics.push({ label: 'Steps', value: stepCount.toLocaleString('en-US') });
  }
  if (elevationGainMeters !== null) {
    statistics.push({ label: 'Elevation gain', ...formatElevation(elevationGainMeters, unitSystem) });
  }

  const cellStyle = hasLargeText || statistics.length === 4 ? styles.halfCell : styles.thirdCell;

  return (
    <View style={styles.container}>
      <View style={styles.distanceRow}>
        <View accessible role="group" aria-label={`Distance: ${distance.value} ${distance.unit}`}>
          <Numeral size={isSmallScreen ? SMALL_SCREEN_DISTANCE_SIZE : 'xl'} {...distance} />
        </View>
        <SummaryBadges activity={activity} isSaved={isSaved} />
      </View>
      <View style={styles.grid}>
        {statistics.map((statistic) => (
          <View key={statistic.label} style={cellStyle}>
            <Statistic size={isSmallScreen ? 'sm' : 'md'} {...statistic} />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingBottom: spacing.xs },
  distanceRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  halfCell: { width: '50%' },
  thirdCell: { width: '33.3%' },
});
