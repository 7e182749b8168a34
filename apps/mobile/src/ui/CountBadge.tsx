import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text.tsx';
import { colors, MAX_FONT_SCALE, radii, spacing } from './tokens.ts';

type CountBadgeProps = { count: number; suffix?: string };

const MAX_DISPLAYED_COUNT = 99;

/** Renders nothing when `count` is 0. */
export function CountBadge({ count, suffix }: CountBadgeProps): ReactNode {
  if (count === 0) return null;
  const countText = count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : String(count);
  return (
    <View style={[styles.badge, suffix !== undefined && styles.withSuffix]}>
      <Text variant="badge" color="textOnAccent" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
        {suffix ? `${countText} ${suffix}` : countText}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 5,
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
  withSuffix: { paddingHorizontal: spacing.sm },
});
