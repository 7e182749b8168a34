import { formatDuration } from '@streetglow/core/units';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Numeral } from '../../../ui/Numeral.tsx';
import { Text } from '../../../ui/Text.tsx';
import { colors, MAX_FONT_SCALE, spacing } from '../../../ui/tokens.ts';
import { useAnnouncement } from '../../../ui/use-announcement.ts';
import type { RecordingMetrics } from '../recording-metrics.ts';
import type { Recording } from '../recording.ts';

type PauseBannerProps = { recording: Recording; metrics: RecordingMetrics };

/** States why the timer or the distance has stopped. */
export function PauseBanner({ recording, metrics: { pauseSeconds, isAutoPaused } }: PauseBannerProps): ReactNode {
  useAnnouncement(isAutoPaused ? 'Auto-paused' : null);
  if (recording.pauseReason === 'finishing') {
    return (
      <View role="status" style={[styles.banner, styles.finishing]}>
        <Text variant="bodyStrong" color="textOnAccent" maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
          Finishing your {recording.type}…
        </Text>
      </View>
    );
  }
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
  finishing: { backgroundColor: colors.accent },
  paused: { backgroundColor: colors.warning },
  autoPaused: { backgroundColor: colors.warningSurface },
});
