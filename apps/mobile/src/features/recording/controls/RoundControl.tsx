import type { LucideIcon } from 'lucide-react-native';
import type { ComponentProps, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon } from '../../../ui/Icon.tsx';
import { Text } from '../../../ui/Text.tsx';
import { colors, MAX_FONT_SCALE, radii, spacing } from '../../../ui/tokens.ts';
import { Touchable } from '../../../ui/Touchable.tsx';
import { useControlDiameters } from './use-control-diameters.ts';

type RoundControlProps = Omit<ComponentProps<typeof Touchable>, 'children' | 'style'> & {
  icon: LucideIcon;
  label: string;
  /** `selected` is a secondary control whose feature is on. */
  variant?: 'primary' | 'secondary' | 'selected';
  isFilled?: boolean;
  isPending?: boolean;
};

const ICON_COLOR_BY_VARIANT = { primary: 'textOnAccent', secondary: 'text', selected: 'accent' } as const;
const ICON_TO_DIAMETER_RATIO = 0.36;

/** A round button with a caption. */
export function RoundControl({
  icon,
  label,
  variant = 'secondary',
  isFilled,
  isPending = false,
  ...touchableProps
}: RoundControlProps): ReactNode {
  const diameter = useControlDiameters()[variant === 'primary' ? 'primary' : 'secondary'];
  const color = ICON_COLOR_BY_VARIANT[variant];
  return (
    <Touchable aria-label={label} aria-busy={isPending} style={styles.control} {...touchableProps}>
      <View style={[styles.circle, styles[variant], { width: diameter, height: diameter }]}>
        {isPending ? (
          <ActivityIndicator aria-hidden color={colors[color]} />
        ) : (
          <Icon icon={icon} color={color} size={Math.round(diameter * ICON_TO_DIAMETER_RATIO)} isFilled={isFilled} />
        )}
      </View>
      <Text variant="caption" color="textSecondary" align="center" maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  control: { alignItems: 'center', gap: spacing.sm },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.surfaceRaised },
  selected: { backgroundColor: colors.accentSurface, borderWidth: 1.5, borderColor: colors.accent },
});
