import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/Icon.tsx';
import { colors, radii, sizes } from '../../ui/tokens.ts';

export function MapIconBadge({ icon }: { icon: LucideIcon }): ReactNode {
  return (
    <View style={styles.badge}>
      <Icon icon={icon} color="textOnAccent" size={18} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: sizes.compactControl,
    height: sizes.compactControl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.accent,
  },
});
