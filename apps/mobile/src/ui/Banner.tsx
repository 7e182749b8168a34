import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Button, type ButtonProps } from './Button.tsx';
import { Icon } from './Icon.tsx';
import { Text } from './Text.tsx';
import { colors, MAX_FONT_SCALE, sizes, spacing, tones, type Tone } from './tokens.ts';
import { useAnnouncement } from './use-announcement.ts';

type BannerProps = {
  message: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: ButtonProps;
  style?: StyleProp<ViewStyle>;
};

/** A one-sentence status that is legible over a map. */
export function Banner({ message, tone = 'warning', icon, action, style }: BannerProps): ReactNode {
  const { color } = tones[tone];
  useAnnouncement(message);
  return (
    <View role="status" style={[styles.banner, action && styles.withAction, style]}>
      {icon && <Icon icon={icon} color={color} size={16} />}
      <Text variant="control" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE.compact} style={styles.message}>
        {message}
      </Text>
      {action && <Button variant="plain" size="small" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 14,
    paddingRight: 14,
    borderRadius: sizes.touchTarget / 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  withAction: { paddingRight: 0 },
  message: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.sm },
});
