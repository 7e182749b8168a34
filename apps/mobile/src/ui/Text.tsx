import { createContext, use, type ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { colors, MAX_FONT_SCALE, textStyles, type ColorName, type TextVariant } from './tokens.ts';

type TextProps = NativeTextProps & { variant?: TextVariant; color?: ColorName; align?: 'center' | 'right' };

const MAX_FONT_SCALE_BY_VARIANT: Partial<Record<TextVariant, number>> = {
  title: MAX_FONT_SCALE.compact,
  heading: MAX_FONT_SCALE.heading,
};

/** Limits the system text size for every `Text` below it. */
export const MaxFontScaleContext = createContext<number>(MAX_FONT_SCALE.text);

export function Text({
  variant = 'body',
  color = 'text',
  align,
  maxFontSizeMultiplier = MAX_FONT_SCALE_BY_VARIANT[variant],
  style,
  ...nativeProps
}: TextProps): ReactNode {
  const maxFontScale = Math.min(use(MaxFontScaleContext), maxFontSizeMultiplier ?? Infinity);
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      style={[textStyles[variant], { color: colors[color], textAlign: align }, style]}
      {...nativeProps}
    />
  );
}
