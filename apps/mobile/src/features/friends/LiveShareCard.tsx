import Radio from 'lucide-react-native/icons/radio';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { Text } from '../../ui/Text.tsx';
import { MAX_FONT_SCALE, spacing } from '../../ui/tokens.ts';
import { useIsSmallScreen } from '../../ui/use-is-small-screen.ts';
import { showFriendOnMap } from '../live/show-friend-on-map.ts';
import { usePresence } from './friend-queries.ts';

/** Renders nothing unless the user is a friend who is sharing their live location. */
export function LiveShareCard({ userId }: { userId: string }): ReactNode {
  const presence = usePresence(userId);
  const isSmallScreen = useIsSmallScreen();
  if (!presence?.isRecording) return null;
  return (
    <Card style={styles.card}>
      <Icon icon={Radio} color="success" />
      <Text variant="callout" maxFontSizeMultiplier={MAX_FONT_SCALE.compact} style={styles.label}>
        Sharing live location
      </Text>
      <Button
        label={isSmallScreen ? 'View' : 'View on map'}
        accessibilityLabel="View on map"
        variant="secondary"
        size="small"
        onPress={() => showFriendOnMap(userId)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.sm, paddingRight: spacing.md },
  label: { flex: 1 },
});
