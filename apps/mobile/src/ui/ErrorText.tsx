import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon.tsx';
import { Text } from './Text.tsx';
import { useAnnouncement } from './use-announcement.ts';

/** The error of a field or of a failed action. Renders nothing without a `message`. */
export function ErrorText({ message = null }: { message?: string | null }): ReactNode {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View style={styles.row}>
      <View style={styles.icon}>
        <Icon icon={CircleAlert} color="danger" size={16} />
      </View>
      <Text role="alert" variant="caption" color="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  icon: { paddingTop: 1 },
  message: { flexShrink: 1 },
});
