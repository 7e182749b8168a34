import { formatDuration } from '@streetglow/core/units';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Numeral } from '../../ui/Numeral.tsx';
import { Text } from '../../ui/Text.tsx';
import { colors, MAX_FONT_SCALE, spacing } from '../../ui/tokens.ts';
import { useAnnouncement } from '../../ui/use-announcement.ts';
import type { RecordingMetrics } from './recording-metrics.ts';

export function PauseBanner({ metrics: { pauseSeconds, isAutoPaused } }: { metrics: RecordingMetrics }): ReactNode {
  useAnnouncement(isAutoPaused ? 'Auto-paused' : null);
  if (pauseSeconds !== null) {
    return (
      <View role="status" style={[styles.banner, styles.paused]}>
        <Text variant="bodyStrong" color="textOnAccent" maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
          Paused
        </Text>
        <Numeral value={formatDuration(pauseSeconds)} size="xs" color="textOnAccent" />
      </View>
    );
  }
  if (!isAutoPaused) return null;
  return (
    <View role="status" style={[styles.banner, styles.autoPaused]}>
      <Text variant="bodyStrong" color="warning" maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
        Auto-paused
      </Text>
      <Text variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
        Move to continue
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'center', gap: spacing.sm, padding: 6 },
  paused: { backgroundColor: colors.warning },
  autoPaused: { backgroundColor: colors.warningSurface },
});
