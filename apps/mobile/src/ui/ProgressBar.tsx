import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { colors, radii } from './tokens.ts';

type ProgressBarProps = {
  label: string;
  /** From 0 to 1, or null when the total is unknown. */
  fraction: number | null;
};

const INDETERMINATE_WIDTH_PERCENT = 35;
const INDETERMINATE_DURATION_MS = 1000;

export function ProgressBar({ label, fraction }: ProgressBarProps): ReactNode {
  const percent = fraction === null ? undefined : Math.round(100 * Math.min(1, Math.max(0, fraction)));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      {percent === undefined ? <IndeterminateFill /> : <View style={[styles.fill, { width: `${percent}%` }]} />}
    </View>
  );
}

function IndeterminateFill(): ReactNode {
  const offsetPercent = useSharedValue(0);
  useEffect(() => {
    const traversal = withTiming(100 - INDETERMINATE_WIDTH_PERCENT, { duration: INDETERMINATE_DURATION_MS });
    offsetPercent.set(withRepeat(traversal, -1, true));
  }, [offsetPercent]);
  const offsetStyle = useAnimatedStyle(() => ({ left: `${offsetPercent.get()}%` }));
  return <Animated.View style={[styles.fill, styles.indeterminate, offsetStyle]} />;
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radii.full, backgroundColor: colors.track, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radii.full, backgroundColor: colors.accent },
  indeterminate: { width: `${INDETERMINATE_WIDTH_PERCENT}%` },
});
