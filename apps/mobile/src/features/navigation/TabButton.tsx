import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CountBadge } from '../../ui/CountBadge.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { Text } from '../../ui/Text.tsx';
import { colors, MAX_FONT_SCALE, radii, spacing } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';

type TabButtonProps = {
  label: string;
  icon: LucideIcon;
  isSelected: boolean;
  badgeCount?: number;
  onPress: () => void;
};

export function TabButton({ label, icon, isSelected, badgeCount = 0, onPress }: TabButtonProps): ReactNode {
  const color = isSelected ? 'accent' : 'textSecondary';
  return (
    <Touchable
      role="tab"
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount} new` : label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <Icon icon={icon} color={color} size={24} />
      <Text variant="badge" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE.compact} style={styles.label}>
        {label}
      </Text>
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <CountBadge count={badgeCount} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  label: { fontSize: 11, lineHeight: 14 },
  // The padding separates the badge from the selected icon, which has the same colour.
  badge: {
    position: 'absolute',
    top: 1,
    left: '50%',
    marginLeft: spacing.xs,
    padding: 2,
    borderRadius: radii.full,
    backgroundColor: colors.background,
  },
});
