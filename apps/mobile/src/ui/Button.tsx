import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from './Icon.tsx';
import { Text } from './Text.tsx';
import { colors, MAX_FONT_SCALE, radii, sizes, spacing, type ColorName } from './tokens.ts';
import { Touchable } from './Touchable.tsx';

type ButtonColors = { backgroundColor: string; color: ColorName };

const VARIANT_COLORS = {
  primary: { backgroundColor: colors.accent, color: 'textOnAccent' },
  secondary: { backgroundColor: colors.surfaceRaised, color: 'text' },
  destructive: { backgroundColor: colors.danger, color: 'textOnAccent' },
  destructiveSecondary: { backgroundColor: colors.surfaceRaised, color: 'danger' },
  link: { backgroundColor: 'transparent', color: 'accent' },
  plain: { backgroundColor: 'transparent', color: 'text' },
} as const satisfies Record<string, ButtonColors>;

/** Replaces a coloured fill, on which the dimmed label would be illegible. */
const DISABLED_COLORS: ButtonColors = { backgroundColor: colors.track, color: 'text' };

export type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  size?: 'large' | 'medium' | 'small';
  icon?: LucideIcon;
  /** Replaces `label` for screen readers when the label alone is ambiguous. */
  accessibilityLabel?: string;
  /** Shows a spinner and ignores presses. */
  isPending?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  accessibilityLabel = label,
  isPending = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactNode {
  const isColored = variant === 'primary' || variant === 'destructive';
  const { backgroundColor, color } = isColored && isDisabled ? DISABLED_COLORS : VARIANT_COLORS[variant];
  const isSmall = size === 'small';
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      onPress={() => onPress()}
      style={[styles.touchTarget, isPending && styles.pending, style]}
    >
      <View style={[styles.pill, styles[size], { backgroundColor }]}>
        <View style={[styles.content, isPending && styles.hidden]}>
          {icon && <Icon icon={icon} color={color} size={isSmall ? 16 : sizes.icon} />}
          <Text
            variant={isSmall ? 'control' : 'label'}
            color={color}
            align="center"
            maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
            style={styles.label}
          >
            {label}
          </Text>
        </View>
        {isPending && <ActivityIndicator aria-hidden color={colors[color]} style={StyleSheet.absoluteFill} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
  pending: { opacity: 1 },
  pill: { borderRadius: radii.full, justifyContent: 'center', paddingVertical: spacing.xs },
  large: { minHeight: sizes.button, paddingHorizontal: spacing.xl },
  medium: { minHeight: 48, paddingHorizontal: spacing.lg },
  small: { minHeight: sizes.compactControl, paddingHorizontal: 14 },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  hidden: { opacity: 0 },
  label: { flexShrink: 1 },
});
