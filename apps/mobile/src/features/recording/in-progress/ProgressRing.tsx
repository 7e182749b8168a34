import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, type SharedValue } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { colors } from '../../../ui/tokens.ts';

type ProgressRingProps = { diameter: number; strokeWidth: number; fraction: SharedValue<number>; hasTrack?: boolean };

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** A ring that covers its parent and fills clockwise from the top. */
export function ProgressRing({ diameter, strokeWidth, fraction, hasTrack }: ProgressRingProps): ReactNode {
  const circle = { cx: diameter / 2, cy: diameter / 2, r: (diameter - strokeWidth) / 2, strokeWidth, fill: 'none' };
  const circumference = 2 * Math.PI * circle.r;
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: circumference * (1 - fraction.get()) }));
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.ring]}>
      <Svg width={diameter} height={diameter}>
        {hasTrack && <Circle {...circle} stroke={colors.surfaceRaised} />}
        <AnimatedCircle
          {...circle}
          stroke={colors.accent}
          strokeDasharray={[circumference, circumference]}
          animatedProps={animatedProps}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ ring: { pointerEvents: 'none', transform: [{ rotate: '-90deg' }] } });
