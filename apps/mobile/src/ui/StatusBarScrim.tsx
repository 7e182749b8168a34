import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Defs, LinearGradient, Rect, Stop, Svg } from 'react-native-svg';
import { colors, spacing } from './tokens.ts';

type StatusBarScrimProps = {
  /** How far the scrim extends below the status bar. */
  extraHeight?: number;
};

/** Darkens the top of a full-bleed map or photo, so that the status bar stays legible. */
export function StatusBarScrim({ extraHeight = spacing.xxxl }: StatusBarScrimProps): ReactNode {
  const insets = useSafeAreaInsets();
  const gradientId = useId();
  return (
    <View aria-hidden style={[styles.scrim, { height: insets.top + extraHeight }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0.35} stopColor={colors.background} stopOpacity={0.8} />
            <Stop offset={1} stopColor={colors.background} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
