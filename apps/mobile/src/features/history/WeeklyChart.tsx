import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text.tsx';
import { colors, MAX_FONT_SCALE, spacing } from '../../ui/tokens.ts';
import { findMonthLabel } from './history-format.ts';
import type { WeekTotals } from './weekly-totals.ts';

type WeeklyChartProps = {
  weeks: readonly WeekTotals[];
  selectedIndex: number;
  /** Describes the selected week to screen readers. */
  valueText: string;
  languageTag: string;
  onSelect: (index: number) => void;
};

const MAX_BAR_HEIGHT = 64;
const EMPTY_BAR_HEIGHT = 3;
const MONTH_LABEL_WIDTH = 52;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** One control, because twelve bars are each narrower than a touch target. A tap selects the nearest bar. */
export function WeeklyChart({ weeks, selectedIndex, valueText, languageTag, onSelect }: WeeklyChartProps): ReactNode {
  const [width, setWidth] = useState(1);
  const maxDistanceMeters = Math.max(1, ...weeks.map((week) => week.distanceMeters));

  function selectWeek(index: number): void {
    onSelect(Math.min(Math.max(index, 0), weeks.length - 1));
  }

  function computeBarHeight({ distanceMeters }: WeekTotals): number {
    return EMPTY_BAR_HEIGHT + (distanceMeters / maxDistanceMeters) * (MAX_BAR_HEIGHT - EMPTY_BAR_HEIGHT);
  }

  return (
    <View
      accessible
      // role="slider" sets no trait on iOS, so VoiceOver would not offer its adjustment gesture.
      accessibilityRole="adjustable"
      aria-label={`Distance in the last ${weeks.length} weeks`}
      aria-valuetext={valueText}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        selectWeek(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
      }
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderRelease={({ nativeEvent }) => selectWeek(Math.floor((nativeEvent.locationX / width) * weeks.length))}
      style={styles.chart}
    >
      {weeks.map((week, index) => (
        <View key={week.weekStart} style={styles.column}>
          <View style={styles.barArea}>
            <View
              style={[styles.bar, index === selectedIndex && styles.selectedBar, { height: computeBarHeight(week) }]}
            />
          </View>
          <View style={styles.monthLabel}>
            <Text
              variant="caption"
              color="textSecondary"
              align="center"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
            >
              {findMonthLabel(week.weekStart, languageTag)}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // `box-only` makes `locationX` relative to the chart instead of the touched bar.
  chart: { flexDirection: 'row', marginHorizontal: -spacing.xs, pointerEvents: 'box-only' },
  column: { flex: 1, alignItems: 'center', gap: 6 },
  barArea: { height: MAX_BAR_HEIGHT, alignSelf: 'stretch', justifyContent: 'flex-end', paddingHorizontal: spacing.xs },
  bar: { borderRadius: 5, backgroundColor: colors.track },
  selectedBar: { backgroundColor: colors.accent },
  monthLabel: { width: MONTH_LABEL_WIDTH },
});
