import { router } from 'expo-router';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button.tsx';
import { Text } from '../../ui/Text.tsx';
import { MAX_FONT_SCALE, spacing } from '../../ui/tokens.ts';

/** The bottom panel's content while nothing is selected. */
export function MapActions({ hasGlow }: { hasGlow: boolean }): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        <Text role="heading" variant="heading" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
          Explore
        </Text>
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
          {hasGlow ? 'Tap a glowing street' : 'Light up your streets'}
        </Text>
      </View>
      <Button label="Record" icon={CircleDot} size="medium" onPress={() => router.navigate('/record')} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  summary: { flex: 1 },
});
