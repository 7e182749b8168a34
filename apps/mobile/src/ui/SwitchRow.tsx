import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { RowContent, type RowContentProps } from './RowContent.tsx';
import { colors, durationsMs, radii } from './tokens.ts';
import { Touchable } from './Touchable.tsx';

type SwitchRowProps = RowContentProps & { value: boolean; onChange: (value: boolean) => void; isDisabled?: boolean };

const THUMB_DIAMETER = 27;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 2;
const TIMING = { duration: durationsMs.short };

/** A labelled switch. The whole row is the touch target. */
export function SwitchRow({ value, onChange, isDisabled, ...contentProps }: SwitchRowProps): ReactNode {
  const trackStyle = useAnimatedStyle(() => ({
    backgroundColor: withTiming(value ? colors.accent : colors.track, TIMING),
  }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, TIMING) }],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={contentProps.title}
      aria-checked={value}
      accessibilityHint={contentProps.subtitle}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
    >
      <RowContent {...contentProps}>
        <Animated.View style={[styles.track, trackStyle]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </Animated.View>
      </RowContent>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: THUMB_DIAMETER + THUMB_TRAVEL + 2 * TRACK_PADDING, padding: TRACK_PADDING, borderRadius: radii.full },
  thumb: { width: THUMB_DIAMETER, height: THUMB_DIAMETER, borderRadius: radii.full, backgroundColor: colors.text },
});
