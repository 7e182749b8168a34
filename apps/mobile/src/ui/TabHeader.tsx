import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text.tsx';
import { spacing } from './tokens.ts';

type TabHeaderProps = { title: string; trailing?: ReactNode };

/** The large title of a tab's root screen. */
export function TabHeader({ title, trailing }: TabHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="title" numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.screenMargin,
  },
  title: { flex: 1 },
});
