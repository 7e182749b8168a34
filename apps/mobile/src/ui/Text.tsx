import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { colors, MAX_FONT_SCALE, textStyles, type ColorName, type TextVariant } from './tokens.ts';

type TextProps = NativeTextProps & { variant?: TextVariant; color?: ColorName; align?: 'center' | 'right' };

export function Text({ variant = 'body', color = 'text', align, style, ...nativeProps }: TextProps): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'title' ? MAX_FONT_SCALE.compact : MAX_FONT_SCALE.text}
      style={[textStyles[variant], { color: colors[color], textAlign: align }, style]}
      {...nativeProps}
    />
  );
}
