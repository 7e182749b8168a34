import type { ActivityType } from '@streetglow/core/activity';
import { formatDistance, formatDuration, joinMeasurement } from '@streetglow/core/units';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useUnitSystem } from '../../../data/account.ts';
import { Numeral } from '../../../ui/Numeral.tsx';
import { Statistic } from '../../../ui/Statistic.tsx';
import { StatisticRow } from '../../../ui/StatisticRow.tsx';
import { Text } from '../../../ui/Text.tsx';
import { colors, MAX_FONT_SCALE, numeralSizes, radii, spacing } from '../../../ui/tokens.ts';
import { useIsSmallScreen } from '../../../ui/use-is-small-screen.ts';
import { formatPaceOrSpeed } from '../../activities/activity-labels.ts';
import type { RecordingMetrics } from '../recording-metrics.ts';

type RecordingStatisticsProps = { type: ActivityType; metrics: RecordingMetrics };

const DISTANCE_UNIT_NAMES = { metric: 'Kilometres', imperial: 'Miles' };
const REGULAR_FONT_SIZES = { distance: numeralSizes.hero, column: 40 };
const SMALL_FONT_SIZES = { distance: 88, column: 32 };
const COLUMN_COUNT = 3;
/** The mean advance width of the numeral font, as a fraction of its size, plus a margin. */
const CHARACTER_WIDTH_RATIO = 0.48;

function fitFontSize(text: string, availableWidth: number, maxFontSize: number): number {
  return Math.min(maxFontSize, Math.floor(availableWidth / (text.length * CHARACTER_WIDTH_RATIO)));
}

export function RecordingStatistics({ type, metrics }: RecordingStatisticsProps): ReactNode {
  const unitSystem = useUnitSystem();
  const contentWidth = useWindowDimensions().width - 2 * spacing.screenMargin;
  const maxFontSizes = useIsSmallScreen() ? SMALL_FONT_SIZES : REGULAR_FONT_SIZES;

  const distance = formatDistance(metrics.distanceMeters, unitSystem);
  const elapsedTime = formatDuration(metrics.elapsedSeconds);
  const movingTime = formatDuration(metrics.movingSeconds);
  const current = formatPaceOrSpeed(type, metrics.currentSpeedMetersPerSecond, unitSystem);
  const average = formatPaceOrSpeed(type, metrics.averageSpeedMetersPerSecond, unitSystem);
  const [currentLabel, averageLabel] = type === 'ride' ? [current.unit, `Avg ${average.unit}`] : ['Pace', 'Avg pace'];
  const columnFontSize = fitFontSize(elapsedTime, contentWidth / COLUMN_COUNT, maxFontSizes.column);

  return (
    <>
      <View accessible role="group" aria-label={`Distance: ${joinMeasurement(distance)}`} style={styles.distance}>
        <Numeral value={distance.value} size={fitFontSize(distance.value, contentWidth, maxFontSizes.distance)} />
        <Text
          variant="callout"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
          style={styles.unit}
        >
          {DISTANCE_UNIT_NAMES[unitSystem]}
        </Text>
      </View>
      <StatisticRow>
        <Statistic label="Time" value={elapsedTime} size={columnFontSize} align="center" />
        <Statistic label={currentLabel} value={current.value} size={columnFontSize} align="center" />
        <Statistic label={averageLabel} value={average.value} size={columnFontSize} align="center" />
      </StatisticRow>
      <View accessible role="group" aria-label={`Moving time: ${movingTime}`} style={styles.movingTime}>
        <Text variant="caption" color="textSecondary">
          Moving time
        </Text>
        <Numeral value={movingTime} size="xs" />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  distance: { alignItems: 'center' },
  unit: { marginTop: -spacing.sm },
  movingTime: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
});
