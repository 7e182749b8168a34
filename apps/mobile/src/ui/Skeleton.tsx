import { useEffect, type ReactNode } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { colors, radii } from './tokens.ts';

type SkeletonProps = { width?: DimensionValue; height?: DimensionValue; radius?: number };

const PULSE_DURATION_MS = 900;
const MIN_OPACITY = 0.45;
const MAX_OPACITY = 0.85;

/** One placeholder block. The defaults stand for a line of text. */
export function Skeleton({ width = '100%', height = 14, radius = radii.full }: SkeletonProps): ReactNode {
  const opacity = useSharedValue(MAX_OPACITY);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(MIN_OPACITY, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      style={[{ width, height, borderRadius: radius, backgroundColor: colors.surfaceRaised }, pulseStyle]}
    />
  );
}
