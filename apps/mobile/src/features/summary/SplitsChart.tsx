import type { ActivityType } from '@streetglow/core/activity';
import { formatDistance, joinMeasurement } from '@streetglow/core/units';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useUnitSystem } from '../../data/account.ts';
import { Button } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { Numeral } from '../../ui/Numeral.tsx';
import { Text } from '../../ui/Text.tsx';
import { colors, spacing } from '../../ui/tokens.ts';
import { formatPaceOrSpeed } from '../activities/activity-labels.ts';
import type { SplitBar } from './split-bars.ts';

/** Holds a 10 km run with its partial last split. */
const COLLAPSED_BAR_COUNT = 11;
const LABEL_CHARACTER_WIDTH = 9;
const VALUE_WIDTH = 44;

export function SplitsChart({ bars, type }: { bars: readonly SplitBar[]; type: ActivityType }): ReactNode {
  const unitSystem = useUnitSystem();
  const { fontScale } = useWindowDimensions();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleBars = isExpanded ? bars : bars.slice(0, COLLAPSED_BAR_COUNT);
  const distanceUnit = formatDistance(null, unitSystem).unit;
  // Equal column widths give every bar the same origin and scale.
  const labelWidth = Math.max(...visibleBars.map((bar) => bar.label.length)) * LABEL_CHARACTER_WIDTH * fontScale;

  function renderBar({ label, metersPerSecond, lengthFraction, isFastest }: SplitBar): ReactNode {
    const pace = formatPaceOrSpeed(type, metersPerSecond, unitSystem);
    const description = `Split to ${label} ${distanceUnit}: ${joinMeasurement(pace)}${isFastest ? ', fastest' : ''}`;
    return (
      <View key={label} accessible role="group" aria-label={description} style={styles.row}>
        <Text variant="caption" color="textSecondary" style={{ width: labelWidth }}>
          {label}
        </Text>
        <View style={styles.barArea}>
          <View style={[styles.bar, isFastest && styles.fastestBar, { width: `${lengthFraction * 100}%` }]} />
        </View>
        <View style={[styles.value, { width: VALUE_WIDTH * fontScale }]}>
          <Numeral value={pace.value} size="xs" />
        </View>
      </View>
    );
  }

  return (
    <Card>
      <View style={styles.titleRow}>
        <Text role="heading" variant="label">
          Splits
        </Text>
        <Text variant="caption" color="textSecondary">
          {type === 'ride' ? formatPaceOrSpeed(type, null, unitSystem).unit : `Pace per ${distanceUnit}`}
        </Text>
      </View>
      <View style={styles.rows}>{visibleBars.map(renderBar)}</View>
      {bars.length > COLLAPSED_BAR_COUNT && (
        <Button
          label={isExpanded ? 'Show fewer' : `Show all ${bars.length} splits`}
          variant="secondary"
          size="small"
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', justifyContent: 'space-between' },
  rows: { gap: 5 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  barArea: { flex: 1 },
  bar: { height: 14, minWidth: spacing.xs, borderRadius: 5, backgroundColor: colors.track },
  fastestBar: { backgroundColor: colors.accent },
  value: { alignItems: 'flex-end' },
});
