import { Image } from 'expo-image';
import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { MaxFontScaleContext } from './Text.tsx';
import { colors, spacing } from './tokens.ts';

type ArtworkProps = {
  /** A bundled image. */
  source: number;
  minHeight?: number;
  /** Decorative views, drawn above the image's bottom edge. */
  children?: ReactNode;
};

/** An illustration that fills the free height of a full-bleed `ScrollScreen` and fades into the content below. */
export function Artwork({ source, minHeight = 140, children }: ArtworkProps): ReactNode {
  const gradientId = useId();
  return (
    <View aria-hidden style={[styles.container, { minHeight }]}>
      <Image source={source} contentFit="cover" style={StyleSheet.absoluteFill} />
      <View style={styles.fade}>
        <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
          <Defs>
            <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
              <Stop offset={0} stopColor={colors.background} stopOpacity={0.9} />
              <Stop offset={0.07} stopColor={colors.background} stopOpacity={0.8} />
              <Stop offset={0.22} stopColor={colors.background} stopOpacity={0} />
              <Stop offset={0.78} stopColor={colors.background} stopOpacity={0} />
              <Stop offset={0.99} stopColor={colors.background} stopOpacity={1} />
            </LinearGradient>
          </Defs>
          <Rect width={1} height={1} fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      <View style={styles.overlay}>
        <MaxFontScaleContext value={1}>{children}</MaxFontScaleContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  // The extra point covers the seam that pixel rounding leaves below the image.
  fade: { position: 'absolute', top: 0, right: 0, bottom: -1, left: 0 },
  overlay: {
    position: 'absolute',
    right: spacing.screenMargin,
    bottom: spacing.xl,
    left: spacing.screenMargin,
    alignItems: 'flex-end',
    gap: spacing.sm,
  },
});
