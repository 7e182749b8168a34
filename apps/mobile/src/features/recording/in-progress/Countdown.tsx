import { SECOND_MS } from '@streetglow/core/clock';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { useUserServices } from '../../../data/services.ts';
import { Button } from '../../../ui/Button.tsx';
import { Numeral } from '../../../ui/Numeral.tsx';
import { Text } from '../../../ui/Text.tsx';
import { colors, durationsMs, spacing } from '../../../ui/tokens.ts';
import { useAnnouncement } from '../../../ui/use-announcement.ts';
import { useBottomPadding } from '../../../ui/use-bottom-padding.ts';
import { skipCountdown } from '../recording-actions.ts';
import { getRecording } from '../recording-state.ts';
import type { Recording } from '../recording.ts';
import { COUNTDOWN_MS, useDiscardRecording } from '../use-recording-mutations.ts';
import { ProgressRing } from './ProgressRing.tsx';

const RING_DIAMETER = 232;

export function Countdown({ recording, nowMs }: { recording: Recording; nowMs: number }): ReactNode {
  const services = useUserServices();
  const { haptics } = services.platform;
  const discardMutation = useDiscardRecording(recording.activityId);
  const paddingBottom = useBottomPadding();
  const fraction = useSharedValue(1);
  const remainingSeconds = Math.ceil((recording.startedAt - nowMs) / SECOND_MS);

  useAnnouncement(String(remainingSeconds));
  useEffect(() => {
    haptics.triggerHaptic('selection');
    fraction.set(withTiming((remainingSeconds * SECOND_MS) / COUNTDOWN_MS, { duration: durationsMs.long }));
  }, [remainingSeconds, fraction, haptics]);
  useEffect(() => {
    return () => {
      const isCancelled = getRecording(services) === null;
      if (!isCancelled) haptics.triggerHaptic('success');
    };
  }, [services, haptics]);

  return (
    <View style={[StyleSheet.absoluteFill, styles.screen, { paddingBottom }]}>
      <View style={styles.center}>
        <View accessible role="timer" aria-label={`Starting in ${remainingSeconds}`} style={styles.ring}>
          <ProgressRing diameter={RING_DIAMETER} strokeWidth={10} fraction={fraction} hasTrack />
          <Numeral value={String(remainingSeconds)} size="hero" />
        </View>
        <Text role="heading" variant="heading" align="center">
          Get ready to {recording.type}
        </Text>
      </View>
      <View style={styles.buttons}>
        <Button
          label="Cancel"
          variant="secondary"
          onPress={() => discardMutation.mutate({ shouldDeletePosts: false })}
          style={styles.button}
        />
        <Button label="Start now" onPress={() => skipCountdown(services)} style={styles.button} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { paddingHorizontal: spacing.screenMargin, backgroundColor: colors.background },
  center: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xxxl, paddingTop: spacing.xxxl },
  ring: { width: RING_DIAMETER, height: RING_DIAMETER, alignItems: 'center', justifyContent: 'center' },
  buttons: { flexDirection: 'row', gap: spacing.md },
  button: { flex: 1 },
});
