import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, View } from 'react-native';
import { Text } from './Text.tsx';
import { colors, fontFamilies, MAX_FONT_SCALE, numeralSizes, type ColorName, type NumeralSize } from './tokens.ts';

type NumeralProps = {
  value: string;
  unit?: string;
  /** A token, or a font size in points that the caller derives from the available space. */
  size?: NumeralSize | number;
  color?: ColorName;
};

/** Margins tighten the line. With a fixed `lineHeight`, iOS shrinks text that overflows by a rounding error to 4 pt. */
const VERTICAL_MARGIN_RATIO = -0.05;
/** An italic glyph extends past its advance width, and native text views clip to their bounds. */
const ITALIC_OVERHANG_RATIO = 0.06;

export function Numeral({ value, unit, size = 'md', color = 'text' }: NumeralProps): ReactNode {
  const fontSize = typeof size === 'number' ? size : numeralSizes[size];
  const isLarge = fontSize > numeralSizes.lg;
  const sizeStyle = {
    fontSize,
    marginVertical: Math.round(fontSize * VERTICAL_MARGIN_RATIO),
    paddingRight: fontSize * ITALIC_OVERHANG_RATIO,
  };
  return (
    <View style={styles.row}>
      <NativeText
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={isLarge ? 1 : MAX_FONT_SCALE.compact}
        style={[styles.value, sizeStyle, { color: colors[color] }]}
      >
        {value}
      </NativeText>
      {unit ? (
        <Text
          variant={isLarge ? 'bodyMedium' : 'caption'}
          color="textSecondary"
          maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
          style={styles.unit}
        >
          {unit}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline', gap: 2, maxWidth: '100%' },
  value: { flexShrink: 1, fontFamily: fontFamilies.numeral, fontVariant: ['tabular-nums'], includeFontPadding: false },
  unit: { flexShrink: 0 },
});
