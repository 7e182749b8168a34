import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from './Icon.tsx';
import { Text } from './Text.tsx';
import { MAX_FONT_SCALE, radii, spacing, tones, type Tone } from './tokens.ts';

type BadgeProps = { label: string; tone?: Tone; icon?: LucideIcon; style?: StyleProp<ViewStyle> };

export function Badge({ label, tone = 'neutral', icon, style }: BadgeProps): ReactNode {
  const { color, backgroundColor } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor }, style]}>
      {icon && <Icon icon={icon} color={color} size={14} />}
      <Text variant="badge" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE.compact} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    minHeight: 26,
    paddingVertical: spacing.xs,
    paddingHorizontal: 10,
    borderRadius: radii.full,
  },
  label: { flexShrink: 1 },
});
