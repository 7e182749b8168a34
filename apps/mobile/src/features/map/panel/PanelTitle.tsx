import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../ui/IconButton.tsx';
import { Skeleton } from '../../../ui/Skeleton.tsx';
import { Text } from '../../../ui/Text.tsx';
import { spacing } from '../../../ui/tokens.ts';

/** A null `title` is still loading. */
export function PanelTitle({ title, onClose }: { title: string | null; onClose: () => void }): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.title}>
        {title === null ? (
          <Skeleton width="60%" height={22} />
        ) : (
          <Text role="heading" variant="heading" numberOfLines={2}>
            {title}
          </Text>
        )}
      </View>
      <IconButton
        icon={X}
        label="Close"
        variant="plain"
        color="textSecondary"
        onPress={onClose}
        style={styles.closeButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  closeButton: { alignSelf: 'flex-start', marginVertical: -spacing.sm, marginRight: -spacing.md },
});
