import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from './Icon.tsx';
import { colors, radii, sizes, type ColorName } from './tokens.ts';
import { Touchable } from './Touchable.tsx';

type IconButtonProps = {
  icon: LucideIcon;
  /** The accessibility label. */
  label: string;
  onPress: () => void;
  variant?: 'outlined' | 'raised' | 'primary' | 'plain';
  diameter?: number;
  color?: ColorName;
  isFilled?: boolean;
  isPending?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

const ICON_TO_DIAMETER_RATIO = 0.38;

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  diameter = sizes.touchTarget,
  color = variant === 'primary' ? 'textOnAccent' : 'text',
  isFilled,
  isPending = false,
  isDisabled = false,
  style,
}: IconButtonProps): ReactNode {
  const iconSize = Math.max(sizes.icon, Math.round(diameter * ICON_TO_DIAMETER_RATIO));
  return (
    <Touchable
      aria-label={label}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      onPress={() => onPress()}
      style={[
        styles.circle,
        styles[variant],
        { width: diameter, height: diameter },
        isPending && styles.pending,
        style,
      ]}
    >
      {isPending ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Icon icon={icon} color={color} size={iconSize} isFilled={isFilled} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: radii.full, alignItems: 'center', justifyContent: 'center' },
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  raised: { backgroundColor: colors.surfaceRaised },
  primary: { backgroundColor: colors.accent },
  plain: { backgroundColor: 'transparent' },
  pending: { opacity: 1 },
});
